import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { MIN_TARGET_SIZE, RADIUS, SHADOWS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  segments: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange(value: Value): void;
  /** `tab` when a segment switches the view below it. */
  segmentRole?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  segmentRole = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role={segmentRole}
            aria-label={segment.accessibilityLabel}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant='bodyStrong'
              color={isSelected ? 'primary' : 'textSecondary'}
              isCentered
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: palette.inset,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  selected: { backgroundColor: palette.surface, boxShadow: SHADOWS.card },
}));
