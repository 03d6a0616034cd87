import { MARK_ARTWORK } from '@/components/brand/markArtwork';
import { PALETTES } from '@/theme/palettes';

import createConfig from '../app.config';
import { expo as staticConfig } from '../app.json';

function createConfigFor(apiUrl) {
  process.env.API_URL = apiUrl;
  return createConfig({ config: staticConfig });
}

function getPluginOptions(config, pluginName) {
  return config.plugins.find(([name]) => name === pluginName)[1];
}

function getCleartextSettings(config) {
  return {
    android: getPluginOptions(config, 'expo-build-properties').android.usesCleartextTraffic,
    iosHosts: Object.keys(config.ios.infoPlist.NSAppTransportSecurity.NSExceptionDomains),
  };
}

test('a missing API address fails the build', () => {
  expect(() => createConfigFor('')).toThrow('API_URL is not set');
});

test.each(['api.example.com', 'localhost:8000', 'https://'])('rejects the address %s', (apiUrl) => {
  expect(() => createConfigFor(apiUrl)).toThrow('API_URL must be an address such as');
});

test('hands the API address to the app without a trailing slash', () => {
  expect(createConfigFor('https://example.com/api/').extra.apiUrl).toBe('https://example.com/api');
});

test.each([
  ['https://api.example.com', { android: false, iosHosts: [] }],
  ['http://api.example.com:8000', { android: true, iosHosts: ['api.example.com'] }],
])('allows cleartext for %s as %j', (apiUrl, expected) => {
  expect(getCleartextSettings(createConfigFor(apiUrl))).toEqual(expected);
});

test('the splash screen has the page colour of each scheme', () => {
  expect(getPluginOptions(staticConfig, 'expo-splash-screen')).toMatchObject({
    backgroundColor: PALETTES.light.background,
    dark: { backgroundColor: PALETTES.dark.background },
  });
});

test('the adaptive icon has the background of the mark', () => {
  expect(staticConfig.android.adaptiveIcon.backgroundColor).toBe(MARK_ARTWORK.backgroundColor);
});
