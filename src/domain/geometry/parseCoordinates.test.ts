import fc from 'fast-check';

import { COORDINATE_FORMATS, formatCoordinates } from './formatCoordinates';
import { parseCoordinates } from './parseCoordinates';
import { type GeoPoint, getDistanceMeters } from './point';

/** The point in decimal degrees, or the error code. */
function normalizeCoordinates(text: string) {
  const result = parseCoordinates(text);
  return 'error' in result ? result.error : formatCoordinates(result.point, 'decimal');
}

test.each([
  '61.1125 10.4625',
  '10.4625 61.1125',
  '61,1125,10,4625',
  '61,1125 10.4625',
  '"61,1125";"10,4625"',
  'N61.1125 E10.4625',
  '61.1125N10.4625E',
  'Øst 10,4625 Nord 61,1125',
  'Breddegrad: 61,1125° N Lengdegrad: 10,4625° Ø',
  '{"lng": 10.4625, "lat": 61.1125}',
  'geo:61.1125,10.4625,180',
  'https://maps.example.com/@61.1125,10.4625,17z',
  'Møt meg kl 12 ved 61.1125, 10.4625.',
  '61.11250, 10.46250 · ±4 m · 2027-01-09 09:12',
  'N 61° 06,750′\u00a0Ø 010° 27,750′',
  'Punkt 10: 61.1125, 10.4625',
  '6.11125E+01;1.04625E+01',
  'RV7 S12D1 m60 61.1125, 10.4625',
  'kl 10.30 61.1125, 10.4625',
  '±4,5 m 61.1125, 10.4625',
  '10.05.2026 10:30:12 61.1125 10.4625 180.5 3.2',
  'E8 N 61.1125 Ø 10.4625',
  'E6: 61.1125, 10.4625',
  '61.1125, 10.4625 sør for brua',
  '10.4625,61.1125,8.12345678',
  'https://maps.example.com/?query=61.1125%2C10.4625',
  'https://maps.example.com/@61.1,10.4,15z/data=!8m2!3d61.1125!4d10.4625',
  'https://maps.example.com/?lat=61.1&lon=10.4&markerLat=61.1125&markerLon=10.4625',
  '61 6.75 10 27.75',
  '61º06´45″N 10º27´45″E',
  '61 06 45 N 10 27 45 E',
  '61:06:45, 10:27:45',
])('reads the degrees in %s', (text) => {
  expect(normalizeCoordinates(text)).toBe('61.11250, 10.46250');
});

test.each([
  '255500 6784000',
  '6784000;255500',
  '17 6784000 255500 180',
  '255500,6784000,180',
  'Ø 255 500 N 6 784 000',
  '6 784 000,00 255 500,00',
  '6.784.000 255.500',
  'N 6784000 Ø 255 500',
  '101,255500,6784000,180',
  '05 1001 7002 6784000.000 255500.000 180.300',
  'E16 N 6784000 Ø 255500',
  'Kum 3: 255500,6784000',
  '255,500.0 6,784,000.0',
  '255500mE 6784000mN',
  'Y: 255500 X: 6784000',
  'EUREF89 UTM sone 33N 255500 6784000',
  'SRID=25833;POINT Z (255500 6784000 180)',
])('reads %s as UTM33', (text) => {
  expect(normalizeCoordinates(text)).toBe('61.11425, 10.46057');
});

test.each([
  ['UTM32 N 6776000 Ø 579000', '61.11068, 10.46583'],
  ['32 V 579000 6776000', '61.11068, 10.46583'],
  ['32V579000 6776000', '61.11068, 10.46583'],
  ['32 N 6776000 E 579000', '61.11068, 10.46583'],
  ['579000 6776000 32N', '61.11068, 10.46583'],
  ['579000 6776000 (EPSG:25832)', '61.11068, 10.46583'],
  ['32V Øst 579000 Nord 6776000', '61.11068, 10.46583'],
  ['579000 6776000 32V ved brua', '61.11068, 10.46583'],
  ['UTM_32 579000 6776000', '61.11068, 10.46583'],
  ['579000,6776000,25832', '61.11068, 10.46583'],
  ['{"x":579000,"y":6776000,"wkid":25832}', '61.11068, 10.46583'],
  ['35W 617000 7738000', '69.72405, 30.02624'],
  ['\u221231000 6573000', '58.96488, 5.74800'],
])('reads %s in its zone', (text, expected) => {
  expect(normalizeCoordinates(text)).toBe(expected);
});

test.each(['4689 6617041 428', '33V 4689 6617041'])(
  'reads the four-digit easting of %s',
  (text) => {
    expect(normalizeCoordinates(text)).toBe('59.39856, 6.26133');
  },
);

test.each([
  ['579000 6776000', 'ambiguous'],
  ['33V 579000 6776000', 'outside_norway'],
  ['59.3293, 18.0686', 'outside_norway'],
  ['78.2232, 15.6267', 'outside_norway'],
  ['61.1125 N 10.4625 V', 'outside_norway'],
  ['\u221233.87, 151.21', 'outside_norway'],
  ['N 255500 E 6784000', 'outside_norway'],
  ['61,1125', 'unrecognized'],
  ['6784000,25', 'unrecognized'],
  ['61.1125 N 10.4625 N', 'unrecognized'],
  ['61.1125, 10.4O25', 'unrecognized'],
  ["61°60'N 10°27'E", 'unrecognized'],
  ['6573000;(31000)', 'unrecognized'],
  ['6573000;31000-', 'unrecognized'],
  ["61°10'", 'unrecognized'],
  ['N 6573000 Ø - 31000', 'unrecognized'],
  ['N 6784000 Ø 255.500', 'unrecognized'],
  ['100234 6784000 255500', 'unrecognized'],
  ['61.1125, 10.46.25', 'unrecognized'],
  ['61.1125, 10. 4625', 'unrecognized'],
  ['9.5 59.3293 18.0686', 'outside_norway'],
  ['611125 104625', 'unrecognized'],
  ['34W 421000 7728000', 'unrecognized'],
  ['ED50 61.1125 10.4625', 'unrecognized'],
  ['RV7 S61D10 m10', 'unrecognized'],
])('refuses %s as %s', (text, error) => {
  expect(parseCoordinates(text)).toEqual({ error });
});

test.each([
  [2000, '61.10000, 10.40000'],
  [2001, 'unrecognized'],
])('a text of %i characters gives %s', (length, expected) => {
  expect(normalizeCoordinates('61.1 10.4'.padEnd(length))).toBe(expected);
});

test.each(COORDINATE_FORMATS)('reads back the %s format to within 2 m', (format) => {
  const towns = fc.constantFrom(
    { lat: 58.3, lon: 7.9 },
    { lat: 60.4, lon: 5.4 },
    { lat: 60.5, lon: 5.9 },
    { lat: 63.4, lon: 10.4 },
    { lat: 70.3, lon: 29.9 },
  );
  const offsets = fc
    .integer({ min: -200_000, max: 200_000 })
    .map((microdegrees) => microdegrees / 1e6);

  fc.assert(
    fc.property(towns, offsets, offsets, (town, latOffset, lonOffset) => {
      const point = { lat: town.lat + latOffset, lon: town.lon + lonOffset };
      const result = parseCoordinates(formatCoordinates(point, format)) as { point: GeoPoint };
      expect(getDistanceMeters(result.point, point)).toBeLessThan(2);
    }),
    { seed: 1, numRuns: 300 },
  );
});
