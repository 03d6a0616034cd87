import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Guidance } from '@/hooks/navigate/useGuidance';
import { type HeadlineSymbol, useGuidanceHeadline } from '@/hooks/navigate/useGuidanceHeadline';
import { RADIUS, SHADOWS, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { GuidanceSymbol } from './GuidanceSymbol';

/** Only an instruction that follows the route has the route's colour. */
function getFill({ kind }: HeadlineSymbol): ColorName {
  if (kind === 'arrived') return 'success';
  return kind === 'bearing' || kind === 'noPosition' ? 'surface' : 'primary';
}

export function GuidanceHeadline({ guidance }: { guidance: Guidance }): ReactElement {
  const palette = usePalette();
  const { symbol, title, message } = useGuidanceHeadline(guidance);
  const fill = getFill(symbol);
  const color = fill === 'surface' ? 'text' : 'onFill';
  const isStatus = symbol.kind === 'searching' || symbol.kind === 'noPosition';
  return (
    <View accessible role='heading' style={[styles.card, { backgroundColor: palette[fill] }]}>
      <GuidanceSymbol symbol={symbol} color={fill === 'surface' ? 'primary' : color} />
      <View style={styles.text}>
        <AppText variant={isStatus ? 'title' : 'pageTitle'} color={color} isTabular>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant='action' color={color}>
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 86,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    boxShadow: SHADOWS.floating,
  },
  text: { flex: 1 },
});
