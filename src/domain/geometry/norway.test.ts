import { isInNorway } from './norway';

test.each([
  ['Oslo', 59.91, 10.75],
  ['Kirkenes', 69.727, 30.045],
  ['Røst', 67.517, 12.117],
])('%s is in Norway', (_name, lat, lon) => {
  expect(isInNorway({ lat, lon })).toBe(true);
});

test.each([
  ['Stockholm', 59.329, 18.069],
  ['Helsinki', 60.17, 24.938],
  ['Longyearbyen', 78.223, 15.647],
])('%s is outside the supported network', (_name, lat, lon) => {
  expect(isInNorway({ lat, lon })).toBe(false);
});
