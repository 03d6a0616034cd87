import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface ActionBarProps {
  leading?: ReactNode;
  /** The main action, which takes the remaining width. */
  children: ReactNode;
  trailing?: ReactNode;
}

/** The buttons at the bottom of a screen. */
export function ActionBar({ leading, children, trailing }: ActionBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.mainAction}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  mainAction: { flex: 1 },
});
