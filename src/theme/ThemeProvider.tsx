import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { type ColorScheme, PALETTES } from './palettes';
import { createPaperTheme } from './paperTheme';
import { PaletteContext } from './usePalette';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} size={size} color={color} />
  ),
};

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const palette = PALETTES[scheme];
  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={createPaperTheme(palette)} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}
