import type { Page } from '@playwright/test';

import type { CountyList, CountyPage } from '@/store/api/generatedApi';

import { defineScenario, type ScenarioDriver } from '../screenshots/defineScenario';

const OSLO = 3;
const BUSKERUD = 33;
const AGDER = 42;

/** Gives the small dev counties realistic sizes, and Oslo a permanently available update. */
function replaceCountyList(page: Page): Promise<unknown> {
  return page.route('**/roads/counties*', async (route) => {
    const response = await route.fetch();
    const json: CountyList = await response.json();
    for (const county of json.counties) {
      county.downloadBytes = (4 + ((county.number * 7) % 19)) * 1e6;
      county.storageBytes = county.downloadBytes * 7;
      if (county.number === OSLO) county.changeToken = 'changed';
    }
    await route.fulfill({ response, json });
  });
}

/** Reports 46% after the first page, and never answers the second. */
function stallDownload(page: Page, countyNumber: number): Promise<unknown> {
  return page.route(`**/roads/county/${countyNumber}*`, async (route) => {
    if (route.request().url().includes('cursor')) return;
    const response = await route.fetch();
    const json: CountyPage = { ...(await response.json()), progress: 46, nextCursor: 'stalled' };
    await route.fulfill({ response, json });
  });
}

async function downloadAndDismissNotice(app: ScenarioDriver, county: string): Promise<void> {
  await app.pressButton(app.t('county.downloadLabel', { county }));
  await app.page.getByText(app.t('county.readyNotice', { county })).click();
}

defineScenario('offline-areas-offline', { beforeLaunch: replaceCountyList }, async (app) => {
  const { page, t } = app;
  await app.openTab('Offline');
  await app.capture('offline-areas-empty');

  await page.route(`**/roads/county/${AGDER}*`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await app.pressButton(t('county.downloadLabel', { county: 'Agder' }));
  await app.advanceSeconds(66);
  await downloadAndDismissNotice(app, 'Akershus');
  await downloadAndDismissNotice(app, 'Oslo');
  await app.openTab('Position');
  await app.openTab('Offline');
  await stallDownload(page, BUSKERUD);
  await app.pressButton(t('county.downloadLabel', { county: 'Buskerud' }));
  await page.getByText(t('county.startedNotice', { county: 'Buskerud' })).click();
  await page.getByText(t('county.downloading', { percent: 46 })).waitFor();
  await page.getByText(t('offlineAreas.onPhone')).scrollIntoViewIfNeeded();
  await app.capture('offline-areas');

  await app.pressButton(t('county.optionsLabel', { county: 'Akershus' }));
  await app.capture('offline-menu');
  await app.pressButton(t('common.delete'));
  await app.capture('offline-delete');
  await app.pressButton(t('common.cancel'));

  await app.control(({ files }) => (files.freeBytes = 140e6));
  await app.pressButton(t('county.downloadLabel', { county: 'Finnmark' }));
  await app.capture('offline-low-storage');
  await app.pressButton(t('county.download'));
  await page.getByText(t('county.startedNotice', { county: 'Finnmark' })).click();

  await app.setNetwork('offline');
  await page.getByText(t('offlineAreas.offlineTitle')).scrollIntoViewIfNeeded();
});

defineScenario(
  'offline-areas-unavailable',
  { beforeLaunch: (page) => page.route('**/roads/**', (route) => route.abort()) },
  (app) => app.openTab('Offline'),
);

defineScenario('offline-county-offer', { driveId: null }, async (app) => {
  await app.setNetwork('offline');
  await app.control(({ player }) => player.playDrive('motorway'));
  await app.advanceSeconds(3);
  await app.capture('offline-no-data');
  await app.setNetwork('online');
  await app.advanceSeconds(3);
});

defineScenario('offline-background-explanation', {}, async (app) => {
  await app.openTab('Settings');
  await app.page.getByRole('switch', { name: app.t('lookAhead.screenOffTitle') }).click();
});
