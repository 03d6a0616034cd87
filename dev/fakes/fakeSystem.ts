import type { SystemService } from '@/services/system';

import { createEmitter } from './createEmitter';
import packageJson from '../../package.json';

export interface FakeSystem extends SystemService {
  languageCode: string;
  clipboardText: string;
  isKeptAwake: boolean;
  settingsOpenCount: number;
  openedUrls: string[];
  vibrations: string[];
  setForeground(isForeground: boolean): void;
}

export function createFakeSystem(): FakeSystem {
  const foregroundChanges = createEmitter<boolean>();
  let isForeground = true;
  const system: FakeSystem = {
    appVersion: packageJson.version,
    languageCode: 'en',
    clipboardText: '',
    isKeptAwake: false,
    settingsOpenCount: 0,
    openedUrls: [],
    vibrations: [],
    setForeground(value) {
      isForeground = value;
      foregroundChanges.emit(value);
    },
    getLanguageCode: () => system.languageCode,
    isForeground: () => isForeground,
    watchForeground: foregroundChanges.subscribe,
    async setKeepAwake(isEnabled) {
      system.isKeptAwake = isEnabled;
    },
    async openSettings() {
      system.settingsOpenCount++;
    },
    async openUrl(url) {
      system.openedUrls.push(url);
    },
    async copyText(text) {
      system.clipboardText = text;
    },
    readClipboardText: async () => system.clipboardText,
    async playVibration(pattern) {
      system.vibrations.push(pattern);
    },
    hideSplashScreen() {},
  };
  return system;
}
