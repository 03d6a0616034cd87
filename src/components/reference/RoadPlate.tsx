import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { PartialReference } from '@/domain/reference/roadReference';
import { type Palette, SIGN_COLORS } from '@/theme/palettes';
import { FONT_FAMILIES } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

type PlateRoad = Pick<PartialReference, 'roadCategory' | 'phase' | 'roadNumber'>;

interface Plate {
  text: string;
  fillColor: string;
  textColor: string;
  borderColor: string;
}

function getPlate({ roadCategory, phase, roadNumber }: PlateRoad, palette: Palette): Plate {
  const { green, white, black } = SIGN_COLORS;
  if (roadNumber !== null && (roadCategory === 'E' || roadCategory === 'R')) {
    const text = roadCategory === 'E' ? `E ${roadNumber}` : String(roadNumber);
    return { text, fillColor: green, textColor: white, borderColor: white };
  }
  if (roadNumber !== null && roadCategory === 'F') {
    return { text: String(roadNumber), fillColor: white, textColor: black, borderColor: black };
  }
  const text = roadCategory === null ? '–' : `${roadCategory}${phase ?? ''}`;
  return { text, fillColor: palette.inset, textColor: palette.text, borderColor: palette.inset };
}

/** The road's number as it is signposted. Decorative: the reference beside it says the same. */
export function RoadPlate({ road }: { road: PlateRoad }): ReactElement {
  const { text, fillColor, textColor, borderColor } = getPlate(road, usePalette());
  return (
    <View aria-hidden style={[styles.plate, { backgroundColor: fillColor }]}>
      <View style={[styles.border, { borderColor }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, { color: textColor }]}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { padding: 1.5, borderRadius: 6 },
  border: { minWidth: 40, paddingHorizontal: 5, borderRadius: 4.5, borderWidth: 1.5 },
  text: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 15, lineHeight: 20, textAlign: 'center' },
});
