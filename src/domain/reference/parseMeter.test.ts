import { parseMeter } from './parseMeter';

test.each([
  ['0', 0],
  [' 4 350 ', 4350],
  ['m12,6', 13],
  ['', null],
  ['-5', null],
  ['4.350', null],
  ['12 34', null],
])('parseMeter("%s") is %s', (text, expected) => {
  expect(parseMeter(text)).toBe(expected);
});
