import { expect } from '@playwright/test';

const PASSWORD = 'a long password';

/** The server sends mail from a job, after it has answered the request. */
export async function waitForMail(api, isExpectedMail) {
  const findMail = async () => (await (await api.get('/dev/mail')).json()).find(isExpectedMail);
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

/** Starts on the sign-in screen, and sets the password through the mailed link. */
export async function createAccountAndSignIn(app, api, email) {
  await app.pressButton('Create account');
  await app.fillField('E-mail', email);
  await app.pressButton('Send link');
  await app.pressButton('Back to sign-in');

  const { link } = await waitForMail(api, (mail) => mail.to === email);
  const passwordPage = await app.page.context().newPage();
  await passwordPage.goto(link);
  await passwordPage.getByLabel('New password').fill(PASSWORD);
  await passwordPage.getByRole('button', { name: 'Save password' }).click();
  await expect(passwordPage.getByRole('heading', { name: 'Password saved' })).toBeVisible();
  await passwordPage.close();

  await app.fillField('Password', PASSWORD);
  await app.pressButton('Sign in');
}
