import { getDistanceMeters, getPlaneOffset } from './point';
import {
  getLengthMeters,
  getPointAtFraction,
  projectOntoPolyline,
  slicePolyline,
  toPoint,
  toVertex,
} from './polyline';
import { getGridPoint, GRID_ORIGIN } from '../../../test/fixtures/links';

const corner = [getGridPoint(0, 0), getGridPoint(300, 0), getGridPoint(300, 100)].map(toVertex);

function getRoundedOffset(vertex) {
  const { eastMeters, northMeters } = getPlaneOffset(GRID_ORIGIN, toPoint(vertex));
  return [Math.round(eastMeters), Math.round(northMeters)];
}

test('the length is the sum of the segments', () => {
  expect(getLengthMeters(corner)).toBeCloseTo(400, 1);
});

test('a projection reports the distance, fraction and bearing of the nearest segment', () => {
  expect(projectOntoPolyline(corner, getGridPoint(312, 60))).toMatchObject({
    segmentIndex: 1,
    distanceMeters: expect.closeTo(12, 1),
    fraction: expect.closeTo(0.9, 3),
    bearingDegrees: 0,
  });
});

test('a point beyond the end projects onto the last vertex', () => {
  expect(projectOntoPolyline(corner, getGridPoint(300, 130)).fraction).toBe(1);
});

test('a polyline of zero length projects to fraction 0', () => {
  expect(projectOntoPolyline([corner[0], corner[0]], getGridPoint(3, 4))).toMatchObject({
    distanceMeters: expect.closeTo(5, 2),
    fraction: 0,
  });
});

test('a fraction is measured by length, not by vertex count', () => {
  const { point } = getPointAtFraction(corner, 0.5);

  expect(getDistanceMeters(point, getGridPoint(200, 0))).toBeLessThan(0.01);
});

test('a slice with descending fractions runs backwards', () => {
  expect(slicePolyline(corner, 0.875, 0.25).map(getRoundedOffset)).toEqual([
    [300, 50],
    [300, 0],
    [100, 0],
  ]);
});
