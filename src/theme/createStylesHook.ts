import { StyleSheet } from 'react-native';

import { type Palette, PALETTES } from './palettes';
import { usePalette } from './usePalette';

/** Builds a style sheet for each palette once, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(PALETTES.light)),
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[usePalette().scheme];
  };
}
