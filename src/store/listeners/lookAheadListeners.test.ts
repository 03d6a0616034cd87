import { secondsInDay } from 'date-fns/constants';

import { createDrive, createFix, getFixTime } from '../../../test/fixtures/drives';
import { createLink, createLinkAt } from '../../../test/fixtures/links';
import { fillDisk } from '../../../test/support/directRoadSync';
import { launchApp } from '../../../test/support/launchApp';
import {
  createPhoneWithAkershus,
  getPhoneLinks,
  getRoadRequests,
  limitLinkRequests,
} from '../../../test/support/roadDataApp';
import { selectDataStatus } from '../selectors/roadDataSelectors';
import { selectPositionStatus, selectReading } from '../slices/positionSlice';
import { downloadTiles } from '../thunks/lookAheadThunks';

const ROAD = createLink('road', '0,0 20000,0');
const DRIVE = createDrive('0,0 1000,0', { speed: 25 });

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

test('while driving, a dropped request is repeated every 10 s, also without further fixes', async () => {
  const app = await launchApp({ serverLinks: [ROAD] });
  const limit = limitLinkRequests(app.services, 0);

  await app.playFixes([DRIVE[0]]);
  await app.advanceClock(25_000);

  expect(limit.dropTimesMs).toEqual([0, 10_000, 20_000]);
});

describe('at rest without data', () => {
  test('a dropped request is repeated four times within 2 s, and then every 10 s', async () => {
    const app = await launchApp({ serverLinks: [ROAD] });
    const limit = limitLinkRequests(app.services, 0);

    await app.playFixes([createFix([0, 0])]);
    await app.advanceClock(25_000);

    expect(limit.dropTimesMs).toEqual([0, 400, 800, 1200, 1600, 10_000, 20_000]);
  });

  test.each([0, null])(
    'a fix with speed %s is matched within 3 s of a dropped request',
    async (speed) => {
      const app = await launchApp({ serverLinks: [ROAD] });
      const limit = limitLinkRequests(app.services, 0);
      await app.playFixes([createFix([0, 0], { speed })]);
      limit.remainingCount = Infinity;

      await app.advanceClock(3000);

      expect(selectPositionStatus(app.store.getState())).toBe('matched');
    },
  );

  test('the corner of four tiles that each fill a response is matched within 3 s', async () => {
    const diagonal = createLink('diagonal', '0,0 1000,1000');
    const app = await launchApp({ serverLinks: [diagonal] });
    app.services.roadServer.options.corridorLinkLimit = 1;

    await app.playFixes([createFix([550, 550])]);
    await app.advanceClock(3000);

    expect(selectPositionStatus(app.store.getState())).toBe('matched');
  });

  test.each([0, null])('a fix with speed %s is matched within 3 s of a jump', async (speed) => {
    const app = await launchAtRest([createLinkAt('near', 0), createLinkAt('far', 15_000)]);

    await app.playFixes(
      [1, 2, 3].map((seconds) => createFix([15_000, 0], { speed, time: getFixTime(seconds) })),
    );

    expect(selectReading(app.store.getState()).match.link.id).toBe('far');
  });
});

test('a tile of a ready county that look-ahead invalidates is fetched by the next request', async () => {
  const app = await launchApp({ cachedLinks: [ROAD] });
  const replacement = { ...ROAD, id: 'replacement' };
  const distantLink = createLinkAt('distant', 15_000);
  app.services.roadServer.deleteLinks(['road']);
  app.services.roadServer.upsertLinks([replacement, distantLink]);
  await app.store.dispatch(downloadTiles(['6000:552']));

  await app.playFixes([createFix([0, 0])]);

  expect(await getPhoneLinks(app)).toEqual([distantLink, replacement]);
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

  await playFixAt(app, secondsInDay + 1);

  expect(getRoadRequests(app, 'corridor').map(({ since }) => since)).toEqual([undefined, '1.2']);
  expect(await getPhoneLinks(app)).toEqual([ROAD]);
});

test('an expired tile is still used offline', async () => {
  const app = await launchAtRest();
  app.services.network.setCondition('offline');

  await playFixAt(app, 3 * secondsInDay);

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
