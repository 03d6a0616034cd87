import { useTranslation } from 'react-i18next';

import type { SavedReference } from '@/domain/saved/savedReference';
import { deleteReferences } from '@/store/thunks/savedThunks';

import { useFailureReport } from './useFailureReport';
import { useAppDispatch } from '../common/useAppStore';
import { useConfirm } from '../common/useConfirm';

/** Returns a function that deletes `references` if the user confirms it. */
export function useDeleteReferences(): (references: SavedReference[]) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { awaitOperation } = useFailureReport();

  return async (references) => {
    const photoCount = references.flatMap(({ photos }) => photos).length;
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('saved.deleteTitle', { count: references.length, name: references[0].name }),
      message:
        photoCount === 0
          ? t('saved.deleteMessage')
          : t('saved.deleteWithPhotos', { count: photoCount }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    const ids = references.map(({ id }) => id);
    await awaitOperation(dispatch(deleteReferences(ids)), t('saved.deleteFailed'));
  };
}
