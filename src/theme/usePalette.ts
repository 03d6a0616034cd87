import { createContext, use } from 'react';

import { type Palette, PALETTES } from './palettes';

export const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}
