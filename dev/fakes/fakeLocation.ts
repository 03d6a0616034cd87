import type { PositionFix } from '@/domain/position/positionFix';
import type { LocationAccess, LocationService } from '@/services/location';

import { createEmitter } from './createEmitter';

export interface FakeLocation extends LocationService {
  access: LocationAccess;
  /** The user's answer to the background permission prompt. */
  isBackgroundAccessGranted: boolean;
  backgroundRequestCount: number;
  hasBackgroundUpdates: boolean;
  serviceSettingsOpenCount: number;
  emitFix(fix: PositionFix): void;
}

export function createFakeLocation(): FakeLocation {
  const fixes = createEmitter<PositionFix>();
  const location: FakeLocation = {
    access: 'undetermined',
    isBackgroundAccessGranted: true,
    backgroundRequestCount: 0,
    hasBackgroundUpdates: false,
    serviceSettingsOpenCount: 0,
    emitFix: fixes.emit,
    getAccess: async () => location.access,
    async requestAccess() {
      if (location.access === 'undetermined') location.access = 'granted';
      return location.access;
    },
    async openServiceSettings() {
      location.serviceSettingsOpenCount++;
    },
    watchFixes: async (onFix) => fixes.subscribe(onFix),
    async requestBackgroundAccess() {
      location.backgroundRequestCount++;
      return location.isBackgroundAccessGranted;
    },
    async startBackgroundUpdates() {
      location.hasBackgroundUpdates = true;
    },
    async stopBackgroundUpdates() {
      location.hasBackgroundUpdates = false;
    },
  };
  return location;
}
