import { offsetPoint } from '@/domain/geometry/point';
import { toVertex } from '@/domain/geometry/polyline';

import { createAppStorage } from './appStorage';
import { loadSurroundings } from './surroundings';
import { createLink, getGridPoint } from '../../test/fixtures/links';
import { createTestServices } from '../../test/support/createTestServices';
import { storeCompleteLinks } from '../../test/support/storeCompleteLinks';

const LINK = createLink('road', '0,0 100,0');
const POINT_IN_SWEDEN = { lat: 59.9, lon: 12.6 };

async function createStorageWith(link) {
  const storage = createAppStorage(createTestServices());
  await storeCompleteLinks(storage.roads, [link]);
  return storage;
}

test('ground that is not downloaded has missing road data', async () => {
  const storage = await createStorageWith(LINK);

  expect((await loadSurroundings(storage, getGridPoint(5000, 0))).roadData).toBe('missing');
});

test.each([
  [1990, 'missing'],
  [2010, 'outsideNorway'],
])('beyond the border polygon, a Norwegian road %d m away gives %s', async (meters, expected) => {
  const geometry = [0, 100].map((east) => toVertex(offsetPoint(POINT_IN_SWEDEN, east, meters)));
  const storage = await createStorageWith({ ...LINK, geometry });

  expect((await loadSurroundings(storage, POINT_IN_SWEDEN)).roadData).toBe(expected);
});
