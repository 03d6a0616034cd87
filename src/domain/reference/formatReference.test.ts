import { formatReference, formatShortReference } from './formatReference';
import { getReference } from './roadReference';
import { createLink } from '../../../test/fixtures/links';

function getReferenceAt(fraction, fields = {}) {
  const link = createLink('link', '0,0 100,0', { fromMeter: 1000, toMeter: 2200, ...fields });
  return getReference({ link, fraction });
}

test('interpolates the metre over the metre range, not over the length', () => {
  expect(formatReference(getReferenceAt(0.195))).toBe('EV6 S78D1 m1234');
});

test('rounds half a metre up', () => {
  expect(getReferenceAt(0.5, { fromMeter: 12, toMeter: 13 }).meter).toBe(13);
});

test('writes the anchor and then the metre of a junction part', () => {
  const referencePart = { kind: 'KD', number: 3, anchorMeter: 7190.6 };
  const reference = getReferenceAt(0.22, { fromMeter: 0, toMeter: 100, referencePart });

  expect(formatReference(reference)).toBe('EV6 S78D1 m7191 KD3 m22');
});

test('prefixes a municipal road with its four-digit municipality number', () => {
  const reference = getReferenceAt(0, { roadCategory: 'K', municipalityNumber: 301 });

  expect(formatReference(reference)).toBe('0301 KV6 S78D1 m1000');
});

test('omits the municipality in the short form', () => {
  expect(formatShortReference(getReferenceAt(0, { roadCategory: 'K' }))).toBe('KV6 S78D1 m1000');
});

test.each([
  [{ section: null, subsection: null }, 'EV6'],
  [{ roadNumber: null, section: null, subsection: null }, 'EV'],
  [{ roadCategory: null, phase: null, roadNumber: null, section: null, subsection: null }, ''],
])('writes only the known values of the partial reference %j', (fields, expected) => {
  expect(formatReference(getReferenceAt(0.5, { fromMeter: null, toMeter: null, ...fields }))).toBe(
    expected,
  );
});
