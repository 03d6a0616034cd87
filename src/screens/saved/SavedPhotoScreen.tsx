import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { IconButton } from '@/components/ui/IconButton';
import { PushedScreen } from '@/components/ui/PushedScreen';
import { useSavedPhoto } from '@/hooks/saved/useSavedPhoto';

import { PhotoPager } from './PhotoPager';
import type { ScreenProps } from '../screenProps';

export function SavedPhotoScreen({
  route: { params },
}: ScreenProps<'SavedPhoto'>): ReactElement | null {
  const { t } = useTranslation();
  const { photos, index, canDelete, isSharing, handleIndexChange, handleShare, handleDelete } =
    useSavedPhoto(params.referenceId, params.photoId);
  if (photos.length === 0) return null;

  const deleteButton = (
    <IconButton
      variant='square'
      icon='trash-outline'
      color='danger'
      label={t('gallery.delete')}
      onPress={handleDelete}
    />
  );
  return (
    <DarkScreen>
      <PushedScreen
        exit='close'
        title={t('gallery.position', { number: index + 1, total: photos.length })}
      >
        <PhotoPager
          key={photos.length}
          photos={photos}
          index={index}
          onIndexChange={handleIndexChange}
        />
        <ActionBar trailing={canDelete && deleteButton}>
          <Button
            icon='share-outline'
            label={t('gallery.share')}
            isBusy={isSharing}
            onPress={handleShare}
          />
        </ActionBar>
      </PushedScreen>
    </DarkScreen>
  );
}
