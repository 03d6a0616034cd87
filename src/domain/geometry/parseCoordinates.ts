import { type CoordinatePair, readCoordinatePair } from './coordinatePair';
import { type CoordinateToken, tokenizeCoordinates } from './coordinateTokens';
import { MAX_INPUT_LENGTH, normalizeInput } from './normalizeInput';
import { isInNorway } from './norway';
import type { GeoPoint } from './point';
import { convertFromUtm, type UtmZone } from './utm';

export type CoordinateParseError = 'unrecognized' | 'outside_norway' | 'ambiguous';

export type CoordinateParseResult = { point: GeoPoint } | { error: CoordinateParseError };

const UTM_ZONES: UtmZone[] = [32, 33, 35];
const DEFAULT_UTM_ZONE = 33;
const MIN_NORTHING_METERS = 1_000_000;
const MAX_NORTHING_METERS = 10_000_000;

/** Far beyond Norway in every zone; the projection is undefined for much larger values. */
const MAX_EASTING_METERS = 2_000_000;

const DATUM = /(wgs|euref|etrs)[ -]?(19)?8[49]|(epsg|srid)\W*(4326|4258)/g;

/** Each captures the zone: `EPSG:25832`, `UTM sone 32N`, and `32V` or `32` before the metres. */
const ZONE_PATTERNS = [
  /(?:epsg|srid)\W*(?:258|326)(\d\d)(?!\d)/,
  /(?:utm(?:\W*[sz]one)?|[sz]one)\W*(\d\d)(?!\d)(?:n\b| ?[vw]\b)?/,
  /(?<![\w.,-])(3[1-6])(?: ?[vw]|n)(?=\W*(?:[neøxy]\W*)?(?:\d{5}|\d{1,3} \d{3}))/,
  /^\W*(3[1-6])(?=(?:[\s;]|, )\W*(?:[neøxy]\W*)?(?:\d{6}|\d{1,3} \d{3}))/,
  /(?<=\d{5}\W{1,3})(3[1-6]) ?[vwn]\W*$/,
];

/** Coordinates in these systems resemble supported ones, but name another point. */
const UNSUPPORTED_SYSTEM = /\b(ed ?50|ngo|ntm)|(epsg|srid)\W*(?!5973)\d/;

/** An O or l for a digit would otherwise end the number early, and move the point. */
const MISTYPED_DIGIT = /\d[oil]+(?![a-zæøå])/;

/** A spreadsheet can write a negative easting as `(32117)` or `32117-`. */
const UNCERTAIN_SIGN = /\(\d{5}([.,]\d{1,3})?\)|\b\d{5}-(?! ?\d)/;

function extractZone(text: string): { zoneNumber: number | null; remainder: string } {
  for (const pattern of ZONE_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return { zoneNumber: Number(match[1]), remainder: text.replace(pattern, ' ') };
  }
  return { zoneNumber: null, remainder: text };
}

/** Labels decide the order. Without them north is the larger value, as it is throughout Norway. */
function orderAxes(
  [first, second]: CoordinatePair,
  maxNorth: number,
): [north: number, east: number] {
  const written: [number, number] = [first.value, second.value];
  const swapped: [number, number] = [second.value, first.value];
  if (first.axis === 'north' || second.axis === 'east') return written;
  if (first.axis === 'east' || second.axis === 'north') return swapped;
  const [larger, smaller] = Math.abs(first.value) >= Math.abs(second.value) ? written : swapped;
  return Math.abs(larger) <= maxNorth ? [larger, smaller] : [smaller, larger];
}

function convertUtmPair(pair: CoordinatePair, zoneNumber: number | null): CoordinateParseResult {
  const [northing, easting] = orderAxes(pair, MAX_NORTHING_METERS);
  const zone = UTM_ZONES.find((candidate) => candidate === (zoneNumber ?? DEFAULT_UTM_ZONE));
  if (zone === undefined) return { error: 'unrecognized' };
  if (Math.abs(easting) > MAX_EASTING_METERS) return { error: 'outside_norway' };

  const point = convertFromUtm({ easting, northing }, zone);
  if (isInNorway(point)) return { point };
  const isAmbiguous =
    zoneNumber === null &&
    UTM_ZONES.some((otherZone) => isInNorway(convertFromUtm({ easting, northing }, otherZone)));
  return { error: isAmbiguous ? 'ambiguous' : 'outside_norway' };
}

function convertDegreePair(pair: CoordinatePair): CoordinateParseResult {
  const [lat, lon] = orderAxes(pair, 90);
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) return { error: 'unrecognized' };
  return isInNorway({ lat, lon }) ? { point: { lat, lon } } : { error: 'outside_norway' };
}

function isUtmPair(pair: CoordinatePair): boolean {
  const magnitude = Math.max(...pair.map(({ value }) => Math.abs(value)));
  return magnitude >= MIN_NORTHING_METERS && magnitude <= MAX_NORTHING_METERS;
}

function isWrittenAsAngle(token: CoordinateToken): boolean {
  return token.kind === 'number' && (token.hasDecimals || token.hasDegreeSign);
}

/** Reads the first point in `text`: degrees, with or without minutes and seconds, or UTM. */
export function parseCoordinates(text: string): CoordinateParseResult {
  if (text.length > MAX_INPUT_LENGTH) return { error: 'unrecognized' };
  const { zoneNumber, remainder } = extractZone(normalizeInput(text).replace(DATUM, ' '));
  if (
    [UNSUPPORTED_SYSTEM, MISTYPED_DIGIT, UNCERTAIN_SIGN].some((pattern) => pattern.test(remainder))
  )
    return { error: 'unrecognized' };

  const sequences = tokenizeCoordinates(remainder);
  const results = sequences.flatMap((tokens) => {
    const pair = readCoordinatePair(tokens);
    if (pair === null) return [];
    if (isUtmPair(pair)) return convertUtmPair(pair, zoneNumber);
    // Among other words, whole numbers are rarely degrees.
    const isPlausible = sequences.length === 1 || tokens.filter(isWrittenAsAngle).length >= 2;
    return isPlausible ? convertDegreePair(pair) : [];
  });
  return results.find((result) => 'point' in result) ?? results[0] ?? { error: 'unrecognized' };
}
