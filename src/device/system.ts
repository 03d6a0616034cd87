import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking, Vibration } from 'react-native';

import type { SystemService } from '@/services/system';

/** Android only: iOS has one fixed duration. */
const ALERT_VIBRATION_MS = 600;

/** The `inactive` state of iOS, as under a permission prompt, still shows the app. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const deviceSystem: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCode: () => getLocales()[0].languageCode,
  isForeground,
  watchForeground(onChange) {
    const subscription = AppState.addEventListener('change', (state) =>
      onChange(state !== 'background'),
    );
    return () => subscription.remove();
  },
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  readClipboardText: () => Clipboard.getStringAsync(),
  async playVibration(pattern) {
    if (pattern === 'alert') Vibration.vibrate(ALERT_VIBRATION_MS);
    else await notificationAsync(NotificationFeedbackType.Success);
  },
  hideSplashScreen: () => SplashScreen.hide(),
};
