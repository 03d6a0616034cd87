import { createDrive, createFix, getFixTime } from '../../../test/fixtures/drives';
import { createLink } from '../../../test/fixtures/links';
import { createLinkAt, fillDisk } from '../../../test/support/directRoadSync';
import { launchApp } from '../../../test/support/launchApp';
import {
  createPhoneWithAkershus,
  getPhoneLinks,
  getRoadRequests,
  limitLinkRequests,
} from '../../../test/support/roadDataApp';
import { selectDataStatus } from '../roadDataSelectors';

const DAY_SECONDS = 86_400;
const ROAD = createLink('road', [
  [0, 0],
  [20_000, 0],
]);
const DRIVE = createDrive(
  [
    [0, 0],
    [1000, 0],
  ],
  { speed: 25 },
);

async function launchAtRest(serverLinks = [ROAD]) {
  const app = await launchApp({ serverLinks });
  await app.playFixes([createFix([0, 0])]);
  return app;
}

async function playFixAt(app, seconds) {
  app.services.clock.setTime(Date.parse(getFixTime(seconds)));
  await app.playFixes([createFix([0, 0], { time: getFixTime(seconds) })]);
}

test('the roads around the position are fetched when standing still', async () => {
  const app = await launchAtRest();

  expect(await getPhoneLinks(app)).toEqual([ROAD]);
});

test.each([
  [9, 1],
  [10, 2],
])(
  'after %i s of driving towards missing tiles, there are %i requests',
  async (seconds, expectedCount) => {
    const app = await launchApp({ serverLinks: [ROAD] });
    app.services.roadServer.options.corridorLinkLimit = 1;

    await app.playFixes(DRIVE.slice(0, seconds + 1));

    expect(getRoadRequests(app, 'corridor')).toHaveLength(expectedCount);
  },
);

test('a dropped request is repeated every 10 s, also without further fixes', async () => {
  const app = await launchApp({ serverLinks: [ROAD] });
  const limit = limitLinkRequests(app.services, 0);

  await app.playFixes([createFix([0, 0])]);
  await app.advanceClock(25_000);

  expect(limit.dropTimesMs).toEqual([0, 10_000, 20_000]);
});

test('no tile is requested twice during a drive', async () => {
  const app = await launchApp({ serverLinks: [ROAD] });

  await app.playFixes(DRIVE);

  const tileKeys = getRoadRequests(app, 'corridor').flatMap(({ tiles }) => tiles.split(','));
  expect(tileKeys).toContain('6000:558');
  expect(tileKeys).toEqual([...new Set(tileKeys)]);
});

test('nothing is requested inside a ready county', async () => {
  const app = await launchApp({ services: await createPhoneWithAkershus([ROAD]) });

  await app.playFixes(DRIVE);

  expect(getRoadRequests(app, 'corridor')).toEqual([]);
});

test('an expired tile is refreshed by its changes only', async () => {
  const app = await launchAtRest([ROAD, createLinkAt('closed', 100)]);
  app.services.roadServer.deleteLinks(['closed']);

  await playFixAt(app, DAY_SECONDS + 1);

  expect(getRoadRequests(app, 'corridor').map(({ since }) => since)).toEqual([undefined, '1.2']);
  expect(await getPhoneLinks(app)).toEqual([ROAD]);
});

test('an expired tile is still used offline', async () => {
  const app = await launchAtRest();
  app.services.network.setCondition('offline');

  await playFixAt(app, 3 * DAY_SECONDS);

  expect(selectDataStatus(app.store.getState())).toBe('offlineCached');
});

test('a county that the server has not imported is No data and is not requested every 10 s', async () => {
  const app = await launchApp({ serverLinks: [ROAD] });
  app.services.roadServer.options.unimportedCounties = [32];

  await app.playFixes([createFix([0, 0])]);
  await app.advanceClock(60_000);

  expect(selectDataStatus(app.store.getState())).toBe('noData');
  expect(getRoadRequests(app, 'corridor')).toHaveLength(1);
});

test('tiles that do not fit on the disk give No data instead of endless loading', async () => {
  const serverLinks = Array.from({ length: 100 }, (_, index) => createLinkAt(`${index}`, index));
  const app = await launchApp({ serverLinks });
  await fillDisk(app.services.database);

  await app.playFixes([createFix([0, 0])]);

  expect(selectDataStatus(app.store.getState())).toBe('noData');
});
