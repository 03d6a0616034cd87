import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/theme/metrics';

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
