import type { Axis, CoordinateToken, NumberToken } from './coordinateTokens';

/** Degrees or metres, and the axis if a label names it. */
interface Coordinate {
  value: number;
  axis: Axis | null;
  /** As written: metres, or degrees with any minutes and seconds. */
  numbers: NumberToken[];
}

export type CoordinatePair = [Coordinate, Coordinate];

const MAX_DEGREES = 180;
const MAX_POINT_NUMBER = 9999;

/** Two labels and three numbers for each axis, and a few other columns. */
const MAX_TOKEN_COUNT = 14;

function getNumbers(tokens: CoordinateToken[]): NumberToken[] {
  return tokens.filter((token) => token.kind === 'number');
}

function hasDecimals(token: CoordinateToken | undefined): boolean {
  return token?.kind === 'number' && token.decimalCount > 0;
}

/** Metres, and the start of a decimal pair, are not the minutes of a number before them. */
function isStandaloneValue(tokens: CoordinateToken[], index: number): boolean {
  const token = tokens[index];
  if (token.kind === 'number' && token.magnitude > MAX_DEGREES) return true;
  return index === tokens.findIndex(hasDecimals) && hasDecimals(tokens[index + 1]);
}

function startsNextCoordinate(
  group: CoordinateToken[],
  token: CoordinateToken,
  isStandalone: boolean,
): boolean {
  if (getNumbers(group).length === 0) return false;
  switch (token.kind) {
    case 'axisName':
      return true;
    case 'hemisphere':
      return group.some(({ kind }) => kind === 'hemisphere');
    case 'number':
      return (
        token.hasDegreeSign ||
        group[group.length - 1].kind === 'hemisphere' ||
        isComplete(group) ||
        (isStandalone && !getNumbers(group)[0].hasDegreeSign)
      );
  }
}

/** Minutes or seconds follow neither decimals nor metres. */
function isComplete(group: CoordinateToken[]): boolean {
  return getNumbers(group).some((number) => hasDecimals(number) || number.magnitude > MAX_DEGREES);
}

function groupByCoordinate(tokens: CoordinateToken[]): CoordinateToken[][] {
  const groups: CoordinateToken[][] = [[]];
  for (const [index, token] of tokens.entries()) {
    if (startsNextCoordinate(groups[groups.length - 1], token, isStandaloneValue(tokens, index)))
      groups.push([]);
    groups[groups.length - 1].push(token);
  }
  if (groups.length > 1) return groups;
  // Nothing marks the boundary in `59 54 46 10 44 46`.
  const middle = tokens.length / 2;
  const isUnmarked = tokens.every((token) => token.kind === 'number' && !token.hasDegreeSign);
  return isUnmarked && Number.isInteger(middle)
    ? [tokens.slice(0, middle), tokens.slice(middle)]
    : groups;
}

function readCoordinate(group: CoordinateToken[]): Coordinate | null {
  const numbers = getNumbers(group);
  const subdivisions = numbers.slice(1);
  if (numbers.length === 0 || subdivisions.length > 2) return null;
  if (subdivisions.some(({ magnitude, isNegative }) => magnitude >= 60 || isNegative)) return null;

  const magnitude = numbers.reduce((sum, number, index) => sum + number.magnitude / 60 ** index, 0);
  return {
    value: group.some((token) => token.isNegative) ? -magnitude : magnitude,
    axis: group.find((token) => token.kind !== 'number')?.axis ?? null,
    numbers,
  };
}

/** A survey list's point number would take the label or the degrees after it for its own. */
function removePointNumber(tokens: CoordinateToken[]): CoordinateToken[] {
  const [first, ...remainder] = tokens;
  if (first?.kind !== 'number' || hasDecimals(first) || first.hasDegreeSign) return tokens;
  // Before a northing, the number can be an easting in the west of the country.
  if (remainder.length === 0 || isStandaloneValue(tokens, 1)) return tokens;
  const groups = groupByCoordinate(remainder).slice(0, 2);
  const isPairLeft =
    groups.length === 2 &&
    groups.every((group) => getNumbers(group).length === 1 && isComplete(group));
  return isPairLeft && first.magnitude <= MAX_POINT_NUMBER ? remainder : tokens;
}

function isPair(first: Coordinate, second: Coordinate): boolean {
  if (first.axis !== null && first.axis === second.axis) return false;
  return (
    first.numbers.length === second.numbers.length ||
    (first.numbers[0].hasDegreeSign && second.numbers[0].hasDegreeSign)
  );
}

/** Every two neighbouring values that can be a point. The others are altitudes, times or ids. */
export function readCoordinatePairs(tokens: CoordinateToken[]): CoordinatePair[] {
  if (tokens.length > MAX_TOKEN_COUNT) return [];
  const coordinates = groupByCoordinate(removePointNumber(tokens)).map(readCoordinate);
  return coordinates.flatMap((first, index): CoordinatePair[] => {
    const second = coordinates[index + 1];
    return first && second && isPair(first, second) ? [[first, second]] : [];
  });
}

/** By how many digits the two values differ in length, before and after the decimal separator. */
export function getDigitDifference(pair: CoordinatePair): number {
  const [first, second] = pair.map(({ numbers }) => numbers[0]);
  const countIntegerDigits = ({ magnitude }: NumberToken): number =>
    String(Math.floor(magnitude)).length;
  return (
    Math.abs(countIntegerDigits(first) - countIntegerDigits(second)) +
    Math.abs(first.decimalCount - second.decimalCount)
  );
}
