import fc from 'fast-check';

import { formatReference } from './formatReference';
import { parseReference } from './parseReference';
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
  ['percent-encoding', 'vegsystemreferanse=RV7%20S12D1%2C%20m4350'],
  ['a preposition before the metre', 'RV7 S12D1 fra m4350 til m4400'],
  ['a footnote mark', 'RV7 S12D1 m4350²'],
  ['further comma-separated columns', 'RV7 S12D1 m4350,60.5312,8.2061'],
  ['a quantity after it', 'RV7 S12D1 m4350 ca 5 m2 asfalt'],
  ['its legacy reference after it', 'RV7 S12D1 m4350 hp12 m345'],
  ['a later reference to a part', 'RV7 S12D1 m4350 og m4400 KD1 m5'],
  ['a number before a national road', '3305 RV7 S12D1 m4350'],
])('reads a reference with %s', (_description, text) => {
  expect(normalizeReference(text)).toBe('RV7 S12D1 m4350');
});

test.each([
  'RV7 S12D1 m40m KD2 m9m',
  'RV7 S12D1 m40 felt 1#2 KD2 m9',
  'RV7 S12D1 m40 rampe KD2 m9',
  'RV7 S12D1 m40 K D2 m9',
])('keeps the detached part of "%s"', (text) => {
  expect(normalizeReference(text)).toBe('RV7 S12D1 m40 KD2 m9');
});

test('a phase in its own column is not a category', () => {
  expect(normalizeReference('R\tP\t7\tS12\tD1\tm40')).toBe('RP7 S12D1 m40');
});

test('a number after metre 0 is not a group of thousands', () => {
  expect(normalizeReference('RV7 S12D1 m0 500')).toBe('RV7 S12D1 m0');
});

test.each([
  ['0301 PV12 S1D1 m5', '0301 PV12 S1D1 m5'],
  ['"3420";"SV12";"S1D1";"m5"', '3420 SV12 S1D1 m5'],
  ['KV12 S1D1 m5, kommune 3420', '3420 KV12 S1D1 m5'],
  ['klokka 1130 KV12 S1D1 m5', 'KV12 S1D1 m5'],
  ['3. mai 2026 KV12 S1D1 m5', 'KV12 S1D1 m5'],
  ['kl. 1130 KV12 S1D1 m5', 'KV12 S1D1 m5'],
  ['03.05.2026 KV12 S1D1 m5', 'KV12 S1D1 m5'],
  ['Sak 123456 KV12 S1D1 m5', 'KV12 S1D1 m5'],
])('takes the municipality of "%s" only from a prefix or a label', (text, expected) => {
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
  ['RV7 S12D1 m40 KDl m3', 'unrecognized'],
  ['RV7 S12D1 m40 KD1 m3 SD1 m2', 'unrecognized'],
  ['RV7 S12D1 m4 35O', 'unrecognized'],
  ['RV7 S12D1 m4,3 km', 'unrecognized'],
  ['RV7 S12D1 m40 100 m sør for brua', 'unrecognized'],
  ['RV7 S12D1 m40 KD1, RV7 S13D1 m5', 'missing_meter'],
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
