import { millisecondsInDay } from 'date-fns/constants';

import { createFix } from '../../../test/fixtures/drives';
import { AKERSHUS, createLinkAt, OSLO } from '../../../test/fixtures/links';
import { killApp } from '../../../test/support/createTestServices';
import { fillDisk } from '../../../test/support/directRoadSync';
import { launchApp } from '../../../test/support/launchApp';
import {
  createPhoneWithAkershus,
  getCountyState,
  getPhoneLinks,
  getRoadRequests,
  limitLinkRequests,
  requestCountySync,
} from '../../../test/support/roadDataApp';
import { selectCountyStatus, selectDataStatus } from '../selectors/roadDataSelectors';
import { countySyncCancelled } from '../slices/roadDataSlice';
import { signedOut } from '../slices/sessionSlice';

const LINKS = [createLinkAt('a', 0), createLinkAt('b', 100), createLinkAt('c', 200)];
const OSLO_LINK = createLinkAt('d', 300, { county: OSLO });

/** Starts a download of three pages, of which only the first arrives. */
async function launchWithInterruptedDownload() {
  const app = await launchApp({ serverLinks: LINKS });
  app.services.roadServer.options.pageSize = 1;
  const limit = limitLinkRequests(app.services, 1);
  await requestCountySync(app, AKERSHUS);
  return { app, limit };
}

test('a dropped page is retried after 5, 15 and 45 s', async () => {
  const { app, limit } = await launchWithInterruptedDownload();

  await app.advanceClock(80_000);

  expect(limit.dropTimesMs).toEqual([0, 5000, 20_000, 65_000]);
});

test.each([
  [64_999, 'downloading'],
  [65_000, 'error'],
])('%i ms after the connection dropped, the state is %s', async (durationMs, expectedState) => {
  const { app } = await launchWithInterruptedDownload();

  await app.advanceClock(durationMs);

  expect(getCountyState(app, AKERSHUS)).toBe(expectedState);
});

test('a page that arrives restores all three retries', async () => {
  const { app, limit } = await launchWithInterruptedDownload();
  await app.advanceClock(64_000);
  limit.remainingCount = 1;

  await app.advanceClock(60_000);

  expect(limit.dropTimesMs).toEqual([0, 5000, 20_000, 65_000, 70_000, 85_000]);
});

test('a download in the error state continues when the server is reachable again', async () => {
  const { app, limit } = await launchWithInterruptedDownload();
  await app.advanceClock(65_000);
  limit.remainingCount = 2;

  await app.advanceClock(30_000);

  expect(getCountyState(app, AKERSHUS)).toBe('ready');
});

test("a download continues after a long outage of the server's database", async () => {
  const { app } = await launchWithInterruptedDownload();
  const { http, network } = app.services;
  http.fetch = async () => Response.json({ code: 'database_unavailable' }, { status: 503 });
  await app.advanceClock(70_000);
  http.fetch = network.fetch;

  await app.advanceClock(30_000);

  expect(getCountyState(app, AKERSHUS)).toBe('ready');
});

test('a killed app continues its download without repeating a page', async () => {
  const { app } = await launchWithInterruptedDownload();

  const nextApp = await launchApp({ services: killApp(app.services), signsIn: false });

  expect(getCountyState(nextApp, AKERSHUS)).toBe('ready');
  expect(getRoadRequests(nextApp, 'county')).toHaveLength(3);
});

test('signing out stops the retries', async () => {
  const { app, limit } = await launchWithInterruptedDownload();

  app.store.dispatch(signedOut());
  await app.advanceClock(80_000);

  expect(limit.dropTimesMs).toEqual([0]);
});

test('a second county waits for the first', async () => {
  const { app } = await launchWithInterruptedDownload();

  await requestCountySync(app, OSLO);

  expect(selectCountyStatus(app.store.getState(), OSLO).activity).toEqual({ kind: 'queued' });
});

test('cancelling a first download deletes its links', async () => {
  const { app } = await launchWithInterruptedDownload();

  app.store.dispatch(countySyncCancelled(AKERSHUS));
  await app.advanceClock(0);

  expect(getCountyState(app, AKERSHUS)).toBe('none');
  expect(await getPhoneLinks(app)).toEqual([]);
});

test('a first download that is cancelled before its border tiles arrive is not ready', async () => {
  const app = await launchApp({ serverLinks: [...LINKS, OSLO_LINK] });
  limitLinkRequests(app.services, 1);
  await requestCountySync(app, AKERSHUS);

  app.store.dispatch(countySyncCancelled(AKERSHUS));
  await app.advanceClock(0);

  expect(getCountyState(app, AKERSHUS)).toBe('none');
});

test('an update fetches a replacement that belongs to the neighbouring county', async () => {
  const app = await launchApp({ services: await createPhoneWithAkershus([...LINKS, OSLO_LINK]) });
  app.services.roadServer.deleteLinks(['a']);
  app.services.roadServer.upsertLinks([createLinkAt('e', 0, { county: OSLO })]);

  await requestCountySync(app, AKERSHUS);

  expect((await getPhoneLinks(app)).map(({ id }) => id)).toEqual(['b', 'c', 'd', 'e']);
});

test('cancelling an update keeps the county', async () => {
  const app = await launchApp({ services: await createPhoneWithAkershus(LINKS) });
  app.services.network.setCondition('hanging');
  await requestCountySync(app, AKERSHUS);

  app.store.dispatch(countySyncCancelled(AKERSHUS));
  await app.advanceClock(0);

  expect(getCountyState(app, AKERSHUS)).toBe('ready');
  expect(await getPhoneLinks(app)).toEqual(LINKS);
});

test('a full disk fails at once, without retries', async () => {
  const serverLinks = Array.from({ length: 100 }, (_, index) => createLinkAt(`${index}`, index));
  const app = await launchApp({ serverLinks });
  await fillDisk(app.services.database);

  await requestCountySync(app, AKERSHUS);

  expect(selectCountyStatus(app.store.getState(), AKERSHUS).activity).toEqual({
    kind: 'failed',
    failure: 'diskFull',
  });
});

test.each([
  [7 * millisecondsInDay, 'stale', 3],
  [7 * millisecondsInDay + 1, 'ready', 2],
])(
  '%i ms after its sync, a county with a deletion is %s',
  async (ageMs, expectedState, linkCount) => {
    const services = await createPhoneWithAkershus(LINKS);
    services.roadServer.deleteLinks(['c']);
    services.accountServer.clockOffsetMs = ageMs;
    await services.clock.advance(ageMs);

    const app = await launchApp({ services });

    expect(getCountyState(app, AKERSHUS)).toBe(expectedState);
    expect(await getPhoneLinks(app)).toHaveLength(linkCount);
  },
);

test('a county that changed after it was listed is ready after its download', async () => {
  const app = await launchApp({ serverLinks: LINKS });
  app.services.roadServer.deleteLinks(['c']);

  await requestCountySync(app, AKERSHUS);

  expect(getCountyState(app, AKERSHUS)).toBe('ready');
});

test('one county works offline in a tile that it shares with its neighbour', async () => {
  const services = await createPhoneWithAkershus([...LINKS, OSLO_LINK]);
  services.network.setCondition('offline');
  const app = await launchApp({ services, signsIn: false });

  await app.playFixes([createFix([0, 0])]);

  expect(selectDataStatus(app.store.getState())).toBe('offlineCached');
});
