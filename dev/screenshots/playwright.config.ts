import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '../automation/baseConfig';
import type { PhoneOptions } from '../automation/fixtures';

export default defineConfig<PhoneOptions>(BASE_CONFIG, {
  testDir: '../scenarios',
  testMatch: '*.scenarios.ts',
  outputDir: '../../test-results/screenshots',
  use: { deviceScaleFactor: 2, timezoneId: 'UTC' },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'bokmal',
      use: {
        locale: 'nb-NO',
        viewport: { width: 360, height: 640 },
        safeAreaInsets: { top: 24, bottom: 16 },
      },
    },
    { name: 'text150', use: { fontScale: 1.5 } },
  ],
});
