import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Palette } from './palettes';
import { FONT_FAMILIES } from './typography';

// The family name carries the weight; Android substitutes the system font if both are given.
const FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
});

/** Replaces every Material colour role, so that no default colour can appear. */
export function createPaperTheme(palette: Palette): MD3Theme {
  const { surface, primary, primaryTint, onFill } = palette;
  return {
    ...(palette.scheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
    fonts: FONTS,
    colors: {
      primary,
      onPrimary: onFill,
      primaryContainer: primaryTint,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onFill,
      secondaryContainer: primaryTint,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onFill,
      tertiaryContainer: primaryTint,
      onTertiaryContainer: primary,
      error: palette.danger,
      onError: onFill,
      errorContainer: palette.dangerTint,
      onErrorContainer: palette.danger,
      background: palette.background,
      onBackground: palette.text,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.inset,
      onSurfaceVariant: palette.textSecondary,
      surfaceDisabled: palette.inset,
      onSurfaceDisabled: palette.textSecondary,
      inverseSurface: palette.text,
      inverseOnSurface: surface,
      inversePrimary: primaryTint,
      outline: palette.border,
      outlineVariant: palette.border,
      shadow: palette.scrim,
      scrim: palette.scrim,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
