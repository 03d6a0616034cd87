import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppRegistry } from 'react-native';

import { JUNCTION_LINKS } from './fixtures/junction';
import { getGridPoint } from './fixtures/links';
import { createTestServices } from './support/createTestServices';
import { WORKER_LOGIN } from '../dev/fakes/accountServer';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://api.example.com' } },
}));
jest.mock('expo-location');
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    const { executeScript, execute, query } = await mockServices.database.openConnection(name);
    return { execAsync: executeScript, runAsync: execute, getAllAsync: query };
  },
}));

const mockServices = createTestServices();

/** React Native's own versions, which lack `AbortSignal.reason` and streams, replace Node's. */
function installNetworkGlobals() {
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  const { AbortController, AbortSignal } = jest.requireActual(
    'abort-controller/dist/abort-controller',
  );
  const { fetch } = mockServices.http;
  // Only the fake road server calls this.
  Response.json = globalThis.Response.json;
  Object.assign(globalThis, { AbortController, AbortSignal, fetch, Headers, Request, Response });
}

async function launchEntryPoint() {
  jest.setSystemTime(mockServices.clock.getTimeMs());
  installNetworkGlobals();
  mockServices.roadServer.upsertLinks(JUNCTION_LINKS);
  await mockServices.database.openConnection(':memory:');
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const RootComponent = registerComponent.mock.lastCall[1]();
  render(<RootComponent />);
}

test('index.ts leads from sign-in to the reference through the device adapters', async () => {
  await launchEntryPoint();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), WORKER_LOGIN.email);
  fireEvent.changeText(screen.getByLabelText('Password'), WORKER_LOGIN.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('Finding your position');

  const [, onLocation] = Location.watchPositionAsync.mock.lastCall;
  const { lat: latitude, lon: longitude } = getGridPoint(1500, 0);
  const coords = { latitude, longitude, accuracy: 4, speed: 0, heading: -1 };
  await act(async () => onLocation({ coords, timestamp: Date.now() }));

  expect(await screen.findByRole('heading', { name: 'EV6 S78D1 m2500' })).toBeVisible();
});
