const preset = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  '@gorhom',
  '@rapideditor',
  '@reduxjs/toolkit',
  '@shopify/react-native-skia',
  'fast-xml-builder',
  'immer',
  'react-error-boundary',
  'react-redux',
  'tinyqueue',
].join('|');

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(.pnpm|', `(.pnpm|${ESM_PACKAGES}|`),
  ),
};

module.exports = {
  // The first rendering test of a run also transforms React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
    },
    {
      ...sharedOptions,
      displayName: 'rendering',
      testMatch: ['**/*.test.tsx'],
      preset: 'jest-expo',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.js'],
    },
  ],
};
