import { convertFromUtm, convertToUtm33 } from './utm';

test('agrees with EPSG:25833 to the centimetre', () => {
  expect(convertToUtm33({ lat: 59.91, lon: 10.75 })).toEqual({
    easting: expect.closeTo(262409.732, 2),
    northing: expect.closeTo(6649017.749, 2),
  });
});

test('the false easting of zone 32 lies on 9° E', () => {
  expect(convertFromUtm({ easting: 500000, northing: 6650000 }, 32).lon).toBeCloseTo(9, 8);
});
