import { createNearbyLinks } from './nearbyLinks';
import { openRoadStore } from './roads/roadStore';
import { createMemoryDatabaseService } from '../../dev/fakes/memoryDatabase';
import { getGridPoint } from '../../test/fixtures/links';
import { createRoadLinks } from '../../test/support/matcherScenario';
import { storeCompleteLinks } from '../../test/support/storeCompleteLinks';

async function createStoredRoad() {
  const roadStore = openRoadStore(createMemoryDatabaseService());
  await storeCompleteLinks(roadStore, createRoadLinks('main', '0,0 5000,0'));
  return { roadStore, nearbyLinks: createNearbyLinks(roadStore) };
}

test('the index has the links within 250 m on both sides', async () => {
  const { nearbyLinks } = await createStoredRoad();

  const { links } = await nearbyLinks.getLinkIndex(getGridPoint(1000, 0));

  expect(links.map(({ id }) => id)).toEqual(expect.arrayContaining(['main-37', 'main-62']));
});

test('a point in the same cells gets the same index', async () => {
  const { nearbyLinks } = await createStoredRoad();
  const linkIndex = await nearbyLinks.getLinkIndex(getGridPoint(1000, 0));

  expect(await nearbyLinks.getLinkIndex(getGridPoint(1001, 0))).toBe(linkIndex);
});

test('links that the drive has left behind are not in the index', async () => {
  const { nearbyLinks } = await createStoredRoad();
  await nearbyLinks.getLinkIndex(getGridPoint(0, 0));

  const linkIndex = await nearbyLinks.getLinkIndex(getGridPoint(1500, 0));

  expect(linkIndex.getLink('main-0')).toBeUndefined();
});

test.each([
  [2, true],
  [30, false],
])('after %d km elsewhere, reusing the links in memory is %s', async (kilometerCount, isReused) => {
  const { nearbyLinks } = await createStoredRoad();
  const getFirstLink = async () => (await nearbyLinks.getLinkIndex(getGridPoint(0, 0))).links[0];
  const firstLink = await getFirstLink();

  for (let kilometer = 1; kilometer <= kilometerCount; kilometer++) {
    await nearbyLinks.getLinkIndex(getGridPoint(0, 1000 * kilometer));
  }

  expect((await getFirstLink()) === firstLink).toBe(isReused);
});

test('a sync replaces the cached links', async () => {
  const { roadStore, nearbyLinks } = await createStoredRoad();
  await nearbyLinks.getLinkIndex(getGridPoint(0, 0));

  await storeCompleteLinks(roadStore, createRoadLinks('rebuilt', '0,0 20,0'));

  const { links } = await nearbyLinks.getLinkIndex(getGridPoint(0, 0));
  expect(links.map(({ id }) => id)).toEqual(['rebuilt-0']);
});

test.each([NaN, 90])('a latitude of %d gets an empty index', async (lat) => {
  const { nearbyLinks } = await createStoredRoad();

  expect((await nearbyLinks.getLinkIndex({ lat, lon: 11 })).links).toEqual([]);
});
