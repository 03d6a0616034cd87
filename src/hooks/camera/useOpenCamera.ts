import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { useConfirm } from '../common/useConfirm';

/** Returns a function that opens the camera, or explains why it needs the denied permission. */
export function useOpenCamera(): (parameters?: { referenceId: string }) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { camera, system } = useServices();
  const requestConfirmation = useConfirm();

  return async (parameters) => {
    if (await camera.requestAccess()) return navigation.navigate('Camera', parameters);
    const shouldOpenSettings = await requestConfirmation({
      icon: 'camera-outline',
      tone: 'primary',
      title: t('camera.deniedTitle'),
      message: t('camera.deniedMessage'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.close'),
    });
    if (shouldOpenSettings) await system.openSettings();
  };
}
