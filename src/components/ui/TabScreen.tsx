import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { ScreenFrame } from './ScreenFrame';

/** The title is large already, and it does not scroll away. */
const MAX_TITLE_FONT_SCALE = 1.2;

interface TabScreenProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A page of the tab bar, with a large title. */
export function TabScreen({
  title,
  subtitle,
  headerAction,
  children,
}: TabScreenProps): ReactElement {
  return (
    <ScreenFrame edges={['top']}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role='heading' variant='pageTitle' maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle !== undefined && <AppText color='textSecondary'>{subtitle}</AppText>}
        </View>
        {headerAction}
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1 },
});
