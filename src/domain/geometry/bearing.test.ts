import { getBearingDegrees, getCompassDirection, getTurnDegrees } from './bearing';
import { getGridPoint } from '../../../test/fixtures/links';

test('a bearing runs clockwise from north', () => {
  expect(getBearingDegrees(getGridPoint(0, 0), getGridPoint(-10, -10))).toBeCloseTo(225);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
])('the turn from %d° to %d° is %d°', (fromDegrees, toDegrees, expected) => {
  expect(getTurnDegrees(fromDegrees, toDegrees)).toBe(expected);
});

test.each([
  [44, 'north'],
  [46, 'east'],
  [314, 'west'],
  [316, 'north'],
])('%d° is %s', (bearingDegrees, expected) => {
  expect(getCompassDirection(bearingDegrees)).toBe(expected);
});
