import { normalizeInput } from '../text/normalizeInput';

export const MAX_METER = 999_999;

type MeterParseResult =
  { meter: number; remainder: string } | { error: 'unrecognized' | 'missing_meter' };

/** In a list, the digits after a space or comma can be the next reference's municipality. */
const NOT_A_MUNICIPALITY = '(?!\\d{3,4} ?[kps]v)';
const INTEGER = `([1-9]\\d{0,2}(?: ${NOT_A_MUNICIPALITY}\\d{3}(?!\\d))+|\\d+)`;

/** In `m12,59.91,10.74` the comma separates columns. */
const DECIMALS = `(?:(?:\\.|,(?!\\d+[.,]\\w))${NOT_A_MUNICIPALITY}(\\d+))?`;
const NUMBER = INTEGER + DECIMALS;
const METER = new RegExp(
  `^(?:[^a-zæøå\\d]|fra|ved|ca)*m(?!/ )[^a-zæøå\\d-]*${NUMBER}(?: ?- ?m?${NUMBER})?`,
);
const MALFORMED_METER = /^[^a-zæøå\d]*m[ :=]*(?:- ?|[a-z])\d/;

/** A letter or an apostrophe inside the number: `m12O4`, `m1 23O`, `m1'234`. */
const INTERRUPTION = /^(?![ks]d|f\d|felt|m\b)([a-zæøå]|'\d| \d\d?[oil](?![a-zæøå]))/;

/** A unit or more digits: in `m12 100 m sør`, the 100 can be a value of its own. */
const UNIT_OR_DIGITS = /^ ?(%|([ckm]?m|kr|stk)(?![a-zæøå\d])|\d\d \d)/;

function isAmbiguous(integerDigits: string, decimalDigits: string, remainder: string): boolean {
  if (integerDigits.includes(' ')) return UNIT_OR_DIGITS.test(remainder);
  if (decimalDigits !== '' && remainder.startsWith(' km')) return true;
  // `1.234` is about 1 or exactly 1234, depending on who wrote it.
  return /^[1-9]\d{0,2}$/.test(integerDigits) && decimalDigits.length === 3;
}

/** Reads the metre, or the first value of a range, at the start of normalized `text`. */
export function readMeter(text: string): MeterParseResult {
  const match = METER.exec(text);
  if (!match) return { error: MALFORMED_METER.test(text) ? 'unrecognized' : 'missing_meter' };

  const [matchedText, integerDigits, decimalDigits = ''] = match;
  const remainder = text.slice(matchedText.length);
  const meter = Math.round(Number(`${integerDigits.replace(/ /g, '')}.${decimalDigits}`));
  const isValid =
    meter <= MAX_METER &&
    !INTERRUPTION.test(remainder) &&
    !isAmbiguous(integerDigits, decimalDigits, remainder);
  return isValid ? { meter, remainder } : { error: 'unrecognized' };
}

/** Reads a metre that is typed on its own, by the rules for the metre of a reference. */
export function parseMeter(text: string): number | null {
  const result = readMeter(normalizeInput(text).trim().replace(/^m?/, 'm'));
  return 'error' in result || result.remainder !== '' ? null : result.meter;
}
