import fc from 'fast-check';

import { formatReference } from './formatReference';
import { parseMeter, parseReference } from './parseReference';
import { isNumberedPerMunicipality } from './roadReference';
import { ROAD_CATEGORIES } from '../road/roadLink';

/** The reference in its standard form, or the error code. */
function normalizeReference(text: string) {
  const result = parseReference(text);
  return 'error' in result ? result.error : formatReference(result.reference);
}

test('returns the values in their fields', () => {
  expect(parseReference('4601 KV5310 S2D30 m417 SD2 m9')).toEqual({
    reference: {
      municipalityNumber: 4601,
      roadCategory: 'K',
      phase: 'V',
      roadNumber: 5310,
      section: 2,
      subsection: 30,
      meter: 417,
      referencePart: { kind: 'SD', number: 2, meter: 9 },
    },
  });
});

test.each([
  ['lower case without spaces', 'rv7s12d1m4350'],
  ['a missing phase', 'R7 S12D1 m4350'],
  ['an abbreviation point', 'Rv. 7 S12 D1 m. 4350'],
  ['leading zeros', 'RV007 S012D01 m04350'],
  ['spreadsheet cells', 'R\tV\t7\tS12\tD1\tm4350'],
  ['hyphens', 'RV7-S12D1-m4350'],
  ['underscores', 'IMG_RV7_S12D1_m4350.jpg'],
  ['no-break spaces', 'RV7\u00a0S12D1\u00a0m4\u202f350'],
  ['invisible characters', '\ufeffRV7 S12\u200bD1 m43\u00ad50'],
  ['full-width characters', 'ＲＶ７ Ｓ１２Ｄ１ ｍ４３５０'],
  ['words', 'Riksvei 7, strekning 12, delstrekning 1, meter 4350'],
  ['a road-user letter', 'RV7 G S12D1 m4350'],
  ['a lane', 'rv7s12d1m4350f2'],
  ['a range', 'RV7 S12D1 m4350 – 4400'],
  ['a decimal comma', 'RV7 S12D1 m4349,5'],
  ['millimetres', 'RV7 S12D1 m4349.672'],
  ['a list', 'RV7 S12D1 m4350,5001 KV1 S1D1 m5'],
  ['another road earlier in the message', 'Ta av fra E16, hullet er på RV7 S12D1 m4350!'],
  ['a number before a national road', '3305 RV7 S12D1 m4350'],
])('reads a reference with %s', (_description, text) => {
  expect(normalizeReference(text)).toBe('RV7 S12D1 m4350');
});

test.each([
  ['0301 PV12 S1D1 m5', '0301 PV12 S1D1 m5'],
  ['"3420";"SV12";"S1D1";"m5"', '3420 SV12 S1D1 m5'],
  ['kl. 1130 KV12 S1D1 m5', 'KV12 S1D1 m5'],
  ['03.05.2026 KV12 S1D1 m5', 'KV12 S1D1 m5'],
  ['Sak 123456 KV12 S1D1 m5', 'KV12 S1D1 m5'],
])('takes the municipality of "%s" only from a prefix', (text, expected) => {
  expect(normalizeReference(text)).toBe(expected);
});

test.each([
  ['RV7 S12D1', 'missing_meter'],
  ['RV7 S12D1 mot Gol', 'missing_meter'],
  ['RV7 S12D1 KD1 m20', 'missing_meter'],
  ['RV7 S12D1 m40 SD2', 'missing_meter'],
  ['RV7 D1 m40', 'missing_section'],
  ['Fylkesveg 40 ved Geilo', 'missing_section'],
  ['0600 Rv7 HP 12 m4350', 'legacy_format'],
  ['KV0 S1D1 m1', 'road_number_out_of_range'],
  ['KV100000 S1D1 m1', 'road_number_out_of_range'],
  ['RV7 S12D1 m4.350', 'unrecognized'],
  ["RV7 S12D1 m4'350", 'unrecognized'],
  ['RV7 S12D1 m4,350', 'unrecognized'],
  ['RV7 S12D1 m \u221240', 'unrecognized'],
  ['RV7 S12D1 m435O', 'unrecognized'],
  ['RV7 S12D1 ml20', 'unrecognized'],
  ['RV7 S12D1 m1000000', 'unrecognized'],
  ['RV7 S12D1 m40 XD1 m3', 'unrecognized'],
  ['E 262000 N 6649000', 'unrecognized'],
])('refuses "%s" as %s', (text, error) => {
  expect(parseReference(text)).toEqual({ error });
});

test.each([
  [2000, 'RV7 S12D1 m40'],
  [2001, 'unrecognized'],
])('a text of %i characters gives %s', (length, expected) => {
  expect(normalizeReference('RV7 S12D1 m40'.padEnd(length))).toBe(expected);
});

test('reads back every reference that the app writes', () => {
  const number = fc.integer({ min: 1, max: 9999 });
  const meter = fc.nat(99_999);
  const references = fc
    .record({
      municipalityNumber: fc.integer({ min: 301, max: 5636 }),
      roadCategory: fc.constantFrom(...ROAD_CATEGORIES),
      phase: fc.constantFrom('V', 'A', 'P', 'F'),
      roadNumber: fc.integer({ min: 1, max: 99_999 }),
      section: number,
      subsection: number,
      meter,
      referencePart: fc.option(fc.record({ kind: fc.constantFrom('KD', 'SD'), number, meter })),
    })
    .map((reference) =>
      isNumberedPerMunicipality(reference.roadCategory)
        ? reference
        : { ...reference, municipalityNumber: null },
    );

  fc.assert(
    fc.property(references, (reference) => {
      expect(parseReference(formatReference(reference))).toEqual({ reference });
    }),
    { seed: 1, numRuns: 500 },
  );
});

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
