import { scrollToText } from './scrollToText';
import { DEV_EMAILS, DEV_PASSWORD } from '../logins';
import { defineScenario } from '../screenshots/defineScenario';

const SIGNED_OUT = { email: null, driveId: null };

defineScenario('sign-in-busy', SIGNED_OUT, async (app) => {
  const { page, t } = app;
  await app.capture('sign-in');
  await app.fillField(t('signIn.email'), 'unknown@example.com');
  await app.fillField(t('signIn.password'), 'incorrect');
  await app.pressButton(t('signIn.submit'));
  await page.getByText(t('apiError.invalid_credentials')).waitFor();
  await app.capture('sign-in-wrong-password');
  await app.setNetwork('offline');
  await app.pressButton(t('signIn.submit'));
  await app.capture('sign-in-offline');
  await app.setNetwork('hanging');
  await app.pressButton(t('signIn.submit'));
});

defineScenario('sign-in-session-ended', {}, async (app) => {
  await app.page.route('**/license', (route) => route.fulfill({ status: 401, json: {} }));
  await app.openTab('Settings');
  await app.pressButton(app.t('license.title'));
  await app.page.getByText(app.t('signIn.rejectedTitle')).waitFor();
});

defineScenario('create-account-sent', SIGNED_OUT, async (app) => {
  const { page, t } = app;
  await app.pressButton(t('signIn.createAccount'));
  await app.capture('create-account');
  await app.fillField(t('signIn.email'), 'apprentice@contractor.example.com');
  await app.pressButton(t('passwordLink.submit'));
  await page.getByText(t('passwordLink.sentTitle')).waitFor();
});

defineScenario('forgot-password-invalid', SIGNED_OUT, async (app) => {
  await app.pressButton(app.t('signIn.forgotPassword'));
  await app.fillField(app.t('signIn.email'), 'worker@example');
  await app.pressButton(app.t('passwordLink.submit'));
});

defineScenario('settings-sign-out', {}, async (app) => {
  const { page, t } = app;
  await app.openTab('Settings');
  await app.capture('settings');
  await app.pressButton(t('settings.coordinateFormat'));
  await app.capture('settings-coordinate-format');
  await page.getByRole('radio', { name: t('settings.utm33') }).click();
  await scrollToText(app, t('settings.roadDataSection'));
  await app.capture('settings-road-data');
  await app.pressButton(t('about.title'));
  await app.capture('settings-about');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('settings.signOut'));
});

defineScenario('delete-account-refused', { email: DEV_EMAILS.administrator }, async (app) => {
  const { page, t } = app;
  await app.pressButton(t('saved.saveShort'));
  await app.openTab('Settings');
  await app.pressButton(t('deleteAccount.title'));
  await page.getByRole('alert').last().click();
  await app.capture('delete-account');
  await app.fillField(t('deleteAccount.password'), DEV_PASSWORD);
  await app.pressButton(t('deleteAccount.submit'));
  await scrollToText(app, t('deleteAccount.failed'));
});

defineScenario('startup-failed', {
  ...SIGNED_OUT,
  beforeLaunch: (page) =>
    page.addInitScript(() => {
      Storage.prototype.getItem = (key) => {
        if (key.includes('session')) throw new Error(`${key} is unreadable in this scenario`);
        return null;
      };
    }),
});
