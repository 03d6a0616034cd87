import fc from 'fast-check';

import { getBoundsAround } from '@/domain/geometry/bounds';

import { createLink, getGridPoint } from '../fixtures/links';
import { createDirectRoadSync } from '../support/directRoadSync';

const COUNTY_NUMBER = 32;
const ROAD_METERS = 3600;
const TILE_KEYS = ['6000:552', '6000:553', '6000:554', '6000:555'];
const SAMPLE_METERS = Array.from({ length: 18 }, (_, index) => 100 + index * 200);

/** As in NVDB, links are numbered along the road, so a new split gives an id another extent. */
function splitRoad(idPrefix, splitMeters) {
  const nodeMeters = [0, ...splitMeters, ROAD_METERS].sort((a, b) => a - b);
  return nodeMeters.slice(1).map((endMeters, index) =>
    createLink(`${idPrefix}-${index}`, [
      [nodeMeters[index], 0],
      [endMeters, 0],
    ]),
  );
}

const STEPS = {
  replaceRoad({ server }, idPrefix, splitMeters) {
    server.deleteLinks(server.getLinks().map((link) => link.id));
    server.upsertLinks(splitRoad(idPrefix, splitMeters));
  },
  expireTokens: ({ server }) => server.expireTokens(),
  syncTile: (sync, tileKey) => sync.syncTiles([tileKey]),
  syncPage: (sync) => sync.syncPage(COUNTY_NUMBER),
  syncCounty: (sync) => sync.syncCounty(COUNTY_NUMBER),
  deleteCounty: ({ roadStore }) => roadStore.deleteCounty(COUNTY_NUMBER),
};

function createWeightedStep(weight, name, ...parameters) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), ...parameters) };
}

const splitMeters = fc.subarray([400, 800, 1200, 1600, 2000, 2400, 3000]);
const step = fc.oneof(
  createWeightedStep(4, 'replaceRoad', fc.constantFrom('a', 'b'), splitMeters),
  createWeightedStep(1, 'expireTokens'),
  createWeightedStep(5, 'syncTile', fc.constantFrom(...TILE_KEYS)),
  createWeightedStep(4, 'syncPage'),
  createWeightedStep(2, 'syncCounty'),
  createWeightedStep(1, 'deleteCounty'),
);

async function findCompleteSamplesWithoutRoad(sync) {
  const samples = [];
  for (const meters of SAMPLE_METERS) {
    const bounds = getBoundsAround(getGridPoint(meters, 0), 1);
    const links = await sync.roadStore.getLinksInBounds(bounds);
    if (links.length === 0 && (await sync.isCompleteAt(meters))) samples.push(meters);
  }
  return samples;
}

test('between any two syncs of a changing road, no complete position lacks that road', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async (steps) => {
      const sync = createDirectRoadSync(splitRoad('a', [1200]));
      sync.server.options.pageSize = 2;

      for (const [name, ...parameters] of steps) {
        await STEPS[name](sync, ...parameters);

        expect(await findCompleteSamplesWithoutRoad(sync)).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});
