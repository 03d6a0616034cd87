import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createAccountAndSignIn } from './accountSteps';
import { runOperatorCommand, test } from '../../dev/automation/fixtures';
import { readPlacemarks } from '../support/readPlacemarks';

/** An address gets one trial, so a repetition on the same server needs another. */
const EMAIL = `inspector-${Date.now()}@example.com`;

async function expectHeading(page, name) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function expectText(page, text) {
  await expect(page.getByText(text).last()).toBeVisible();
}

async function exportPlacemarkNames(app) {
  await app.openTab('Saved');
  await app.pressButton('Select all');
  const download = app.page.waitForEvent('download');
  await app.pressButton('Export KML');
  const kml = await readFile(await (await download).path(), 'utf8');
  return readPlacemarks(kml).map(({ name }) => name);
}

test('a new user works a day without coverage and keeps the records after the trial', async ({
  api,
  app,
  page,
}) => {
  await test.step('create an account', async () => {
    await app.launch({ driveId: null, pausedAtMs: Date.now() });
    await createAccountAndSignIn(app, api, EMAIL);
    await expectText(page, 'Finding your position');
  });

  await test.step('download the county', async () => {
    await app.openTab('Offline');
    await app.pressButton('Download Akershus');
    await expectText(page, 'Akershus now works offline');
  });

  await test.step('drive along the motorway', async () => {
    await app.openTab('Position');
    await app.control(({ player }) => player.playDrive('motorway', 240));
    await app.advanceSeconds(3);
    await expectHeading(page, /^EV18 S50D1 m15\d\d$/);
    await expectText(page, 'Online');
  });

  await test.step('lose coverage', async () => {
    await app.setNetwork('offline');
    await app.advanceSeconds(7);
    await expectHeading(page, /^EV18 S50D1 m17\d\d$/);
    await expectText(page, 'Offline-cached');
  });

  await test.step('stop under the bridge and choose the road on it', async () => {
    await app.control(({ player }) => (player.speedFactor = 0));
    await app.pressButton('Choose road');
    await app.pressButton(/KV1794/);
    await app.advanceSeconds(3);
    await expectHeading(page, /^KV1794 S1D1 m\d+$/);
  });

  await test.step('save the reference and name it', async () => {
    await app.pressButton('Save reference');
    await app.pressButton('Edit');
    await app.fillField('Name', 'Bridge joint');
    await app.pressButton('Save changes');
    await expectText(page, 'Changes saved');
    await app.pressButton('Back');
  });

  await test.step('release the road and drive on', async () => {
    await app.pressButton('Release');
    await app.control(({ player }) => (player.speedFactor = 1));
    await app.advanceSeconds(5);
    await expectHeading(page, /^EV18 S50D1 m18\d\d$/);
  });

  await test.step('photograph damage', async () => {
    await app.pressButton('Photo');
    await app.pressButton('Take photo');
    await app.fillField('Comment (optional)', 'Crack in railing');
    await app.pressButton('Save photo');
    await expectText(page, 'Saved to “Crack in railing”');
    await app.pressButton('Close');
  });

  await test.step('navigate to a reference', async () => {
    await app.openTab('Navigate');
    await app.fillField('Type or paste a reference', 'e18 s50d1 m2100');
    await app.pressButton('Start navigation');
    await app.pressButton('Westbound');
    await expectText(page, 'Continue on E 18');
    await app.advanceSeconds(10);
    await expectText(page, 'You have arrived');
    await app.pressButton('Done');
  });

  await test.step('export the records', async () => {
    expect(await exportPlacemarkNames(app)).toEqual(['Crack in railing', 'Bridge joint']);
  });

  await test.step('launch after the trial has ended', async () => {
    await runOperatorCommand(['expire-trial', EMAIL]);
    await app.launch();
    await expectHeading(page, 'Trial ended');
    await expect(page.getByRole('tab')).toHaveText([/Saved/, /License/, /Settings/]);
  });

  await test.step('export the records without a license', async () => {
    expect(await exportPlacemarkNames(app)).toEqual(['Crack in railing', 'Bridge joint']);
  });
});
