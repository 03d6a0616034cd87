import { formatMunicipality, parseMunicipality } from './municipalitySearch';

const MUNICIPALITIES = [
  { number: 301, name: 'Oslo' },
  { number: 3430, name: 'Os' },
  { number: 3436, name: 'Nord-Fron' },
  { number: 1515, name: 'Herøy' },
  { number: 1818, name: 'Herøy' },
];

test.each([
  [' oslo ', 301],
  ['Os', 3430],
  ['fron', 3436],
  ['nord fron', 3436],
  ['4601', 4601],
  ['Herøy 1818', 1818],
  ['Herøy', null],
  ['O', null],
  ['Paris', null],
])('"%s" names municipality %s', (text, expected) => {
  expect(parseMunicipality(text, MUNICIPALITIES)).toBe(expected);
});

test.each([
  [301, 'Oslo'],
  [1515, 'Herøy 1515'],
  [999, '0999'],
])('municipality %i is written %s', (number, expected) => {
  expect(formatMunicipality(number, MUNICIPALITIES)).toBe(expected);
});
