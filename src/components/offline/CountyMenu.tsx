import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '@/domain/text/formatTimestamp';
import { useCountyActions } from '@/hooks/offline/useCountyActions';
import type { CountyStatus } from '@/store/selectors/roadDataSelectors';

import { ActionMenu, type MenuAction } from '../ui/ActionMenu';

interface CountyMenuProps {
  status: CountyStatus;
  isOpen: boolean;
  onDismiss(): void;
}

export function CountyMenu({ status, isOpen, onDismiss }: CountyMenuProps): ReactElement {
  const { t } = useTranslation();
  const { handleSync, handleDelete } = useCountyActions(status.county);
  const lastSyncAt = status.countyPackage?.lastSyncAt;

  const actions: MenuAction[] = [
    {
      icon: 'refresh',
      label: lastSyncAt ? t('county.update') : t('county.retry'),
      caption: lastSyncAt
        ? t('county.lastUpdated', { date: formatTimestamp(lastSyncAt) })
        : undefined,
      onPress: handleSync,
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: handleDelete,
    },
  ];
  return (
    <ActionMenu
      isOpen={isOpen}
      title={status.county.name}
      actions={actions}
      onDismiss={onDismiss}
    />
  );
}
