import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { type Tone, TONES } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'primary', size = 38 }: IconCircleProps): ReactElement {
  const palette = usePalette();
  const { foreground, tint } = TONES[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: palette[tint] }]}>
      <Icon name={name} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
