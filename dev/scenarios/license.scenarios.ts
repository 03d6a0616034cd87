import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import type { LicenseStatus, OrganizationSeats } from '@/store/api/generatedApi';

import { DEV_EMAILS } from '../logins';
import { scrollToText } from './scrollToText';
import { defineScenario, type ScenarioDriver } from '../screenshots/defineScenario';

/** A starting state in which the server's answers report `daysLeft` and `fields`. */
function overrideLicense(
  daysLeft: number,
  fields: Partial<LicenseStatus> = {},
): { beforeLaunch(page: Page): Promise<unknown> } {
  return {
    beforeLaunch: (page) =>
      page.route(/\/(auth\/login|license)$/, async (route) => {
        const response = await route.fetch();
        const status: LicenseStatus = await response.json();
        status.user.licenseExpiry = new Date(
          Date.parse(status.serverTime) + daysLeft * millisecondsInDay,
        ).toISOString();
        await route.fulfill({ response, json: { ...status, ...fields } });
      }),
  };
}

function createFullOrganization(seats: number): OrganizationSeats {
  const members = Array.from({ length: seats }, (_, index) => ({
    id: `member-${index}`,
    email: `winter.maintenance.crew${index + 1}@contractor.example.com`,
    isAdmin: index === 0,
    isPending: index === 2,
  }));
  return { id: 'full', name: '', seats, licenseExpiry: '', members, domains: [] };
}

async function openLicense(app: ScenarioDriver): Promise<void> {
  await app.openTab('Settings');
  await app.pressButton(app.t('license.title'));
}

defineScenario('license-quote-sent', overrideLicense(23), async (app) => {
  const { page, t } = app;
  await openLicense(app);
  await app.fillField(t('quote.company'), 'Example Paving AS');
  await app.fillField(t('quote.seats'), '25');
  await page.getByText(t('quote.newSection')).click();
  await app.capture('license-trial');
  await app.setNetwork('offline');
  await app.pressButton(t('quote.submit'));
  await app.capture('license-quote-failed');
  await app.setNetwork('online');
  await app.pressButton(t('quote.submit'));
  await page.getByText(t('quote.sentTitle')).waitFor();
});

defineScenario(
  'license-ending-without-seat',
  overrideLicense(7, { isDomainSeatUnavailable: true }),
  async (app) => {
    await app.capture('license-notice');
    await app.pressButton(app.t('license.trialNotice', { count: 7 }));
  },
);

defineScenario('license-quote-invalid', { email: DEV_EMAILS.expired }, async (app) => {
  await app.capture('license-expired');
  await app.pressButton(app.t('quote.submit'));
});

defineScenario('license-check-overdue', { email: DEV_EMAILS.member }, async (app) => {
  await openLicense(app);
  await app.capture('license-member');
  await app.pressButton(app.t('common.back'));
  await app.openTab('Position');
  await app.setNetwork('hanging');
  await app.control(({ clock, system }, durationMs) => {
    system.setForeground(false);
    clock.setTime(clock.getTimeMs() + durationMs);
    system.setForeground(true);
  }, 8 * millisecondsInDay);
  await app.capture('license-checking');
  await app.advanceSeconds(15);
});

defineScenario('license-member-removal', { email: DEV_EMAILS.administrator }, async (app) => {
  const { page, t } = app;
  await openLicense(app);
  await page.getByText(t('domains.section')).waitFor();
  await app.capture('license-administrator');
  await scrollToText(app, t('seats.emailHint'));
  await app.capture('license-members');
  await app.pressButton(t('seats.openMenu', { email: DEV_EMAILS.member }));
  await app.capture('license-member-menu');
  await app.pressButton(t('seats.removeMember'));
});

defineScenario('license-add-domain', { email: DEV_EMAILS.administrator }, async (app) => {
  const { page, t } = app;
  await page.route('**/org/seats', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 409, json: { code: 'seat_limit_reached' } })
      : route.fulfill({ json: createFullOrganization(25) }),
  );
  await app.setNetwork('hanging');
  await openLicense(app);
  await app.capture('license-members-loading');
  await app.advanceSeconds(15);
  await app.capture('license-members-offline');
  await app.setNetwork('online');
  await app.pressButton(t('common.retry'));
  await app.fillField(t('seats.email'), 'apprentice@contractor.example.com');
  await app.pressButton(t('seats.add'));
  await scrollToText(app, t('seats.section'));
  await app.capture('license-seat-limit');
  await scrollToText(app, t('seats.showMore', { count: 17 }));
});
