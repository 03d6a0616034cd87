import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useCountyActions } from '@/hooks/offline/useCountyActions';
import type { CountyStatus } from '@/store/selectors/roadDataSelectors';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

const ICON_BUTTONS = {
  none: { icon: 'cloud-download-outline', color: 'primary', labelKey: 'county.downloadLabel' },
  downloading: {
    icon: 'close-circle-outline',
    color: 'textSecondary',
    labelKey: 'county.cancelLabel',
  },
  ready: { icon: 'ellipsis-horizontal', color: 'textSecondary', labelKey: 'county.optionsLabel' },
  error: { icon: 'refresh', color: 'primary', labelKey: 'county.retryLabel' },
} as const;

interface CountyControlProps {
  status: CountyStatus;
  onOpenMenu(): void;
}

/** The one action that a county's state calls for. */
export function CountyControl({ status, onOpenMenu }: CountyControlProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { handleDownload, handleSync, handleCancel } = useCountyActions(status.county);
  const county = status.county.name;

  if (status.state === 'deleting') {
    return <ActivityIndicator color={palette.textSecondary} style={styles.spinner} />;
  }
  if (status.state === 'stale') {
    return (
      <Button
        variant='tonal'
        isCompact
        label={t('county.update')}
        accessibilityLabel={t('county.updateLabel', { county })}
        onPress={handleSync}
        style={styles.button}
      />
    );
  }
  const { icon, color, labelKey } = ICON_BUTTONS[status.state];
  const handlers = {
    none: handleDownload,
    downloading: handleCancel,
    ready: onOpenMenu,
    error: handleSync,
  };
  return (
    <IconButton
      icon={icon}
      color={color}
      label={t(labelKey, { county })}
      isDisabled={status.state === 'none' && status.county.changeToken === null}
      onPress={handlers[status.state]}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.xs },
  spinner: { width: MIN_TARGET_SIZE },
});
