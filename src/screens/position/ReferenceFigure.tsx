import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ReferenceCardContent } from '@/hooks/position/useReferenceCard';
import { SPACING } from '@/theme/metrics';
import { FONT_FAMILIES } from '@/theme/typography';
import { useIsCompactWindow } from '@/theme/useIsCompactWindow';

const FONT_SIZES = {
  regular: { prefix: 30, meter: 70 },
  compact: { prefix: 26, meter: 54 },
};

/** The page margin and the card's padding on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

/** The mean advance of a reference's characters in bold Inter, rounded up. */
const CHARACTER_WIDTH_EM = 0.62;

type ReferenceFigureProps = Pick<
  ReferenceCardContent,
  'prefix' | 'meter' | 'spokenText' | 'qualifier'
>;

/** The large reference. It is sized by the window, and its height is the same for every road. */
export function ReferenceFigure({
  prefix,
  meter,
  spokenText,
  qualifier,
}: ReferenceFigureProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const sizes = useIsCompactWindow() ? FONT_SIZES.compact : FONT_SIZES.regular;
  const fittingSize = (width - HORIZONTAL_INSET) / (prefix.length * CHARACTER_WIDTH_EM);
  const prefixStyle = {
    fontSize: Math.min(sizes.prefix, fittingSize),
    lineHeight: sizes.prefix * 1.2,
  };
  const meterStyle = { fontSize: sizes.meter, lineHeight: sizes.meter * 1.15 };
  const color = qualifier === null ? 'text' : 'textSecondary';

  return (
    <View
      accessible
      role='heading'
      aria-label={spokenText}
      aria-valuetext={qualifier ?? ''}
      testID='live-reference'
    >
      <AppText variant='pageTitle' color={color} allowFontScaling={false} style={prefixStyle}>
        {prefix}
      </AppText>
      <View style={[styles.meterLine, { height: meterStyle.lineHeight }]}>
        {meter === null ? (
          <AppText color='textSecondary'>{t('position.noMeter')}</AppText>
        ) : (
          <AppText
            variant='display'
            color={color}
            isTabular
            allowFontScaling={false}
            style={[styles.meter, meterStyle]}
          >
            <AppText
              color='textSecondary'
              allowFontScaling={false}
              style={[styles.unit, meterStyle, { fontSize: sizes.meter * 0.55 }]}
            >
              m
            </AppText>
            {meter}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meterLine: { justifyContent: 'center' },
  meter: { letterSpacing: -2 },
  unit: { fontFamily: FONT_FAMILIES.bold, letterSpacing: 1 },
});
