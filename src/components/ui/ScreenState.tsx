import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface ScreenStateProps {
  /** Without an icon, a spinner shows that the screen is loading. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next step, usually a compact button. */
  children?: ReactNode;
}

/** The empty, error or loading state of a screen or sheet. */
export function ScreenState({
  icon,
  tone,
  title,
  message,
  children,
}: ScreenStateProps): ReactElement {
  const palette = usePalette();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
    >
      {icon ? (
        <IconCircle name={icon} tone={tone} size={80} />
      ) : (
        <ActivityIndicator size='large' color={palette.primary} />
      )}
      <AppText role='heading' variant='title' isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color='textSecondary' isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  message: { maxWidth: 300, marginBottom: SPACING.sm },
});
