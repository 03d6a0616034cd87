import { createLinkIndex } from './linkIndex';
import { rematchLastFix } from './matcher';
import { createDrive, createStop, getFixTime } from '../../../test/fixtures/drives';
import {
  createRoadLinks,
  getFinalState,
  getMeter,
  getRoadName,
  getRoadSequence,
  joinDrives,
  matchFixes,
} from '../../../test/support/matcherScenario';

const MAIN = createRoadLinks('main', '0,0 400,0 2000,0');
const SIDE = createRoadLinks('side', '400,0 400,400', { roadNumber: 7 });
const PARALLEL = createRoadLinks('parallel', '0,15 2000,15', { roadNumber: 8 });
const FIXES = createDrive('0,0 60,0');
const SAHARA = { lat: 23, lon: 11 };

describe('an implausible fix', () => {
  test.each([
    ['is thousands of kilometres away', { ...FIXES[3], ...SAHARA }],
    ['was delivered before', FIXES[0]],
    ['has the time of the last fix', { ...FIXES[3], time: FIXES[2].time }],
    ['is older than the last fix', { ...FIXES[3], time: getFixTime(1.5) }],
    ['has a latitude of NaN', { ...FIXES[3], lat: NaN }],
    ['has an infinite longitude', { ...FIXES[3], lon: Infinity }],
    ['has no valid time', { ...FIXES[3], time: 'soon' }],
  ])('changes nothing if it %s', (_description, badFix) => {
    const states = matchFixes(MAIN, [...FIXES.slice(0, 3), badFix, FIXES[4]]);

    expect(states[3].fix).toBe(states[2].fix);
    expect(states.map(getMeter)).toEqual([0, 15, 30, 30, 60]);
  });

  test('is rejected at the exit of a long tunnel', () => {
    const [exitFix] = createDrive('1860,0 1900,0', { startSeconds: 124 });
    const distantFix = { ...exitFix, ...SAHARA, time: getFixTime(123) };

    const states = matchFixes(MAIN, [...FIXES, distantFix, exitFix]);

    expect(states.slice(-3).map(getMeter)).toEqual([60, 60, 1860]);
  });

  test('that came first is abandoned once two later fixes agree', () => {
    const states = matchFixes(MAIN, [{ ...FIXES[0], ...SAHARA }, ...FIXES.slice(1)]);

    expect(states.map(getMeter)).toEqual([null, null, 30, 45, 60]);
  });

  test('from the far future does not block the fixes after it', () => {
    const states = matchFixes(MAIN, [{ ...FIXES[0], time: getFixTime(86_400) }, ...FIXES.slice(1)]);

    expect(states.map(getMeter)).toEqual([0, 0, 30, 45, 60]);
  });
});

test('a batch of fixes that is delivered twice does not move the match back', () => {
  const states = matchFixes(MAIN, [...FIXES, ...FIXES]);

  expect(states.slice(5).map(getMeter)).toEqual([60, 60, 60, 60, 60]);
});

describe('a turn into a side road is followed', () => {
  const links = [...MAIN, ...SIDE, ...PARALLEL];
  const path = '5,0 400,0 400,300';

  test.each([
    { heading: null },
    { speed: null },
    { accuracy: null },
    { heading: null, speed: null, accuracy: null },
    { heading: NaN, speed: NaN, accuracy: NaN },
    { heading: -1, speed: -1, accuracy: -1 },
  ])('with %p', (fields) => {
    const states = matchFixes(links, createDrive(path, { speed: 10, error: [3, 4], fields }));

    expect(getRoadSequence(states)).toEqual(['main', 'side']);
  });

  test.each([0.2, 5])('with a fix every %d s', (intervalSeconds) => {
    const states = matchFixes(
      links,
      createDrive(path, { speed: 10, error: [3, 4], intervalSeconds }),
    );

    expect(getRoadSequence(states)).toEqual(['main', 'side']);
  });
});

test('speed and heading are derived where the receiver gives none', () => {
  const { fix } = getFinalState(
    MAIN,
    createDrive('0,0 60,0', { fields: { speed: null, heading: null } }),
  );

  expect(fix).toMatchObject({ speed: expect.closeTo(15), heading: expect.closeTo(90) });
});

test('a zero speed and heading are replaced when the positions keep moving', () => {
  const { fix } = getFinalState(
    MAIN,
    createDrive('0,0 45,0', { fields: { speed: 0, heading: 0 } }),
  );

  expect(fix).toMatchObject({ speed: expect.closeTo(15), heading: expect.closeTo(90) });
});

test('a zero speed is kept when the position jumps once', () => {
  const fixes = joinDrives(createStop([100, 0], 5), createStop([120, 0], 1));

  expect(getFinalState(MAIN, fixes).fix.speed).toBe(0);
});

test.each([0, 5, 30])(
  'the metre stays within 30 m at 15 m/s when the receiver reports %d m/s',
  (speed) => {
    const meters = matchFixes(MAIN, createDrive('0,0 900,0', { fields: { speed } })).map(getMeter);

    const errors = meters.map((meter, index) => Math.abs(meter - 15 * index));
    expect(Math.max(...errors)).toBeLessThanOrEqual(30);
  },
);

describe('when the stored links change', () => {
  const resurveyed = createRoadLinks('resurveyed', '2000,1 -7,1');

  test('a drive continues on the links that replace its road, not on a nearer road', () => {
    const before = getFinalState([...MAIN, ...PARALLEL], createDrive('0,0 300,0 450,9'));
    const fixes = createDrive('465,9 600,9', { startSeconds: 31 });

    const states = matchFixes([...resurveyed, ...PARALLEL], fixes, before);

    expect(getRoadSequence(states)).toEqual(['resurveyed']);
  });

  test('the last fix is matched to links that arrive after it', () => {
    const state = getFinalState([], createStop([100, 0], 1));

    expect(getMeter(rematchLastFix(state, createLinkIndex(MAIN)))).toBe(100);
  });

  test('the last fix gets the new metre of its link', () => {
    const state = getFinalState(MAIN, createStop([100, 0], 3));
    const remetred = createRoadLinks('main', '0,0 400,0', { fromMeter: 1000 });

    expect(getMeter(rematchLastFix(state, createLinkIndex(remetred)))).toBe(1100);
  });

  test('the last fix loses a road that was deleted', () => {
    const state = getFinalState(MAIN, createStop([100, 0], 3));

    expect(getRoadName(rematchLastFix(state, createLinkIndex(SIDE)))).toBeNull();
  });
});
