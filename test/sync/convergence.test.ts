import fc from 'fast-check';

import { formatTileKey } from '@/domain/coverage/tile';
import { openRoadStore } from '@/storage/roads/roadStore';
import { ROAD_DATABASE_NAME } from '@/storage/roads/schema';
import { RoadRequestError } from '@/store/api/roadRequests';
import {
  countyDeletionRequested,
  countySyncCancelled,
  countySyncRequested,
} from '@/store/slices/roadDataSlice';
import { downloadTiles } from '@/store/thunks/lookAheadThunks';

import { getLinkTileKeys } from '../fixtures/coverage';
import { createLinkAt } from '../fixtures/links';
import { killApp } from '../support/createTestServices';
import { sortById } from '../support/directRoadSync';
import { launchApp } from '../support/launchApp';
import {
  getCountyState,
  getPhoneLinks,
  limitLinkRequests,
  requestCountySync,
} from '../support/roadDataApp';

const LINK_COUNT = 12;
const COUNTY_NUMBERS = [3, 32, 33];

/** Metres east of the origin. A link at 550 or 5,010 m crosses from one tile into the next. */
const POSITIONS = [0, 550, 1000, 5010, 10_000, 15_000];

const INITIAL_LINKS = Array.from({ length: LINK_COUNT }, (_, index) =>
  createLinkAt(`${index}`, POSITIONS[Math.floor(index / 2)], {
    county: COUNTY_NUMBERS[Math.floor(index / 4)],
  }),
);

const linkId = fc.nat(LINK_COUNT - 1).map(String);
const position = fc.constantFrom(...POSITIONS);
const countyNumber = fc.constantFrom(...COUNTY_NUMBERS);

/** Each step takes the app and its own arguments. A restart returns the new app. */
const STEPS = {
  editLink: (app, id, eastMeters, county, fromMeter) =>
    app.services.roadServer.upsertLinks([createLinkAt(id, eastMeters, { county, fromMeter })]),
  deleteLink: (app, id) => app.services.roadServer.deleteLinks([id]),
  expireTokens: (app) => app.services.roadServer.expireTokens(),
  dispatchAction: (app, action) => void app.store.dispatch(action),
  fetchTiles: (app, eastMeters) =>
    app.store
      .dispatch(downloadTiles(getLinkTileKeys(createLinkAt('', eastMeters))))
      .catch((error) => expect(error).toBeInstanceOf(RoadRequestError)),
  restartApp(app) {
    const services = killApp(app.services);
    limitLinkRequests(services, 1);
    return launchApp({ services, signsIn: false });
  },
};

function createWeightedStep(weight, name, ...parameters) {
  const arbitrary = fc.record({
    name: fc.constant(name),
    parameters: fc.tuple(...parameters),
    deliveredRequestCount: fc.nat(3),
  });
  return { weight, arbitrary };
}

const step = fc.oneof(
  createWeightedStep(6, 'editLink', linkId, position, countyNumber, fc.nat(9999)),
  createWeightedStep(3, 'deleteLink', linkId),
  createWeightedStep(1, 'expireTokens'),
  createWeightedStep(4, 'dispatchAction', countyNumber.map(countySyncRequested)),
  createWeightedStep(1, 'dispatchAction', countyNumber.map(countySyncCancelled)),
  createWeightedStep(1, 'dispatchAction', countyNumber.map(countyDeletionRequested)),
  createWeightedStep(2, 'fetchTiles', position),
  createWeightedStep(1, 'restartApp'),
);

async function runSteps(steps) {
  let app = await launchApp({ serverLinks: INITIAL_LINKS });
  app.services.roadServer.options.pageSize = 2;
  for (const { name, parameters, deliveredRequestCount } of steps) {
    limitLinkRequests(app.services, deliveredRequestCount);
    app = (await STEPS[name](app, ...parameters)) ?? app;
    await app.advanceClock(15_000);
  }
  return app;
}

/** Updates every county and tile that the phone holds, and returns which they are. */
async function syncEverything(app) {
  const roadStore = openRoadStore(app.services.database);
  limitLinkRequests(app.services, Infinity);
  await app.advanceClock(60_000);

  const countyNumbers = (await roadStore.getCountyPackages()).map((row) => row.countyNumber);
  for (const number of countyNumbers) await requestCountySync(app, number);

  const connection = await app.services.database.openConnection(ROAD_DATABASE_NAME);
  const tiles = await connection.query(
    'SELECT tile_row AS "row", tile_column AS "column" FROM tiles',
  );
  const tileKeys = tiles.map(formatTileKey);
  if (tileKeys.length > 0) await app.store.dispatch(downloadTiles(tileKeys));
  return { countyNumbers, tileKeys };
}

test('after random edits, moves and interruptions, a sync makes the phone equal to the mirror', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 50, size: 'max' }), async (steps) => {
      const app = await runSteps(steps);

      const { countyNumbers, tileKeys } = await syncEverything(app);

      const expectedLinks = app.services.roadServer
        .getLinks()
        .filter(
          (link) =>
            countyNumbers.includes(link.county) ||
            getLinkTileKeys(link).some((tileKey) => tileKeys.includes(tileKey)),
        );
      expect(await getPhoneLinks(app)).toEqual(sortById(expectedLinks));
      expect(countyNumbers.filter((number) => getCountyState(app, number) !== 'ready')).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});
