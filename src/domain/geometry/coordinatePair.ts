import type { Axis, CoordinateToken, NumberToken } from './coordinateTokens';

/** Degrees or metres, and the axis if a label names it. */
interface Coordinate {
  value: number;
  axis: Axis | null;
}

export type CoordinatePair = [Coordinate, Coordinate];

const MAX_DEGREES = 180;
const MAX_POINT_NUMBER = 9999;

/** A point number, two labels and three numbers for each axis, and an altitude. */
const MAX_TOKEN_COUNT = 12;

function getNumbers(tokens: CoordinateToken[]): NumberToken[] {
  return tokens.filter((token) => token.kind === 'number');
}

function startsNextCoordinate(group: CoordinateToken[], token: CoordinateToken): boolean {
  if (getNumbers(group).length === 0) return false;
  switch (token.kind) {
    case 'axisName':
      return true;
    case 'hemisphere':
      return group.some(({ kind }) => kind === 'hemisphere');
    case 'number':
      return (
        token.hasDegreeSign || group[group.length - 1].kind === 'hemisphere' || isComplete(group)
      );
  }
}

/** Minutes or seconds follow neither decimals nor metres. */
function isComplete(group: CoordinateToken[]): boolean {
  return getNumbers(group).some(
    ({ hasDecimals, magnitude }) => hasDecimals || magnitude > MAX_DEGREES,
  );
}

function groupByCoordinate(tokens: CoordinateToken[]): CoordinateToken[][] {
  const groups: CoordinateToken[][] = [[]];
  for (const token of tokens) {
    if (startsNextCoordinate(groups[groups.length - 1], token)) groups.push([]);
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
  };
}

/** A survey list has a point number before the coordinates. */
function removePointNumber(tokens: CoordinateToken[]): CoordinateToken[] {
  const [first, ...remainder] = tokens;
  if (first?.kind !== 'number' || first.hasDecimals || first.hasDegreeSign) return tokens;
  const groups = groupByCoordinate(remainder).slice(0, 2);
  const isPairLeft =
    groups.length === 2 &&
    groups.every((group) => getNumbers(group).length === 1 && isComplete(group));
  return isPairLeft && first.magnitude <= MAX_POINT_NUMBER ? remainder : tokens;
}

/** Reads two coordinates in written order. A third value is an altitude and is ignored. */
export function readCoordinatePair(tokens: CoordinateToken[]): CoordinatePair | null {
  if (tokens.length > MAX_TOKEN_COUNT) return null;
  const groups = groupByCoordinate(removePointNumber(tokens));
  if (groups.length > 3) return null;
  const [first, second] = groups.map(readCoordinate);
  if (!first || !second || (first.axis !== null && first.axis === second.axis)) return null;
  return [first, second];
}
