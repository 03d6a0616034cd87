import { expect } from '@playwright/test';

import { test } from '../../dev/automation/fixtures';
import { DEV_EMAILS, DEV_PASSWORD } from '../../dev/logins';

async function readMeter(reference) {
  return Number((await reference.getAttribute('aria-label')).match(/m(\d+)$/)[1]);
}

test('after signing in, the metre advances along the motorway', async ({ app, page }) => {
  await app.launch();
  await app.fillField('E-mail', DEV_EMAILS.trial);
  await app.fillField('Password', DEV_PASSWORD);
  await app.pressButton('Sign in');

  const reference = page.getByRole('heading', { name: /^EV18 S50D1 m\d+$/ });
  const firstMeter = await readMeter(reference);
  await expect.poll(() => readMeter(reference)).toBeGreaterThan(firstMeter + 50);
});

test('Choose road opens again after it was closed', async ({ app, page }) => {
  await app.launch({ email: DEV_EMAILS.trial });
  await app.pressButton('Choose road');
  await app.pressButton('Close');

  await app.pressButton('Choose road');
  await app.pressButton(/Predicted/);

  await expect(page.getByText('Road chosen by you')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Choose road' })).toHaveCount(0);
});
