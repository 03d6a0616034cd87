import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAIN_ACTION_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { TONES } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** A button with its icon above its label, which shares a row with others. */
export function ActionTile({ icon, label, onPress, isDisabled }: ActionTileProps): ReactElement {
  const palette = usePalette();
  const { foreground, tint } = TONES[isDisabled ? 'neutral' : 'primary'];
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: palette[tint] }]}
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
