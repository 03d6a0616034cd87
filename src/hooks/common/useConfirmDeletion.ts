import { useTranslation } from 'react-i18next';

import { type ConfirmRequest, useConfirm } from './useConfirm';

interface DeletionRequest extends Pick<ConfirmRequest, 'title' | 'message'> {
  /** "Delete" by default. */
  confirmLabel?: string;
}

export function useConfirmDeletion(): (request: DeletionRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();

  return (request) =>
    requestConfirmation({
      icon: 'trash-outline',
      tone: 'danger',
      confirmLabel: t('common.delete'),
      ...request,
    });
}
