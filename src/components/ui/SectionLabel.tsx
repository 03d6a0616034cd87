import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role='heading' variant='label' color='textSecondary' style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The margins move the label closer to its own section than to the previous one.
  label: {
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});
