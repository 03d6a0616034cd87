import { getScore } from './score';

test.each([
  [0, 0.5],
  [25, 0.25],
  [49, 0.01],
  [50, 0],
  [51, 0],
])('a distance of %d m scores %d', (distanceMeters, expectedScore) => {
  expect(getScore({ distanceMeters, bearingDegrees: 0 }, null, 0)).toBeCloseTo(expectedScore, 6);
});

test.each([
  [0, 0.3],
  [29, 0.3],
  [31, 0.295],
  [60, 0.15],
  [90, 0],
  [180, 0.3],
  [331, 0.3],
])('a heading of %d° on a northbound link scores %d', (headingDegrees, expectedScore) => {
  const score = getScore({ distanceMeters: 50, bearingDegrees: 0 }, headingDegrees, 0);

  expect(score).toBeCloseTo(expectedScore, 6);
});

test.each([
  [1, 0.2],
  [0.5, 0.1],
])('a continuity of %d scores %d', (continuity, expectedScore) => {
  const score = getScore({ distanceMeters: 50, bearingDegrees: 0 }, null, continuity);

  expect(score).toBeCloseTo(expectedScore, 6);
});
