import type { PositionFix } from '@/domain/position/positionFix';

import type { Unsubscribe } from './subscription';

export type LocationAccess =
  'undetermined' | 'granted' | 'approximate' | 'denied' | 'servicesDisabled';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt if the system still allows one. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the system page that is nearest to the phone's location switch. */
  openServiceSettings(): Promise<void>;
  /** Delivers about one fix per second while the app is in the foreground. */
  watchFixes(onFix: (fix: PositionFix) => void): Promise<Unsubscribe>;
  /** Resolves to whether background access is granted. */
  requestBackgroundAccess(): Promise<boolean>;
  /** Android shows `notification` meanwhile, and allows the start only in the foreground. */
  startBackgroundUpdates(notification: { title: string; body: string }): Promise<void>;
  /** Does nothing when they are not running. */
  stopBackgroundUpdates(): Promise<void>;
}
