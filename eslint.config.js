const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer imports only the layers after it. */
const LAYERS = [
  'navigators',
  'screens',
  'components',
  'hooks',
  'formatters',
  'store',
  'storage',
  'services',
  'domain',
];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@shopify/react-native-skia',
  'expo-camera',
  'expo-clipboard',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-network',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-task-manager',
  'react-native-maps',
];

const FRAMEWORK_PACKAGES = [
  'react',
  'react-*',
  'expo',
  'expo-*',
  '@expo*/*',
  '@react*/*',
  '@reduxjs/*',
  'i18next',
];

function forbidImports(directory, forbiddenDirectories) {
  return { target: `src/${directory}`, from: forbiddenDirectories.map((name) => `src/${name}`) };
}

function forbidPackages(group, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] };
}

const zones = [
  ...LAYERS.map((layer, index) => forbidImports(layer, [...LAYERS.slice(0, index), 'device'])),
  forbidImports('domain', ['theme', 'i18n']),
  forbidImports('theme', [...LAYERS, 'device', 'i18n']),
  forbidImports('i18n', [...LAYERS, 'device', 'theme']),
  forbidImports('device', [...LAYERS.slice(0, LAYERS.indexOf('services')), 'i18n']),
  forbidImports('components/ui', LAYERS.slice(LAYERS.indexOf('hooks'))),
  { target: 'src/components/ui', from: 'src/components', except: ['./ui'] },
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'benchmarks', 'scripts'] },
];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'src/store/api/generatedApi.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks the same, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-default-export': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: forbidPackages(DEVICE_PACKAGES, 'Use the interface in src/services.'),
  },
  {
    files: ['src/domain/**'],
    rules: forbidPackages(
      [...DEVICE_PACKAGES, ...FRAMEWORK_PACKAGES],
      'src/domain is pure TypeScript.',
    ),
  },
  {
    files: ['test/support/setup.js', '**/*.config.js'],
    languageOptions: { globals: { jest: 'readonly', __dirname: 'readonly' } },
  },
]);
