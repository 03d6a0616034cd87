import { expect } from '@playwright/test';

import { createAccountAndSignIn, waitForMail } from './accountSteps';
import { runOperatorCommand, test } from '../../dev/automation/fixtures';

const MANAGER_EMAIL = 'manager@paving.example.com';
const DRIVER_EMAIL = 'driver@paving.example.com';
const COMPANY = 'Example Paving AS';

test('a new user goes from Create account to administering a site license', async ({
  api,
  app,
  page,
}) => {
  await test.step('create the account and sign in, which starts the trial', async () => {
    await app.launch({ driveId: null });
    await createAccountAndSignIn(app, api, MANAGER_EMAIL);
    await app.openTab('Settings');
    await app.pressButton('License');
    await expect(page.getByRole('heading', { name: '30 days left' })).toBeVisible();
  });

  await test.step('request a quote', async () => {
    await app.fillField('Company', COMPANY);
    await app.fillField('Seats', '5');
    await app.pressButton('Request quote');
    await expect(page.getByText('Request sent')).toBeVisible();
    const { text } = await waitForMail(api, (mail) => mail.replyTo === MANAGER_EMAIL);
    expect(text).toContain(COMPANY);
  });

  await test.step('create the license as the operator', async () => {
    expect(await runOperatorCommand(['quotes', 'list'])).toContain(COMPANY);
    const options = ['--seats', '5', '--expires', '2099-12-31', '--admin', MANAGER_EMAIL];
    await runOperatorCommand(['organizations', 'create', COMPANY, ...options]);
  });

  await test.step('add a seat as the administrator', async () => {
    await app.pressButton('Back');
    await app.pressButton('License');
    await app.fillField('New member’s e-mail', DRIVER_EMAIL);
    await app.pressButton('Add member');
    await expect(page.getByText('2 of 5 seats in use')).toBeVisible();
    const { text } = await waitForMail(api, (mail) => mail.to === DRIVER_EMAIL);
    expect(text).toContain(COMPANY);
  });
});
