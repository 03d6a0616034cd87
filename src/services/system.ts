import type { Unsubscribe } from './subscription';

export interface SystemService {
  appVersion: string;
  /** The device's first language as an ISO 639 code, such as `nb`. */
  getLanguageCode(): string | null;
  isForeground(): boolean;
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  readClipboardText(): Promise<string>;
  /** `confirmation` is a short tap; `alert` is noticeable in a vehicle. */
  playVibration(pattern: 'confirmation' | 'alert'): Promise<void>;
  hideSplashScreen(): void;
}
