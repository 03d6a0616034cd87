import { fromMercator, resolveCamera, toMercator } from './mercator';

const SIZE = { width: 512, height: 512 };

/** The map tile 10/542/297, which is 256 points square at zoom 10. */
const TILE_BOUNDS = { south: 59.888937, west: 10.546875, north: 60.06484, east: 10.8984375 };

test('projects a tile corner onto its tile coordinates', () => {
  const { x, y } = toMercator({ lat: TILE_BOUNDS.north, lon: TILE_BOUNDS.west });
  expect([x * 1024, y * 1024]).toEqual([542, expect.closeTo(297, 4)]);
});

test('inverts the projection', () => {
  expect(fromMercator(toMercator({ lat: 70.66, lon: 23.68 }))).toEqual({
    lat: expect.closeTo(70.66, 9),
    lon: expect.closeTo(23.68, 9),
  });
});

test('fits bounds to the view', () => {
  const camera = { kind: 'fit', bounds: TILE_BOUNDS };
  expect(resolveCamera({ camera }, SIZE).zoom).toBeCloseTo(11);
});

test('fits bounds to the part of the view that the padding leaves free', () => {
  const camera = { kind: 'fit', bounds: TILE_BOUNDS };
  expect(resolveCamera({ camera, padding: { top: 56, bottom: 200 } }, SIZE).zoom).toBeCloseTo(10);
});

test('limits the zoom for bounds around a single point', () => {
  const camera = { kind: 'fit', bounds: { south: 60, west: 11, north: 60, east: 11 } };
  expect(resolveCamera({ camera }, SIZE).zoom).toBe(19);
});
