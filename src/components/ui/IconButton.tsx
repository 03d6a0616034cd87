import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { MAIN_ACTION_HEIGHT, MIN_TARGET_SIZE, RADIUS, SHADOWS } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `floating` lies on a map or photo; `square` stands beside a full-height button. */
  variant?: 'plain' | 'floating' | 'square';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { borderRadius: RADIUS.pill },
  floating: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
  square: {
    width: MAIN_ACTION_HEIGHT,
    height: MAIN_ACTION_HEIGHT,
    borderRadius: RADIUS.md,
    backgroundColor: palette.inset,
  },
  disabled: { opacity: 0.5 },
}));
