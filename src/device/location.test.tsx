import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { defineBackgroundLocationTask, deviceLocation } from './location';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.useRealTimers();

const LOCATION = {
  coords: { latitude: 59.91, longitude: 10.75, accuracy: 4, speed: 25, heading: 90 },
  timestamp: 0,
};

async function runBackgroundTask(appState) {
  const fixes = [];
  AppState.currentState = appState;
  defineBackgroundLocationTask((fix) => fixes.push(fix));
  const [, runTask] = defineTask.mock.lastCall;
  await runTask({ data: { locations: [LOCATION] }, error: null });
  return fixes;
}

test.each([
  [{ status: 'undetermined' }, 'undetermined'],
  [{ status: 'denied', android: { accuracy: 'none' } }, 'denied'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
])('maps the permission %j to %s', async (permission, expected) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await deviceLocation.getAccess()).toBe(expected);
});

test('reports disabled services although iOS calls the permission denied', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await deviceLocation.getAccess()).toBe('servicesDisabled');
});

test('does not stop background updates that are not running, which would throw', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  await deviceLocation.stopBackgroundUpdates();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('the background task delivers fixes while the app is in the background', async () => {
  expect(await runBackgroundTask('background')).toMatchObject([{ lat: 59.91, lon: 10.75 }]);
});

test('the background task delivers no duplicate fixes in the foreground', async () => {
  expect(await runBackgroundTask('active')).toEqual([]);
});
