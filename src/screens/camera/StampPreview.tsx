import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import { StoredImage } from '@/components/saved/StoredImage';
import { BAND, BAND_TEXT_STYLES } from '@/domain/stamp/bandLayout';
import type { StampLine } from '@/domain/stamp/stampLines';
import { RADIUS } from '@/theme/metrics';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/theme/typography';

const BACKDROP_BLUR_RADIUS = 24;

interface StampPreviewProps {
  /** The captured picture, relative to the documents directory. */
  path: string;
  lines: StampLine[];
}

function getLineStyle(kind: StampLine['kind']): TextStyle {
  const { weight, fontSize, color } = BAND_TEXT_STYLES[kind];
  return { fontFamily: FONT_FAMILIES[weight], fontSize, color };
}

/** The whole picture above the band that saving will add. It shrinks to make room for the keyboard. */
export function StampPreview({ path, lines }: StampPreviewProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.picture}>
        <View style={styles.backdrop}>
          <StoredImage path={path} blurRadius={BACKDROP_BLUR_RADIUS} />
        </View>
        <StoredImage path={path} resizeMode='contain' />
      </View>
      <View accessible style={styles.band}>
        {lines.map(({ kind, text }) => (
          <Text key={kind} maxFontSizeMultiplier={MAX_FONT_SCALE} style={getLineStyle(kind)}>
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: BAND.color },
  picture: { flexGrow: 1, minHeight: 96, overflow: 'hidden' },
  backdrop: { flex: 1, opacity: 0.45 },
  band: {
    gap: BAND.lineGap,
    padding: BAND.padding,
    borderTopWidth: BAND.ruleHeight,
    borderTopColor: BAND.ruleColor,
  },
});
