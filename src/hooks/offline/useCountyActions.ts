import { useTranslation } from 'react-i18next';

import { type County, isStorageLow } from '@/domain/coverage/county';
import { formatBytes } from '@/domain/text/formatBytes';
import { useServices } from '@/services/ServicesContext';
import {
  countyDeletionRequested,
  countySyncCancelled,
  countySyncRequested,
} from '@/store/slices/roadDataSlice';

import { showToast } from '../common/showToast';
import { useAppDispatch } from '../common/useAppStore';
import { useConfirm } from '../common/useConfirm';
import { useConfirmDeletion } from '../common/useConfirmDeletion';

interface CountyActions {
  /** Warns first if storage is low. */
  handleDownload(): Promise<void>;
  /** Updates the county, or resumes a sync that failed. */
  handleSync(): void;
  handleCancel(): void;
  /** Asks for confirmation first. */
  handleDelete(): Promise<void>;
}

export function useCountyActions(county: County): CountyActions {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const confirmDeletion = useConfirmDeletion();
  const { files } = useServices();

  function confirmLowStorage(freeBytes: number): Promise<boolean> {
    return requestConfirmation({
      icon: 'warning-outline',
      tone: 'warning',
      title: t('county.lowStorageTitle'),
      message: t('county.lowStorageMessage', {
        county: county.name,
        free: formatBytes(freeBytes, i18n.language),
        size: formatBytes(county.storageBytes, i18n.language),
      }),
      confirmLabel: t('county.download'),
    });
  }

  return {
    async handleDownload() {
      const freeBytes = files.getFreeBytes();
      if (isStorageLow(freeBytes, county) && !(await confirmLowStorage(freeBytes))) return;
      dispatch(countySyncRequested(county.number));
      // The county's row moves to the top of the list, which can be out of view.
      showToast({ tone: 'primary', title: t('county.startedNotice', { county: county.name }) });
    },
    handleSync: () => dispatch(countySyncRequested(county.number)),
    handleCancel: () => dispatch(countySyncCancelled(county.number)),
    async handleDelete() {
      const isConfirmed = await confirmDeletion({
        title: t('county.deleteTitle', { county: county.name }),
        message: t('county.deleteMessage'),
      });
      if (isConfirmed) dispatch(countyDeletionRequested(county.number));
    },
  };
}
