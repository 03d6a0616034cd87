import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MAIN_ACTION_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  fill: ColorName | null;
  label: ColorName;
}

const VARIANTS = {
  primary: { fill: 'primary', label: 'onFill' },
  tonal: { fill: 'primaryTint', label: 'primary' },
  neutral: { fill: 'inset', label: 'text' },
  plain: { fill: null, label: 'primary' },
  danger: { fill: 'danger', label: 'onFill' },
  dangerTonal: { fill: 'dangerTint', label: 'danger' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { fill: 'inset', label: 'textSecondary' };

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** A pill for secondary actions, in place of the full-height button. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where that alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const colors = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        colors.fill && { backgroundColor: palette[colors.fill] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[colors.label]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={colors.label} />}
          <AppText
            variant={isCompact ? 'bodyStrong' : 'action'}
            color={colors.label}
            isCentered
            style={styles.label}
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MAIN_ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  compact: { minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
