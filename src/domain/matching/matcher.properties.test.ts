import fc from 'fast-check';

import { createLinkIndex } from './linkIndex';
import { matchFix } from './matcher';
import { createDrive, createFix, getFixTime } from '../../../test/fixtures/drives';
import { createLink } from '../../../test/fixtures/links';
import { createRoadLinks, getMeter, matchFixes } from '../../../test/support/matcherScenario';

/** Few distinct points, so that networks have junctions, loops and links of zero length. */
const coordinate = fc.constantFrom(-60, -15, 0, 1, 20, 60);

const network = fc
  .array(
    fc.record({
      offsets: fc.array(fc.tuple(coordinate, coordinate), { minLength: 2, maxLength: 4 }),
      roadNumber: fc.integer({ min: 1, max: 3 }),
      fromMeter: fc.nat(5000),
      travelDirection: fc.constantFrom('both', 'forward', 'backward'),
      roadType: fc.constantFrom('road', 'ramp', 'footCycle'),
      structureType: fc.constantFrom(null, 'tunnel'),
    }),
    { minLength: 1, maxLength: 40, size: 'max' },
  )
  .map((rows) =>
    rows.map(({ offsets, ...fields }, index) => createLink(`${index}`, offsets, fields)),
  );

function createReading(max) {
  return fc.oneof({ arbitrary: fc.nat(max), weight: 5 }, fc.constant(null), fc.double());
}

const drive = fc
  .array(
    fc.record({
      step: fc.tuple(fc.integer({ min: -20, max: 20 }), fc.integer({ min: -20, max: 20 })),
      elapsedSeconds: fc.constantFrom(1, 1, 1, 0.001, 0.2, 5, 29, 4000, 0, -3, -500),
      accuracy: createReading(60),
      speed: createReading(30),
      heading: createReading(360),
    }),
    { minLength: 1, maxLength: 25, size: 'max' },
  )
  .map((rows) => {
    let [east, north, seconds] = [0, 0, 0];
    return rows.map(({ step, elapsedSeconds, ...fields }) => {
      [east, north, seconds] = [east + step[0], north + step[1], seconds + elapsedSeconds];
      return createFix([east, north], { ...fields, time: getFixTime(seconds) });
    });
  });

function checkEveryState(checkState) {
  const property = fc.property(network, drive, (links, fixes) =>
    matchFixes(links, fixes).forEach(checkState),
  );
  fc.assert(property, { seed: 1, numRuns: 30 });
}

test('the metre is within the range of the matched link', () => {
  checkEveryState((state) => {
    if (state.match === null) return;
    expect(getMeter(state)).toBeGreaterThanOrEqual(state.match.link.fromMeter);
    expect(getMeter(state)).toBeLessThanOrEqual(state.match.link.toMeter);
  });
});

test('the confidence is between 0 and 1', () => {
  checkEveryState(({ match }) => {
    expect(match?.confidence ?? 0).toBeGreaterThanOrEqual(0);
    expect(match?.confidence ?? 0).toBeLessThanOrEqual(1);
  });
});

test('the matched link is within 50 m of the fix', () => {
  checkEveryState(({ match }) => expect(match?.distanceMeters ?? 0).toBeLessThanOrEqual(50));
});

test('the filter holds at most 24 hypotheses, all finite', () => {
  checkEveryState(({ filter: { hypotheses } }) => {
    const numbers = hypotheses.flatMap(({ estimate }) => Object.values(estimate).flat());
    expect(hypotheses.length).toBeLessThanOrEqual(24);
    expect(numbers.every(Number.isFinite)).toBe(true);
  });
});

test('the state does not grow during a long drive', () => {
  const states = matchFixes(createRoadLinks('main', '0,0 9000,0'), createDrive('0,0 9000,0'));

  expect(JSON.stringify(states[590]).length).toBeLessThan(1.5 * JSON.stringify(states[50]).length);
});

test('matching a fix leaves the previous state unchanged', () => {
  const links = createRoadLinks('main', '0,0 200,0');
  const fixes = createDrive('0,0 60,0');
  const state = matchFixes(links, fixes)[3];
  const snapshot = JSON.stringify(state);

  matchFix(state, fixes[4], createLinkIndex(links));

  expect(JSON.stringify(state)).toBe(snapshot);
});
