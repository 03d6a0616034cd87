import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';

import { SPACING } from '@/theme/metrics';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  caption?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, because the switch alone is too small for a gloved finger. */
export function SwitchRow({ icon, title, caption, isOn, onChange }: SwitchRowProps): ReactElement {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} />
    </View>
  );
  return (
    <TouchableRipple
      role='switch'
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={caption}
      onPress={() => onChange(!isOn)}
    >
      <ListRow icon={icon} title={title} caption={caption} trailing={indicator} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  indicator: { marginRight: SPACING.xs, pointerEvents: 'none' },
});
