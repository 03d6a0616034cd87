import { getRequestBatch, getTile, getTileKeysInBounds } from './tile';

test('a tile west of Greenwich has a negative column', () => {
  expect(getTile({ lat: 52.385, lon: -0.001 })).toEqual({ row: 5238, column: -1 });
});

test('a request holds at most 128 tiles', () => {
  const tileKeys = getTileKeysInBounds({ south: 60, west: 10, north: 60.2, east: 10.4 });

  expect(getRequestBatch(tileKeys)).toHaveLength(128);
});

test('a request omits tiles that are over 48 rows or columns from its first', () => {
  expect(getRequestBatch(['0:0', '49:0', '0:-49', '48:-48'])).toEqual(['0:0', '48:-48']);
});
