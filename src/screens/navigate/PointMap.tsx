import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoadMap } from '@/components/map/RoadMap';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import type { GeoPoint } from '@/domain/geometry/point';
import { useMapPosition } from '@/hooks/map/useMapPosition';
import type { MapCamera } from '@/services/map';
import { SPACING } from '@/theme/metrics';

const ZOOM = 15;
const NORWAY_CAMERA: MapCamera = {
  kind: 'fit',
  bounds: { south: 57.9, west: 4.5, north: 71.2, east: 31.2 },
};

interface PointMapProps {
  target: GeoPoint | null;
  isCameraReleased: boolean;
  onCameraChange(isReleased: boolean): void;
  onLongPress(point: GeoPoint): void;
}

function LiveMap({
  target,
  isCameraReleased,
  onCameraChange,
  onLongPress,
}: PointMapProps): ReactElement {
  const position = useMapPosition();
  const center = target ?? position?.point;
  return (
    <View style={StyleSheet.absoluteFill}>
      <RoadMap
        isInteractive
        camera={center ? { kind: 'center', center, zoom: ZOOM } : NORWAY_CAMERA}
        isCameraReleased={isCameraReleased}
        position={position}
        pin={target}
        onDrag={() => onCameraChange(true)}
        onLongPress={onLongPress}
      />
    </View>
  );
}

export function PointMap(props: PointMapProps): ReactElement {
  const { t } = useTranslation();
  // A tab stays mounted, and its map would follow every fix unseen.
  const isFocused = useIsFocused();
  return (
    <Card style={styles.card}>
      {isFocused && <LiveMap {...props} />}
      <View style={styles.hint}>
        {props.target === null && (
          <Chip tone='primary' icon='hand-left-outline' label={t('pointForm.mapHint')} />
        )}
      </View>
      {props.isCameraReleased && (
        <IconButton
          variant='floating'
          icon='locate'
          label={t(props.target === null ? 'map.recenter' : 'pointForm.recenter')}
          onPress={() => props.onCameraChange(false)}
          style={styles.recenter}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 140,
    justifyContent: 'space-between',
    padding: SPACING.sm,
    overflow: 'hidden',
  },
  hint: { flexDirection: 'row', justifyContent: 'center', pointerEvents: 'none' },
  recenter: { alignSelf: 'flex-end' },
});
