import { type CoordinatePair, getDigitDifference, readCoordinatePairs } from './coordinatePair';
import { NORTHING, tokenizeCoordinates } from './coordinateTokens';
import { isInNorway } from './norway';
import type { GeoPoint } from './point';
import { convertFromUtm, type UtmZone } from './utm';
import { MAX_INPUT_LENGTH, normalizeInput } from '../text/normalizeInput';

type CoordinateParseError = 'unrecognized' | 'outside_norway' | 'ambiguous';

type CoordinateParseResult = { point: GeoPoint } | { error: CoordinateParseError };

const UTM_ZONES: UtmZone[] = [32, 33, 35];
const DEFAULT_UTM_ZONE = 33;
const MIN_NORTHING_METERS = 1_000_000;
const MAX_NORTHING_METERS = 10_000_000;

/** Far beyond Norway in every zone; the projection is undefined for much larger values. */
const MAX_EASTING_METERS = 2_000_000;

const DATUM = /(wgs|euref|etrs|eu)[ -]?(19)?8[49]|(epsg|srid)\W*(4326|4258)/g;

/** A link to a map holds the centre of the view as well as the marker. */
const MAP_MARKER = /(?:!3d|(?:m|marker)lat=)(-?[\d.]+)(?:!4d|&(?:m|marker)lon=)(-?[\d.]+)/;

/** Times and prose that resemble a value or a hemisphere: `kl. 10.30`, `sør for`, `v/ brua`. */
const PROSE =
  /\bkl(okk(a|en))?\W*\d\d?[.:]\d\d(?!\d)|(nord|sør|øst|vest) for\b|(retning|mot) (nord|sør|øst|vest)|\bv\//g;

/** Each captures the zone: `EPSG:25832`, `UTM sone 32N`. */
const LABELLED_ZONES = [
  /(?:epsg|srid|wkid)\W*(?:258|326)(\d\d)(?!\d)/,
  /(?:utm(?:\W*[sz]one)?|[sz]one)[\W_]*(\d\d)(?!\d)(?:n\b| ?[vw]\b)?/,
];

/** Zones only beside a northing: `32V`, a leading `32`, a trailing `32 N`, and `25832` at either end. */
const UNLABELLED_ZONES = [
  /(?<![\w.,-])(3[1-6])(?: ?[vw]|n)(?![a-zæøå])/,
  /^\W*(?:z|258)?(3[1-6])(?=(?:[\s;]|, )\W*(?:[neøxy]\W*)?(?:\d{6}|\d{1,3} \d{3}))/,
  /(?<=\d{5}\W{1,3})(3[1-6]) ?[vwn]\W*$/,
  /(?<=\d[\s,;@(]{1,3})258(3[235])\W*$/,
];

/** Coordinates in these systems resemble supported ones, but name another point. */
const UNSUPPORTED_SYSTEM = /\b(ed ?50|ngo|ntm)|(epsg|srid)\W*(?!5973)\d/;

/** An O or l for a digit would otherwise end the number early, and move the point. */
const MISTYPED_DIGIT = /\d[oil]+(?![a-zæøå])/;

/** Each of `(32117)`, `32117-`, `- 32117` and `6734202-32117` can be a negative easting. */
const UNCERTAIN_SIGN = /\(\d{5}([.,]\d{1,3})?\)|\b\d{5}-(?! ?\d)|(\d-|- )\d{5}(?!\d)/;

function extractZone(text: string): { zoneNumber: number | null; remainder: string } {
  const patterns = NORTHING.test(text) ? [...LABELLED_ZONES, ...UNLABELLED_ZONES] : LABELLED_ZONES;
  for (const pattern of patterns) {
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

/** Beside a northing in whole metres, `262.000` can be 262 or 262,000. */
function hasAmbiguousSeparator(pair: CoordinatePair): boolean {
  const numbers = pair.map((coordinate) => coordinate.numbers[0]);
  return (
    numbers.some(({ decimalCount }) => decimalCount === 0) &&
    numbers.some(({ decimalCount, magnitude }) => decimalCount === 3 && magnitude < 1000)
  );
}

function convertUtmPair(pair: CoordinatePair, zoneNumber: number | null): CoordinateParseResult {
  const [northing, easting] = orderAxes(pair, MAX_NORTHING_METERS);
  const zone = UTM_ZONES.find((candidate) => candidate === (zoneNumber ?? DEFAULT_UTM_ZONE));
  if (zone === undefined || hasAmbiguousSeparator(pair)) return { error: 'unrecognized' };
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

function isWrittenAsAngles(pair: CoordinatePair): boolean {
  return pair.every(
    ({ numbers }) =>
      numbers.length === 3 ||
      numbers.some(({ decimalCount, hasDegreeSign }) => decimalCount > 0 || hasDegreeSign),
  );
}

/**
 * The two values of a point are written alike, unlike a time, an id or an altitude beside them.
 * A point mostly comes first, so a later pair excludes the others only by two digits or more.
 */
function selectLikelyPairs(pairs: CoordinatePair[]): CoordinatePair[] {
  const differences = pairs.map(getDigitDifference);
  const maxDifference = Math.min(differences[0], Math.min(...differences) + 1);
  return pairs.filter((_, index) => differences[index] <= maxDifference);
}

/** The likely pairs of each sequence of values in `text` that has any. */
function findLikelyPairs(text: string): CoordinatePair[][] {
  const pairsBySequence = tokenizeCoordinates(text).map(readCoordinatePairs);
  // Among other words or values, whole numbers are rarely degrees.
  const isOnlyPair = pairsBySequence.length === 1 && pairsBySequence[0].length === 1;
  const isPlausible = (pair: CoordinatePair): boolean =>
    isOnlyPair || isUtmPair(pair) || isWrittenAsAngles(pair);
  return pairsBySequence
    .map((pairs) => selectLikelyPairs(pairs.filter(isPlausible)))
    .filter((pairs) => pairs.length > 0);
}

/** Refuses `pairs` if more than one of them is in Norway. */
function convertPairs(pairs: CoordinatePair[], zoneNumber: number | null): CoordinateParseResult {
  const results = pairs.map((pair) =>
    isUtmPair(pair) ? convertUtmPair(pair, zoneNumber) : convertDegreePair(pair),
  );
  const points = results.filter((result) => 'point' in result);
  return points.length > 1 ? { error: 'unrecognized' } : (points[0] ?? results[0]);
}

function isMisleading(text: string): boolean {
  return (
    UNSUPPORTED_SYSTEM.test(text) ||
    MISTYPED_DIGIT.test(text) ||
    (NORTHING.test(text) && UNCERTAIN_SIGN.test(text))
  );
}

/** Reads the first point in `text`: degrees, with or without minutes and seconds, or UTM. */
export function parseCoordinates(text: string): CoordinateParseResult {
  if (text.length > MAX_INPUT_LENGTH) return { error: 'unrecognized' };
  const plainText = normalizeInput(text).replace(DATUM, ' ').replace(PROSE, ' · ');
  const { zoneNumber, remainder } = extractZone(plainText);
  const marker = MAP_MARKER.exec(remainder);
  const pointText = marker ? `${marker[1]} ${marker[2]}` : remainder;
  if (isMisleading(pointText)) return { error: 'unrecognized' };

  const results = findLikelyPairs(pointText).map((pairs) => convertPairs(pairs, zoneNumber));
  return results.find((result) => 'point' in result) ?? results[0] ?? { error: 'unrecognized' };
}
