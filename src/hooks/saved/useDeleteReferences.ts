import { useTranslation } from 'react-i18next';

import { getPhotos, type SavedReference } from '@/domain/saved/savedReference';
import { deleteReferences } from '@/store/thunks/savedThunks';

import { useFailureReport } from './useFailureReport';
import { useAppDispatch } from '../common/useAppStore';
import { useConfirmDeletion } from '../common/useConfirmDeletion';

/** Returns a function that deletes `references` if the user confirms it. */
export function useDeleteReferences(): (references: SavedReference[]) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDeletion = useConfirmDeletion();
  const { awaitOperation } = useFailureReport();

  return async (references) => {
    const photoCount = getPhotos(references).length;
    const isConfirmed = await confirmDeletion({
      title: t('saved.deleteTitle', { count: references.length, name: references[0].name }),
      message:
        photoCount === 0
          ? t('saved.deleteMessage')
          : t('saved.deleteWithPhotos', { count: photoCount }),
    });
    if (!isConfirmed) return;
    const ids = references.map(({ id }) => id);
    await awaitOperation(dispatch(deleteReferences(ids)), t('saved.deleteFailed'));
  };
}
