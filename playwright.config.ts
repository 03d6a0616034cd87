import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from './dev/automation/baseConfig';

export default defineConfig(BASE_CONFIG, {
  testDir: 'test/e2e',
  outputDir: 'test-results/e2e',
  forbidOnly: Boolean(process.env.CI),
});
