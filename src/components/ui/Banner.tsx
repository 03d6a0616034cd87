import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { type Tone, TONES } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: ReactNode;
}

/** A condition that lasts, such as a failed request. A passing event is a toast. */
export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const palette = usePalette();
  const { foreground, tint } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: palette[tint] }]}>
      <Icon name={icon} color={foreground} />
      <View accessible role='alert' aria-live='polite' style={styles.text}>
        <AppText variant='bodyStrong' color={tone === 'neutral' ? 'text' : foreground}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant='caption'>{message}</AppText>}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
