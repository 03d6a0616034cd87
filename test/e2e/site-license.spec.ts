import { expect } from '@playwright/test';

import { runOperatorCommand, test } from '../../dev/automation/fixtures';

const MANAGER_EMAIL = 'manager@paving.example.com';
const DRIVER_EMAIL = 'driver@paving.example.com';
const PASSWORD = 'a long password';
const COMPANY = 'Example Paving AS';

/** The server sends mail from a job, after it has answered the request. */
async function waitForMail(api, isExpectedMail) {
  const findMail = async () => (await (await api.get('/dev/mail')).json()).find(isExpectedMail);
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

test('a new user goes from Create account to administering a site license', async ({
  api,
  app,
  context,
  page,
}) => {
  await test.step('create the account', async () => {
    await app.launch({ driveId: null });
    await app.pressButton('Create account');
    await app.fillField('E-mail', MANAGER_EMAIL);
    await app.pressButton('Send link');
    await app.pressButton('Back to sign-in');
  });

  await test.step('set the password through the mailed link', async () => {
    const { link } = await waitForMail(api, (mail) => mail.to === MANAGER_EMAIL);
    const passwordPage = await context.newPage();
    await passwordPage.goto(link);
    await passwordPage.getByLabel('New password').fill(PASSWORD);
    await passwordPage.getByRole('button', { name: 'Save password' }).click();
    await expect(passwordPage.getByRole('heading', { name: 'Password saved' })).toBeVisible();
    await passwordPage.close();
  });

  await test.step('sign in, which starts the trial', async () => {
    await app.fillField('Password', PASSWORD);
    await app.pressButton('Sign in');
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
