import { useTranslation } from 'react-i18next';

import type { Settings } from '@/storage/settingsStorage';
import { selectAccount, signedOut } from '@/store/slices/sessionSlice';
import { selectSettings, settingsChanged } from '@/store/slices/settingsSlice';

import { useAppDispatch, useAppSelector } from '../common/useAppStore';
import { useConfirm } from '../common/useConfirm';

interface SettingsControls {
  email: string | undefined;
  settings: Settings;
  handleChange(changes: Partial<Settings>): void;
  handleSignOut(): void;
}

export function useSettings(): SettingsControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const email = useAppSelector(selectAccount)?.email;
  const settings = useAppSelector(selectSettings);

  async function handleSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'log-out-outline',
      tone: 'primary',
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) dispatch(signedOut());
  }

  return {
    email,
    settings,
    handleChange: (changes) => dispatch(settingsChanged(changes)),
    handleSignOut,
  };
}
