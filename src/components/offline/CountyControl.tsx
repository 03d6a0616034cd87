import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useCountyActions } from '@/hooks/offline/useCountyActions';
import type { CountyStatus } from '@/store/roadDataSelectors';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface CountyControlProps {
  status: CountyStatus;
  onOpenMenu(): void;
}

/** The one action that a county's state calls for. */
export function CountyControl({ status, onOpenMenu }: CountyControlProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { downloadCounty, syncCounty, cancelSync } = useCountyActions(status.county);
  const county = status.county.name;

  switch (status.state) {
    case 'none':
      return (
        <IconButton
          icon='cloud-download-outline'
          color='primary'
          label={t('county.downloadLabel', { county })}
          isDisabled={status.county.changeToken === null}
          onPress={downloadCounty}
        />
      );
    case 'downloading':
      return (
        <IconButton
          icon='close-circle-outline'
          color='textSecondary'
          label={t('county.cancelLabel', { county })}
          onPress={cancelSync}
        />
      );
    case 'ready':
      return (
        <IconButton
          icon='ellipsis-horizontal'
          color='textSecondary'
          label={t('county.optionsLabel', { county })}
          onPress={onOpenMenu}
        />
      );
    case 'stale':
    case 'error': {
      const action = status.state === 'stale' ? 'update' : 'retry';
      return (
        <Button
          variant='tonal'
          isCompact
          label={t(`county.${action}`)}
          accessibilityLabel={t(`county.${action}Label`, { county })}
          onPress={syncCounty}
          style={styles.button}
        />
      );
    }
    case 'deleting':
      return <ActivityIndicator color={palette.textSecondary} style={styles.spinner} />;
  }
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.xs },
  spinner: { width: MIN_TARGET_SIZE },
});
