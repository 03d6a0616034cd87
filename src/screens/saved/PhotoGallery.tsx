import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StoredImage } from '@/components/saved/StoredImage';
import { ActionTile } from '@/components/ui/ActionTile';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import type { SavedReference } from '@/domain/saved/savedReference';
import { useOpenCamera } from '@/hooks/camera/useOpenCamera';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

interface PhotoGalleryProps {
  reference: SavedReference;
  canAdd: boolean;
}

export function PhotoGallery({ reference, canAdd }: PhotoGalleryProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const openCamera = useOpenCamera();
  const { id: referenceId, photos } = reference;
  const addAction = {
    icon: 'camera-outline',
    label: t('savedDetail.addPhoto'),
    onPress: () => openCamera({ referenceId }),
  } as const;

  if (photos.length === 0) return canAdd ? <Button variant='tonal' {...addAction} /> : null;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Touchable
            aria-label={t('gallery.position', { number: index + 1, total: photos.length })}
            onPress={() => navigation.navigate('SavedPhoto', { referenceId, photoId: photo.id })}
            style={styles.photo}
          >
            <StoredImage path={photo.thumbnailPath} />
          </Touchable>
        </View>
      ))}
      {canAdd && (
        <View style={styles.cell}>
          <ActionTile {...addAction} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: SPACING.xs },
  photo: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: palette.inset },
}));
