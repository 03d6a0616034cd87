import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/hooks/common/useAppStore';
import { type DataStatus, selectDataStatus } from '@/store/selectors/roadDataSelectors';
import type { Tone } from '@/theme/palettes';

import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';

const APPEARANCES: Record<DataStatus, { icon: IconName; tone: Tone }> = {
  online: { icon: 'cloud-done', tone: 'success' },
  offlineCached: { icon: 'cloud-offline', tone: 'primary' },
  noData: { icon: 'alert-circle', tone: 'danger' },
};

export function DataBadge(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectDataStatus);
  return (
    <View aria-live='polite'>
      {status && <Chip {...APPEARANCES[status]} label={t(`dataStatus.${status}`)} />}
    </View>
  );
}
