import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { PositionFix } from '@/domain/position/positionFix';
import { waitForDelay } from '@/services/clock';
import type { LocationAccess, LocationService } from '@/services/location';
import { PALETTES } from '@/theme/palettes';

import { deviceClock } from './clock';
import { deviceSystem } from './system';
import { toPositionFix } from './toPositionFix';

const BACKGROUND_TASK_NAME = 'background-location';

/** In the background, Android runs JavaScript timers only while a task is open. */
const BACKGROUND_TASK_DURATION_MS = 50;

/** The matcher counts fixes and seconds, so there is no distance filter. */
const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would otherwise ask for Wi-Fi positioning, and deliver no GPS fixes after a refusal.
  mayShowUserSettingsDialog: false,
};

type FixListener = (fix: PositionFix) => void;

function deliverLocation(location: Location.LocationObject, onFix: FixListener): void {
  const fix = toPositionFix(location);
  if (fix !== null) onFix(fix);
}

async function getAccess(): Promise<LocationAccess> {
  // This comes first, because iOS also reports the permission as denied while services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled';
  const { status, android, ios } = await Location.getForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) return status;
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

export const deviceLocation: LocationService = {
  getAccess,
  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
    return getAccess();
  },
  openServiceSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  async watchFixes(onFix) {
    const subscription = await Location.watchPositionAsync(
      FIX_OPTIONS,
      (location) => deliverLocation(location, onFix),
      (reason) => console.warn(`Location updates failed: ${reason}`),
    );
    return () => subscription.remove();
  },
  requestBackgroundAccess: async () => (await Location.requestBackgroundPermissionsAsync()).granted,
  startBackgroundUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(BACKGROUND_TASK_NAME, {
      ...FIX_OPTIONS,
      // iOS does not resume paused updates in the background, and a work stop would pause them.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: PALETTES.light.primary,
        killServiceOnDestroy: true,
      },
    }),
  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(BACKGROUND_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(BACKGROUND_TASK_NAME);
    }
  },
};

/** Call this at module scope: the system can run the task without mounting a view. */
export function defineBackgroundLocationTask(onFix: FixListener): void {
  defineTask<{ locations: Location.LocationObject[] }>(
    BACKGROUND_TASK_NAME,
    async ({ data, error }) => {
      if (error) return console.warn(`Background location updates failed: ${error.message}`);
      // The task also runs in the foreground, where `watchFixes` delivers the same fixes.
      if (deviceSystem.isForeground()) return;
      data.locations.forEach((location) => deliverLocation(location, onFix));
      await waitForDelay(deviceClock, BACKGROUND_TASK_DURATION_MS);
    },
  );
}
