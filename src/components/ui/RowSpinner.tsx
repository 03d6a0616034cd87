import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

/** As wide as the icon button that it replaces. */
export function RowSpinner(): ReactElement {
  const palette = usePalette();
  return <ActivityIndicator color={palette.primary} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TARGET_SIZE },
});
