import type { ReactElement, ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Touchable } from './Touchable';

interface SelectableCardProps extends Omit<PressableProps, 'style'> {
  isSelected?: boolean;
  children: ReactNode;
}

/** A list item that lays its children out in a row and is highlighted when selected. */
export function SelectableCard({
  isSelected,
  ...pressableProps
}: SelectableCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      {...pressableProps}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: {
    padding: SPACING.md - 1,
    borderWidth: 2,
    borderColor: palette.primary,
    backgroundColor: palette.primaryTint,
  },
}));
