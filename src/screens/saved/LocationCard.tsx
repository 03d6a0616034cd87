import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoadMap } from '@/components/map/RoadMap';
import { RoadPlate } from '@/components/reference/RoadPlate';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import type { RecordedPosition } from '@/domain/saved/recordedPosition';
import { joinDetails } from '@/domain/text/joinDetails';
import { getRoadName } from '@/formatters/describeRoad';
import { useCopyText } from '@/hooks/common/useCopyText';
import { useDescribePosition } from '@/hooks/saved/useDescribePosition';
import { createStylesHook } from '@/theme/createStylesHook';
import { SPACING } from '@/theme/metrics';

const ZOOM = 16;

export function LocationCard({ position }: { position: RecordedPosition }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  const describePosition = useDescribePosition();
  const { point, road } = position;
  const { reference, side, coordinates, marks } = describePosition(position);
  const title = road?.referenceText || coordinates;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.map}>
        <RoadMap camera={{ kind: 'center', center: point, zoom: ZOOM }} pin={point} />
      </View>
      <View style={styles.body}>
        <View style={styles.text}>
          <View style={styles.road}>
            {road && <RoadPlate road={road.reference} />}
            <AppText color='textSecondary' style={styles.roadName}>
              {road
                ? joinDetails([getRoadName({ ...road.reference, ...road }, t), side])
                : reference}
            </AppText>
          </View>
          <AppText variant='title'>{title}</AppText>
          {marks.length > 0 && (
            <View style={styles.marks}>
              {marks.map((mark) => (
                <Chip key={mark} tone='warning' icon='alert-circle' label={mark} />
              ))}
            </View>
          )}
        </View>
        <IconButton
          icon='copy-outline'
          color='textSecondary'
          label={t('road.copy')}
          onPress={() => copyText(title, t('road.copied'))}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: 150, backgroundColor: palette.mapLand },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  text: { flex: 1, gap: 6 },
  road: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  roadName: { flex: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
}));
