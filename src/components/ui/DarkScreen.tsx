import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { ThemeProvider } from '@/theme/ThemeProvider';

/** Shows a screen in the dark scheme whatever the setting, as the camera and photos are. */
export function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme='dark'>
      {isFocused && <StatusBar style='light' />}
      {children}
    </ThemeProvider>
  );
}
