import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenCamera } from '@/hooks/camera/useOpenCamera';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useCanRecord } from '@/hooks/saved/useCanRecord';
import { selectPhotoDraft } from '@/store/slices/savedSlice';

import { ActionTile } from '../ui/ActionTile';

export function PhotoTile(): ReactElement {
  const { t } = useTranslation();
  const openCamera = useOpenCamera();
  const canRecord = useCanRecord();
  const hasDraft = useAppSelector((state) => selectPhotoDraft(state) !== null);
  return (
    <ActionTile
      icon={hasDraft ? 'alert-circle' : 'camera-outline'}
      label={t(hasDraft ? 'camera.unsaved' : 'camera.title')}
      isDisabled={!canRecord && !hasDraft}
      onPress={openCamera}
    />
  );
}
