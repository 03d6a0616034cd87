import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLicenseNotice } from '@/hooks/license/useLicenseNotice';
import { createStylesHook } from '@/theme/createStylesHook';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

/** One line that opens License. A full banner would take too much height from Live Position. */
export function LicenseNotice(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const notice = useLicenseNotice();
  if (notice === null) return null;
  return (
    <View style={styles.notice}>
      <Touchable onPress={notice.handleOpen} style={styles.link}>
        <Icon name='key-outline' color='warning' />
        <AppText variant='label' color='warning' style={styles.title}>
          {notice.title}
        </AppText>
        <Icon name='chevron-forward' size={16} color='warning' />
      </Touchable>
      <IconButton
        icon='close'
        color='warning'
        label={t('common.dismiss')}
        onPress={notice.handleDismiss}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: palette.warningTint,
  },
  link: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  title: { flexShrink: 1 },
}));
