import { getPlaneOffset } from '@/domain/geometry/point';

import { getRoadPointsAhead } from './roadAhead';
import { createLink, GRID_ORIGIN } from '../../../test/fixtures/links';
import { createDirectRoadSync } from '../../../test/support/directRoadSync';

const FIRST = createLink('first', '0,0 500,0');
const BEND = createLink('bend', '500,0 500,1000');
const SIDE_ROAD = createLink('side', '500,0 2000,0', { roadCategory: 'F' });

async function getLastOffset(start, distanceMeters) {
  const sync = createDirectRoadSync([FIRST, BEND, SIDE_ROAD]);
  await sync.syncCounty(32);
  const points = await getRoadPointsAhead(sync.roadStore, start, distanceMeters);
  const { eastMeters, northMeters } = getPlaneOffset(GRID_ORIGIN, points.at(-1));
  return [eastMeters, northMeters].map((meters) => Math.round(meters) + 0);
}

test('the points follow the road round a bend instead of the side road straight ahead', async () => {
  const start = { link: FIRST, fraction: 0, direction: 'ascending' };

  expect(await getLastOffset(start, 1000)).toEqual([500, 500]);
});

test('the points continue in the direction of travel where the road ends', async () => {
  const start = { link: BEND, fraction: 0.5, direction: 'descending' };

  expect(await getLastOffset(start, 3000)).toEqual([-2000, 0]);
});
