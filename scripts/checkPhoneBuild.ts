import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import bokmalTexts from '../assets/locales/nb.json';

const OUTPUT_DIRECTORY = 'dist';

const BUILD_ENVIRONMENT = {
  API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  EXPO_OFFLINE: '1',
};

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  // expo-task-manager schedules a persisted job, and crashes on the first background fix without it.
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|benchmarks|scripts)\/|\/node_modules\/(sql\.js|canvaskit-wasm|react-native-web)\//;

interface NativeConfiguration {
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
  ios: { infoPlist: Record<string, unknown> & { UIBackgroundModes: string[] } };
}

function runExpo(expoArguments: string[]): string {
  return execFileSync('npx', ['expo', ...expoArguments], {
    env: { ...process.env, ...BUILD_ENVIRONMENT },
    encoding: 'utf8',
  });
}

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function checkAndroidPermissions({ android }: NativeConfiguration): void {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  console.log(`android: ${permissions.length} expected permissions`);
}

function checkIosPermissions({ ios: { infoPlist } }: NativeConfiguration): void {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // expo-dev-client adds this one, and removes it from release builds.
  const releaseKeys = keys.filter((key) => key !== 'NSLocalNetworkUsageDescription');
  assert.deepEqual(releaseKeys.sort(), Object.keys(bokmalTexts.ios).sort());
  for (const key of releaseKeys) {
    assert.match(String(infoPlist[key]), /^Rodestein /, `${key} has a library's default text`);
  }
  assert(infoPlist.UIBackgroundModes.includes('location'), 'UIBackgroundModes lacks location');
  console.log(`ios: ${releaseKeys.length} permission texts in both languages`);
}

function checkBundle(platform: string, bundlePath: string): void {
  assert.match(bundlePath, /\.hbc$/, `The ${platform} bundle is not Hermes bytecode`);
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundlePath}.map`);
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, []);
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}

const configuration = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
checkAndroidPermissions(configuration._internal.modResults);
checkIosPermissions(configuration._internal.modResults);

runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);
for (const platform of ['android', 'ios']) checkBundle(platform, fileMetadata[platform].bundle);
