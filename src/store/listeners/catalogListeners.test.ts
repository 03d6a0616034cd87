import { createFix } from '../../../test/fixtures/drives';
import { createLinkAt, OSLO } from '../../../test/fixtures/links';
import { killApp } from '../../../test/support/createTestServices';
import { fillDisk } from '../../../test/support/directRoadSync';
import { launchApp } from '../../../test/support/launchApp';
import { createPhoneWithAkershus } from '../../../test/support/roadDataApp';
import {
  selectCurrentCountyNumber,
  selectDataStatus,
  selectOfferedCounty,
} from '../selectors/roadDataSelectors';
import { selectCounties, selectIsDiskFull, selectMunicipalityName } from '../slices/roadDataSlice';
import { saveCatalog } from '../thunks/catalogThunks';

const LINKS = [createLinkAt('akershus', 0), createLinkAt('oslo', -20_000, { county: OSLO })];

async function launchWithNetwork(condition, offset = [0, 0]) {
  const services = await createPhoneWithAkershus(LINKS);
  services.network.setCondition(condition);
  const app = await launchApp({ services, signsIn: false });
  await app.playFixes([createFix(offset)]);
  await app.advanceClock(15_000);
  return app;
}

test.each([
  ['online', 'online'],
  ['offline', 'offlineCached'],
  ['hanging', 'offlineCached'],
  ['captivePortal', 'offlineCached'],
])(
  'in a ready county, the network condition %s gives the status %s',
  async (condition, expected) => {
    const app = await launchWithNetwork(condition);

    expect(selectDataStatus(app.store.getState())).toBe(expected);
  },
);

test('the status returns to online within 30 s of passing a captive portal', async () => {
  const app = await launchWithNetwork('captivePortal');

  app.services.network.setCondition('online');
  await app.advanceClock(30_000);

  expect(selectDataStatus(app.store.getState())).toBe('online');
});

test('a missing county list is fetched as soon as look-ahead reaches the server', async () => {
  const app = await launchApp({ serverLinks: LINKS, signsIn: false });
  const { http, network } = app.services;
  http.fetch = async (request) =>
    request.url.includes('/roads/') ? new Response('', { status: 502 }) : network.fetch(request);
  await app.signInAsWorker();
  expect(selectCounties(app.store.getState())).toEqual([]);

  http.fetch = network.fetch;
  await app.playFixes([createFix([0, 0])]);

  expect(selectCounties(app.store.getState())).toHaveLength(15);
});

test('municipality names are available after an offline launch', async () => {
  const app = await launchWithNetwork('offline');

  expect(selectMunicipalityName(app.store.getState(), 3205)).toBe('Lillestrøm');
});

test('a catalog that does not fit on the disk is reported as a full disk', async () => {
  const app = await launchApp();
  await fillDisk(app.services.database);
  const municipalities = Array.from({ length: 357 }, (_, number) => ({ number, name: 'Asker' }));

  await app.store.dispatch(saveCatalog({ municipalities }));

  expect(selectIsDiskFull(app.store.getState())).toBe(true);
});

test('the current county is known offline away from any road', async () => {
  const app = await launchWithNetwork('offline', [0, 400]);

  expect(selectCurrentCountyNumber(app.store.getState())).toBe(32);
});

test('a county without data is offered at the next online launch', async () => {
  const app = await launchWithNetwork('offline', [-20_000, 0]);

  const nextApp = await launchApp({ services: killApp(app.services), signsIn: false });

  expect(selectOfferedCounty(nextApp.store.getState()).county.name).toBe('Oslo');
});
