import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ConfirmProvider } from './components/feedback/ConfirmProvider';
import { FailureScreen } from './components/feedback/FailureScreen';
import { ToastHost } from './components/feedback/ToastHost';
import { useAppShell } from './hooks/common/useAppShell';
import { I18N_INSTANCES } from './i18n/i18n';
import { RootNavigator } from './navigators/RootNavigator';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import type { AppStore } from './store/createStore';
import { createNavigationTheme } from './theme/navigationTheme';
import { ThemeProvider } from './theme/ThemeProvider';
import { usePalette } from './theme/usePalette';

function AppScreens(): ReactElement {
  return (
    <NavigationContainer theme={createNavigationTheme(usePalette())}>
      <Portal.Host>
        <ConfirmProvider>
          <BottomSheetModalProvider>
            <RootNavigator />
          </BottomSheetModalProvider>
        </ConfirmProvider>
      </Portal.Host>
      <ToastHost />
    </NavigationContainer>
  );
}

function AppShell(): ReactElement | null {
  const { isLoading, hasStartupFailed, scheme, language, retryStartup } = useAppShell();
  if (isLoading) return null;
  return (
    <I18nextProvider i18n={I18N_INSTANCES[language]}>
      <ThemeProvider scheme={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <FailureScreen onRetry={resetErrorBoundary} />
          )}
        >
          {hasStartupFailed ? <FailureScreen onRetry={retryStartup} /> : <AppScreens />}
        </ErrorBoundary>
      </ThemeProvider>
    </I18nextProvider>
  );
}

interface AppProps {
  services: Services;
  store: AppStore;
}

export function App({ services, store }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <AppShell />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
