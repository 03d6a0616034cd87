import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { Language } from '@/i18n/language';
import { useServices } from '@/services/ServicesContext';
import { selectLanguage, selectSettings } from '@/store/slices/settingsSlice';
import { selectStartupStatus } from '@/store/slices/systemSlice';
import { startApp } from '@/store/thunks/startApp';
import { FONT_ASSETS } from '@/theme/fonts';
import type { ColorScheme } from '@/theme/palettes';

import { useAppDispatch, useAppSelector } from './useAppStore';

interface AppShell {
  isLoading: boolean;
  hasStartupFailed: boolean;
  scheme: ColorScheme;
  language: Language;
  retryStartup(): void;
}

/** Keeps the splash screen up until the fonts and the stored state are loaded. */
export function useAppShell(): AppShell {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const startupStatus = useAppSelector(selectStartupStatus);
  const language = useAppSelector(selectLanguage);
  const { themeMode } = useAppSelector(selectSettings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isLoading = startupStatus === 'pending' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) system.hideSplashScreen();
  }, [isLoading, system]);

  return {
    isLoading,
    hasStartupFailed: startupStatus === 'failed',
    scheme: themeMode === 'system' ? systemScheme : themeMode,
    language,
    retryStartup: () => dispatch(startApp()),
  };
}
