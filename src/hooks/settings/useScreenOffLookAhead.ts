import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { selectSettings, settingsChanged } from '@/store/slices/settingsSlice';
import { reportUnexpectedError } from '@/store/thunks/reportUnexpectedError';

import { useAppDispatch, useAppSelector } from '../common/useAppStore';
import { useConfirm } from '../common/useConfirm';

interface ScreenOffLookAhead {
  isEnabled: boolean;
  /** Enabling explains and requests background location first. */
  handleChange(isEnabled: boolean): void;
}

export function useScreenOffLookAhead(): ScreenOffLookAhead {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { location, system } = useServices();
  const { isScreenOffLookAheadEnabled } = useAppSelector(selectSettings);

  async function explainDenial(): Promise<void> {
    const shouldOpenSettings = await requestConfirmation({
      icon: 'location-outline',
      tone: 'warning',
      title: t('lookAhead.deniedTitle'),
      message: t('lookAhead.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await system.openSettings();
  }

  async function enableWithPermission(): Promise<void> {
    const isAccepted = await requestConfirmation({
      icon: 'location-outline',
      tone: 'primary',
      title: t('lookAhead.explanationTitle'),
      message: t('lookAhead.explanationMessage'),
      confirmLabel: t('lookAhead.continue'),
    });
    if (!isAccepted) return;
    if (!(await location.requestBackgroundAccess())) return explainDenial();
    dispatch(settingsChanged({ isScreenOffLookAheadEnabled: true }));
  }

  return {
    isEnabled: isScreenOffLookAheadEnabled,
    handleChange(isEnabled) {
      if (isEnabled)
        enableWithPermission().catch((error) => dispatch(reportUnexpectedError(error)));
      else dispatch(settingsChanged({ isScreenOffLookAheadEnabled: false }));
    },
  };
}
