import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '@/domain/saved/savedReference';
import { selectSavedReference } from '@/store/slices/savedSlice';
import { selectHasAccess } from '@/store/slices/sessionSlice';
import { sharePhoto } from '@/store/thunks/exportThunks';
import { deletePhoto } from '@/store/thunks/photoThunks';

import { useFailureReport } from './useFailureReport';
import { useAppDispatch, useAppSelector } from '../common/useAppStore';
import { useCloseWhen } from '../common/useCloseWhen';
import { useConfirmDeletion } from '../common/useConfirmDeletion';

interface SavedPhoto {
  photos: Photo[];
  index: number;
  canDelete: boolean;
  isSharing: boolean;
  handleIndexChange(index: number): void;
  handleShare(): void;
  handleDelete(): void;
}

export function useSavedPhoto(referenceId: string, initialPhotoId: string): SavedPhoto {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDeletion = useConfirmDeletion();
  const { awaitOperation } = useFailureReport();
  const canDelete = useAppSelector(selectHasAccess);
  const photos = useAppSelector((state) => selectSavedReference(state, referenceId))?.photos ?? [];
  const [requestedIndex, setRequestedIndex] = useState(() =>
    photos.findIndex(({ id }) => id === initialPhotoId),
  );
  const [isSharing, setIsSharing] = useState(false);
  const index = Math.max(0, Math.min(requestedIndex, photos.length - 1));
  useCloseWhen(photos.length === 0);

  async function handleShare(): Promise<void> {
    setIsSharing(true);
    await awaitOperation(dispatch(sharePhoto(photos[index])), t('export.shareFailed'));
    setIsSharing(false);
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('gallery.deleteTitle'),
      message: t('saved.deleteMessage'),
    });
    if (isConfirmed)
      await awaitOperation(dispatch(deletePhoto(photos[index])), t('saved.deleteFailed'));
  }

  return {
    photos,
    index,
    canDelete,
    isSharing,
    handleIndexChange: setRequestedIndex,
    handleShare,
    handleDelete,
  };
}
