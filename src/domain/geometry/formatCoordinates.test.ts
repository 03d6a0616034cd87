import { formatCoordinates } from './formatCoordinates';

test.each([
  ['decimal', '59.91000, 10.75000'],
  ['degreesMinutes', "59°54.600'N 10°45.000'E"],
  ['degreesMinutesSeconds', `59°54'36.0"N 10°45'00.0"E`],
  ['utm33', 'E 262410 N 6649018'],
])('writes the format %s', (format, expected) => {
  expect(formatCoordinates({ lat: 59.91, lon: 10.75 }, format)).toBe(expected);
});

test('carries rounded seconds into the degrees', () => {
  expect(formatCoordinates({ lat: 59.999999, lon: 10 }, 'degreesMinutesSeconds')).toBe(
    `60°00'00.0"N 10°00'00.0"E`,
  );
});
