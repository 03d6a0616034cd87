import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

const { medium, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  pageTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  action: { fontFamily: semiBold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest system text size that the layouts are made for. */
export const MAX_FONT_SCALE = 1.5;
