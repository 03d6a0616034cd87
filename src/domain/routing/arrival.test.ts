import { classifyArrival, hasReachedTarget } from './arrival';
import { createFix, getFixTime } from '../../../test/fixtures/drives';
import { createLink, getGridPoint } from '../../../test/fixtures/links';
import { COUNTY_ROAD } from '../../../test/fixtures/routing';
import type { RoadLink } from '../road/roadLink';

const TARGET = getGridPoint(0, 0);

test.each([
  [24.9, true],
  [25.1, false],
])('a fix %d m away has reached the target: %s', (meters, expected) => {
  expect(hasReachedTarget(TARGET, createFix([meters, 0]), null)).toBe(expected);
});

test.each([
  [15, true],
  [16, false],
])('passing between two fixes %i s apart counts: %s', (seconds, expected) => {
  const fix = createFix([60, 10], { time: getFixTime(seconds) });

  expect(hasReachedTarget(TARGET, fix, createFix([-60, 10]))).toBe(expected);
});

test.each<[Partial<RoadLink>, string]>([
  [{ section: 79 }, 'atTarget'],
  [{ structureType: 'bridge' }, 'atTarget'],
  [{ travelDirection: 'backward' }, 'otherCarriageway'],
  [COUNTY_ROAD, 'otherRoad'],
  [{ ...COUNTY_ROAD, structureType: 'bridge' }, 'offBridge'],
  [{ ...COUNTY_ROAD, structureType: 'tunnel' }, 'offTunnel'],
])("a target link that differs from the user's by %j gives %s", (fields, expected) => {
  const userLink = createLink('user', '0,0 100,0', { travelDirection: 'forward' });

  expect(classifyArrival(userLink, { ...userLink, ...fields })).toBe(expected);
});
