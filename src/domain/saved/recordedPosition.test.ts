import { createPositionSnapshot } from './recordedPosition';
import { createFix } from '../../../test/fixtures/drives';
import { createLink, getGridPoint } from '../../../test/fixtures/links';

const LINK = createLink('link-1', '0,0 100,0', {
  fromMeter: 1000,
  sequenceId: 77,
  startPos: 0.75,
  endPos: 0.25,
});
const FIX = createFix([25, 4], { speed: 20, heading: 90 });
const MATCH = {
  link: LINK,
  fraction: 0.25,
  point: getGridPoint(25, 0),
  distanceMeters: 4,
  mode: 'auto',
  confidence: 1,
  side: 'right',
  direction: 'ascending',
};

function createMatchedSnapshot(fields = {}, ageMs = 0) {
  const position = {
    status: 'matched',
    fix: FIX,
    measuredAtMs: 0,
    match: MATCH,
    alternative: null,
  };
  return createPositionSnapshot({ ...position, ...fields }, ageMs);
}

test.each(['waiting', 'outsideNorway'])('nothing is recorded in the state %s', (status) => {
  expect(createPositionSnapshot({ status }, 0)).toBeNull();
});

test('a match records the fix and not the point on the road', () => {
  expect(createMatchedSnapshot().position).toMatchObject({
    quality: 'measured',
    point: getGridPoint(25, 4),
    fix: FIX,
  });
});

test('a match records the reference, the side and the permanent address', () => {
  expect(createMatchedSnapshot().position.road).toMatchObject({
    referenceText: 'EV6 S78D1 m1025',
    side: 'right',
    isPinned: false,
    sequenceId: 77,
    sequencePosition: 0.625,
  });
});

test('a pinned road is recorded as pinned', () => {
  expect(
    createMatchedSnapshot({ match: { ...MATCH, mode: 'manual' } }).position.road.isPinned,
  ).toBe(true);
});

test.each([
  [30, 'measured'],
  [30.1, 'uncertain'],
  [null, 'uncertain'],
])('an accuracy of %s m is recorded as %s', (accuracy, quality) => {
  expect(createMatchedSnapshot({ fix: { ...FIX, accuracy } }).position.quality).toBe(quality);
});

test('an equally probable other road makes the record uncertain', () => {
  expect(createMatchedSnapshot({ alternative: MATCH }).position.quality).toBe('uncertain');
});

test.each([
  [20, 2000, 'measured'],
  [20, 2001, 'uncertain'],
  [20, 4999, 'uncertain'],
  [0, 29_999, 'measured'],
])('at %d m/s a fix that is %d ms old is recorded as %s', (speed, ageMs, quality) => {
  expect(createMatchedSnapshot({ fix: { ...FIX, speed } }, ageMs).position.quality).toBe(quality);
});

test.each([
  [20, 5000],
  [0, 30_000],
])('at %d m/s a fix that is %d ms old needs confirmation', (speed, ageMs) => {
  expect(createMatchedSnapshot({ fix: { ...FIX, speed } }, ageMs).status).toBe('unconfirmed');
});

test.each(['noRoad', 'noData'])('the state %s records coordinates only', (status) => {
  expect(createPositionSnapshot({ status, fix: FIX, measuredAtMs: 0 }, 0).position).toEqual({
    quality: 'measured',
    point: getGridPoint(25, 4),
    fix: FIX,
    road: null,
  });
});

test.each([
  { status: 'estimated', match: MATCH },
  { status: 'lost', lastFix: FIX, lastMatch: MATCH, ageSeconds: 9 },
])('the state $status suggests a manual record at the point of the reference', (position) => {
  const { lat, lon } = getGridPoint(25, 0);

  expect(createPositionSnapshot(position, 0).suggestion).toMatchObject({
    quality: 'manual',
    point: { lat: expect.closeTo(lat, 7), lon: expect.closeTo(lon, 7) },
    fix: null,
    road: { referenceText: 'EV6 S78D1 m1025', side: null },
  });
});

test.each([
  ['no road', null],
  ['a road without metres', { ...MATCH, link: { ...LINK, fromMeter: null, toMeter: null } }],
])('a signal that was lost on %s suggests nothing', (_description, lastMatch) => {
  const position = { status: 'lost', lastFix: FIX, lastMatch, ageSeconds: 9 };

  expect(createPositionSnapshot(position, 0)).toMatchObject({
    status: 'unconfirmed',
    suggestion: null,
  });
});

test('after a lost signal, the fallback is the last fix without its accuracy or road', () => {
  const position = { status: 'lost', lastFix: FIX, lastMatch: MATCH, ageSeconds: 9 };

  expect(createPositionSnapshot(position, 0).fallback).toEqual({
    quality: 'lastKnown',
    point: getGridPoint(25, 4),
    fix: { ...FIX, accuracy: null },
    road: null,
  });
});
