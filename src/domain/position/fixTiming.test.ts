import { getFixTiming } from './fixTiming';
import { createFix, getFixTime } from '../../../test/fixtures/drives';

/** The age at delivery of the last of `deliveries`, each given as [fix time, phone time] in seconds. */
function getLastAgeSeconds(deliveries) {
  let timing = null;
  let receivedAtMs = 0;
  for (const [fixSeconds, phoneSeconds] of deliveries) {
    receivedAtMs = Date.parse(getFixTime(phoneSeconds));
    timing = getFixTiming(
      timing,
      createFix([0, 0], { time: getFixTime(fixSeconds) }),
      receivedAtMs,
    );
  }
  return (receivedAtMs - timing.measuredAtMs) / 1000;
}

test('a single old fix has its full age', () => {
  expect(getLastAgeSeconds([[0, 90]])).toBe(90);
});

test('fixes are current on a phone whose clock is ahead', () => {
  expect(
    getLastAgeSeconds([
      [0, 90],
      [1, 91],
    ]),
  ).toBe(0);
});

test('fixes are current on a phone whose clock is behind', () => {
  expect(getLastAgeSeconds([[90, 0]])).toBe(0);
});

test('fixes that arrive late in one batch keep their age', () => {
  expect(
    getLastAgeSeconds([
      [0, 0],
      [1, 10],
      [2, 10],
    ]),
  ).toBe(8);
});
