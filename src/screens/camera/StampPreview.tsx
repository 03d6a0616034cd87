import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import { StoredImage } from '@/components/saved/StoredImage';
import { IconButton } from '@/components/ui/IconButton';
import { BAND, BAND_TEXT_STYLES } from '@/domain/stamp/bandLayout';
import type { StampLine } from '@/domain/stamp/stampLines';
import { RADIUS, SPACING } from '@/theme/metrics';
import { FONT_FAMILIES } from '@/theme/typography';

interface StampPreviewProps {
  /** The captured picture, relative to the documents directory. */
  path: string;
  lines: StampLine[];
}

function getLineStyle(kind: StampLine['kind']): TextStyle {
  const { weight, fontSize, color } = BAND_TEXT_STYLES[kind];
  return { fontFamily: FONT_FAMILIES[weight], fontSize, color };
}

/** The picture above the band that saving will add. It shrinks to make room for the keyboard. */
export function StampPreview({ path, lines }: StampPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [isCropped, setIsCropped] = useState(true);
  return (
    <View style={styles.frame}>
      <View style={styles.picture}>
        <StoredImage aria-hidden path={path} resizeMode={isCropped ? 'cover' : 'contain'} />
        <IconButton
          variant='floating'
          icon={isCropped ? 'contract-outline' : 'expand-outline'}
          label={t(isCropped ? 'camera.showWhole' : 'camera.fillFrame')}
          onPress={() => setIsCropped(!isCropped)}
        />
      </View>
      <View accessible style={styles.band}>
        {lines.map(({ kind, text }) => (
          <Text key={kind} allowFontScaling={false} style={getLineStyle(kind)}>
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: BAND.color },
  picture: { flexGrow: 1, minHeight: 120, alignItems: 'flex-end', padding: SPACING.sm },
  band: {
    gap: BAND.lineGap,
    padding: BAND.padding,
    borderTopWidth: BAND.ruleHeight,
    borderTopColor: BAND.ruleColor,
  },
});
