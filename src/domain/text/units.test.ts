import { convertSpeed, formatAccuracy, formatDistance } from './units';

test.each([
  [87.4, 'metric', '87 m'],
  [874, 'metric', '870 m'],
  [996, 'metric', '1.0 km'],
  [187_400, 'metric', '187 km'],
  [25, 'imperial', '82 ft'],
  [8047, 'imperial', '5.0 mi'],
])('writes %d m in %s units as %s', (meters, unitSystem, expected) => {
  expect(formatDistance(meters, unitSystem, 'en')).toBe(expected);
});

test('uses a decimal comma in Bokmål', () => {
  expect(formatDistance(8740, 'metric', 'nb')).toBe('8,7 km');
});

test.each([
  ['metric', 90],
  ['imperial', 56],
])('25 m/s in %s units is %d', (unitSystem, expected) => {
  expect(convertSpeed(25, unitSystem)).toBe(expected);
});

test('rounds an accuracy up', () => {
  expect(formatAccuracy(4.2)).toBe('±5 m');
});
