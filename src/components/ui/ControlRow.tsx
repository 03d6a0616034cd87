import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface ControlRowProps {
  icon: IconName;
  title: string;
  caption?: string;
  children: ReactNode;
}

/** A list row with a full-width control below its text. */
export function ControlRow({ children, ...rowProps }: ControlRowProps): ReactElement {
  return (
    <>
      <ListRow {...rowProps} />
      <View style={styles.control}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
