import { type GeoPoint, getPlaneOffset, RADIANS_PER_DEGREE } from './point';

const COMPASS_DIRECTIONS = ['north', 'east', 'south', 'west'] as const;

type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** Maps any angle to [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Degrees clockwise from true north, as a GPS heading is. */
export function getBearingDegrees(from: GeoPoint, to: GeoPoint): number {
  const { eastMeters, northMeters } = getPlaneOffset(from, to);
  return normalizeBearing(Math.atan2(eastMeters, northMeters) / RADIANS_PER_DEGREE);
}

/** The turn from one bearing to another in [-180, 180); positive is to the right. */
export function getTurnDegrees(fromDegrees: number, toDegrees: number): number {
  return normalizeBearing(toDegrees - fromDegrees + 180) - 180;
}

export function getCompassDirection(bearingDegrees: number): CompassDirection {
  return COMPASS_DIRECTIONS[Math.round(normalizeBearing(bearingDegrees) / 90) % 4];
}
