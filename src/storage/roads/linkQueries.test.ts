import fc from 'fast-check';

import { getBoundsAround } from '@/domain/geometry/bounds';
import { getPolylineBounds } from '@/domain/geometry/polyline';

import { openRoadStore } from './roadStore';
import { createMemoryDatabaseService } from '../../../dev/fakes/memoryDatabase';
import { createLink, getGridPoint, GRID_ORIGIN } from '../../../test/fixtures/links';
import { storeCompleteLinks } from '../../../test/support/storeCompleteLinks';

const EASTWARD = [
  [0, 0],
  [100, 0],
];

async function openStoreWith(links) {
  const roadStore = openRoadStore(createMemoryDatabaseService());
  await storeCompleteLinks(roadStore, links);
  return roadStore;
}

function getIds(links) {
  return links.map((link) => link.id).sort();
}

test('a link is read back with every field', async () => {
  const link = createLink('ramp', EASTWARD, {
    referencePart: { kind: 'KD', number: 3, anchorMeter: 7191.4 },
    structureType: 'bridge',
    streetName: 'Kárášjohka "Øvre" \\ vei\'s',
  });
  const roadStore = await openStoreWith([link]);

  expect(await roadStore.getLinksInBounds(getBoundsAround(GRID_ORIGIN, 50))).toEqual([link]);
});

test.each([
  [49, ['road']],
  [56, []],
])('a search of 50 m from a point %i m from a link finds %j', async (northMeters, expectedIds) => {
  const roadStore = await openStoreWith([createLink('road', EASTWARD)]);

  const links = await roadStore.getLinksInBounds(getBoundsAround(getGridPoint(0, northMeters), 50));

  expect(getIds(links)).toEqual(expectedIds);
});

test('a link of any size, anywhere on Earth, is found once from each corner of its bounds', async () => {
  const roadStore = await openStoreWith([]);
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const extent = fc.integer({ min: -50, max: 5 }).map((exponent) => 10 ** (exponent / 10));

  await fc.assert(
    fc.asyncProperty(degrees(80), degrees(170), extent, extent, async (lat, lon, height, width) => {
      const geometry = [
        [lat, lon],
        [lat + height, lon + width],
      ];
      await storeCompleteLinks(roadStore, [createLink('road', EASTWARD, { geometry })]);
      const { south, west, north, east } = getPolylineBounds(geometry);

      for (const corner of [
        { lat: south, lon: west },
        { lat: north, lon: east },
      ]) {
        const links = await roadStore.getLinksInBounds(getBoundsAround(corner, 0));
        expect(getIds(links)).toEqual(['road']);
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a subsection excludes other categories, sections and subsections', async () => {
  const roadStore = await openStoreWith([
    createLink('expected', EASTWARD),
    createLink('category', EASTWARD, { roadCategory: 'F' }),
    createLink('section', EASTWARD, { section: 79 }),
    createLink('subsection', EASTWARD, { subsection: 2 }),
  ]);

  const links = await roadStore.getSubsectionLinks({
    roadCategory: 'E',
    roadNumber: 6,
    section: 78,
    subsection: 1,
  });

  expect(getIds(links)).toEqual(['expected']);
});

test('a look-up by ids omits an id that is not stored', async () => {
  const roadStore = await openStoreWith([createLink('a', EASTWARD), createLink('b', EASTWARD)]);

  expect(getIds(await roadStore.getLinksByIds(['b', 'unknown']))).toEqual(['b']);
});
