import { formatBytes } from './formatBytes';

test.each([
  [0, 'en', '0\u00a0kB'],
  [64_400, 'en', '64\u00a0kB'],
  [7_340_000, 'en', '7.3\u00a0MB'],
  [7_340_000, 'nb', '7,3\u00a0MB'],
  [21e9, 'en', '21\u00a0GB'],
])('%i bytes are written in %s as %s', (byteCount, locale, expected) => {
  expect(formatBytes(byteCount, locale)).toBe(expected);
});
