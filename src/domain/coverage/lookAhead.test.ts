import { millisecondsInDay } from 'date-fns/constants';

import { getLookAheadTileKeys, getTilesToRequest } from './lookAhead';
import { createFix } from '../../../test/fixtures/drives';
import { getGridPoint } from '../../../test/fixtures/links';

// The grid origin is the centre of tile 6000:552, and a tile is 1,115 m square there.
const STANDING = createFix([0, 0], { speed: 0, heading: null });
const EASTBOUND = createFix([0, 0], { speed: 25, heading: 90 });

test('standing still needs only the surrounding tiles', () => {
  expect(getLookAheadTileKeys(STANDING, [], 5000)).toHaveLength(9);
});

test.each([
  [2000, '6000:554'],
  [5000, '6000:557'],
  [20_000, '6000:570'],
])('a look-ahead of %i m ends in tile %s', (lookAheadMeters, expectedTileKey) => {
  expect(getLookAheadTileKeys(EASTBOUND, [], lookAheadMeters).at(-1)).toBe(expectedTileKey);
});

test('tiles are ordered nearest first', () => {
  const fix = createFix([400, 200], { speed: 25, heading: 90 });

  expect(getLookAheadTileKeys(fix, [], 5000).slice(0, 3)).toEqual([
    '6000:552',
    '6000:553',
    '6001:552',
  ]);
});

test('a road that bends away from the heading is included', () => {
  expect(getLookAheadTileKeys(EASTBOUND, [getGridPoint(0, 3300)], 5000)).toContain('6003:552');
});

test.each([
  ['is exactly 24 h old is not requested', millisecondsInDay, []],
  ['is over 24 h old is requested', millisecondsInDay + 1, ['1:1']],
  ['was fetched while the clock was days ahead is requested', -2 * millisecondsInDay, ['1:1']],
])('a tile that %s', (_, now, expectedTileKeys) => {
  expect(getTilesToRequest([{ tileKey: '1:1', fetchedAtMs: 0 }], now)).toEqual(expectedTileKeys);
});

test('missing tiles are requested before expired ones', () => {
  const tiles = [
    { tileKey: '1:1', fetchedAtMs: 0 },
    { tileKey: '1:2', fetchedAtMs: null },
  ];

  expect(getTilesToRequest(tiles, 2 * millisecondsInDay)).toEqual(['1:2']);
});
