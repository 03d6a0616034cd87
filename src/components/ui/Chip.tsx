import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { type Tone, TONES } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  /** For a label with a changing number. */
  isTabular?: boolean;
}

/** A status label. Place it in a row, where it takes the width of its text. */
export function Chip({ label, icon, tone = 'neutral', isTabular }: ChipProps): ReactElement {
  const palette = usePalette();
  const { foreground, tint } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: palette[tint] }]}>
      <Icon name={icon} size={15} color={foreground} />
      <AppText variant='label' color={foreground} isTabular={isTabular} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.lg,
  },
  label: { flexShrink: 1 },
});
