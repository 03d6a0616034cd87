import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ControlRow } from '@/components/ui/ControlRow';
import { IconButton } from '@/components/ui/IconButton';
import { useFormatters } from '@/hooks/common/useFormatters';
import { MAX_LOOK_AHEAD_KILOMETERS, MIN_LOOK_AHEAD_KILOMETERS } from '@/storage/settingsStorage';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SHADOWS, SPACING } from '@/theme/metrics';

interface LookAheadRowProps {
  kilometers: number;
  onChange(kilometers: number): void;
}

export function LookAheadRow({ kilometers, onChange }: LookAheadRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  return (
    <ControlRow
      icon='cloud-download-outline'
      title={t('settings.lookAhead')}
      caption={t('settings.lookAheadCaption')}
    >
      <View style={styles.stepper}>
        <IconButton
          icon='remove'
          color='primary'
          label={t('settings.decreaseLookAhead')}
          isDisabled={kilometers <= MIN_LOOK_AHEAD_KILOMETERS}
          onPress={() => onChange(kilometers - 1)}
          style={styles.button}
        />
        <AppText aria-live='polite' variant='heading' isTabular>
          {formatDistance(kilometers * 1000)}
        </AppText>
        <IconButton
          icon='add'
          color='primary'
          label={t('settings.increaseLookAhead')}
          isDisabled={kilometers >= MAX_LOOK_AHEAD_KILOMETERS}
          onPress={() => onChange(kilometers + 1)}
          style={styles.button}
        />
      </View>
    </ControlRow>
  );
}

const useStyles = createStylesHook((palette) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: palette.inset,
  },
  button: {
    width: 72,
    borderRadius: RADIUS.sm,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.card,
  },
}));
