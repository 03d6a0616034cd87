import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MAIN_ACTION_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { TONES } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const FILLED_COLORS = { foreground: 'onFill', tint: 'primary' } as const;

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button with its icon above its label, which shares a row with others. */
export function ActionTile({
  icon,
  label,
  onPress,
  isPrimary,
  isDisabled,
  style,
}: ActionTileProps): ReactElement {
  const palette = usePalette();
  const enabledColors = isPrimary ? FILLED_COLORS : TONES.primary;
  const { foreground, tint } = isDisabled ? TONES.neutral : enabledColors;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: palette[tint] }, style]}
    >
      <Icon name={icon} size={22} color={foreground} />
      <AppText variant='label' color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: MAIN_ACTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
  },
});
