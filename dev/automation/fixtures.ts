import { type APIRequestContext, test as base, expect } from '@playwright/test';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { I18N_INSTANCES } from '@/i18n/i18n';

import { type AppDriver, createAppDriver } from './appDriver';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../launcher/commands';

export interface PhoneOptions {
  fontScale: number;
  safeAreaInsets: { top: number; bottom: number };
}

interface Fixtures {
  app: AppDriver;
  /** Sends requests to the dev server, such as `api.get('/dev/mail')`. */
  api: APIRequestContext;
}

export const test = base.extend<PhoneOptions & Fixtures>({
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  baseURL: process.env.TEST_PREVIEW_URL,

  async app({ page, locale, fontScale, safeAreaInsets }, provide) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    const uncaughtErrors: unknown[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    page.on('console', (message) => {
      // Chromium's own messages about failed requests have no arguments.
      if (message.type() === 'error' && message.args().length > 0) console.error(message.text());
    });
    const { t } = I18N_INSTANCES[locale === 'nb-NO' ? 'nb' : 'en'];
    await provide(
      createAppDriver(page, t, { apiUrl: process.env.TEST_API_URL, fontScale, hasPanel: false }),
    );
    expect(uncaughtErrors).toEqual([]);
  },

  async api({ playwright }, provide) {
    const api = await playwright.request.newContext({ baseURL: process.env.TEST_API_URL });
    await provide(api);
    await api.dispose();
  },
});

/** Runs the server's operator command line on the tests' database, and returns its output. */
export async function runOperatorCommand(commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    PYTHON_PATH,
    ['-m', 'dev.cli', ...commandArguments],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: process.env.TEST_DATABASE_URL } },
  );
  return stdout;
}
