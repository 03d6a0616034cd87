import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import { test } from '../../dev/automation/fixtures';
import { DEV_EMAILS } from '../../dev/logins';

test('a photo survives a restart and is exported in a KMZ', async ({ app, page }) => {
  await app.launch({ email: DEV_EMAILS.trial, pausedAtMs: Date.now() });
  await app.advanceSeconds(5);
  await app.pressButton('Photo');
  await app.pressButton('Take photo');
  await app.fillField('Comment (optional)', 'Crack in railing');
  await app.pressButton('Save photo');
  await page.getByText('Saved to “Crack in railing”').waitFor();

  await app.launch();
  await app.openTab('Saved');
  await app.pressButton('Select all');
  await app.pressButton('More actions');
  const download = page.waitForEvent('download');
  await app.pressButton('Export KMZ with photos');

  const entries = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(entries)).toEqual(['doc.kml', expect.stringMatching(/^photos\/.+\.jpg$/)]);
});
