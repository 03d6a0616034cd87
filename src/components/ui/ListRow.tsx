import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SPACING } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
  /** A control or value at the right. A row with `onPress` has a chevron by default. */
  trailing?: ReactNode;
  /** Shown under the caption. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  icon,
  tone,
  title,
  caption,
  trailing,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <View style={styles.row}>
      <IconCircle name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant='bodyStrong'>{title}</AppText>
        {caption !== undefined && (
          <AppText variant='caption' color='textSecondary'>
            {caption}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name='chevron-forward' size={18} />)}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple role='button' onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.md },
});
