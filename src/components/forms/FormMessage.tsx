import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';

interface FormMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The introduction above a form, or the confirmation that replaces it. */
export function FormMessage({ icon, tone, title, message }: FormMessageProps): ReactElement {
  return (
    <View aria-live='polite' style={styles.message}>
      <IconCircle name={icon} tone={tone} size={64} />
      <AppText role='heading' variant='title' isCentered>
        {title}
      </AppText>
      <AppText color='textSecondary' isCentered style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  text: { alignSelf: 'stretch' },
});
