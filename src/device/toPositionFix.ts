import type { LocationObject } from 'expo-location';

import type { PositionFix } from '@/domain/position/positionFix';

function getPositiveOrNull(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

/**
 * For an unknown value iOS sends a negative number and Android sends 0. A true heading of exactly 0
 * is therefore lost, and the matcher derives it from the movement. A speed of 0 is kept, since it
 * nearly always means standing still. Returns null for a negative accuracy, with which iOS marks
 * the coordinates themselves as invalid.
 */
export function toPositionFix({ coords, timestamp }: LocationObject): PositionFix | null {
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracy: getPositiveOrNull(coords.accuracy),
    speed: coords.speed === 0 ? 0 : getPositiveOrNull(coords.speed),
    heading: getPositiveOrNull(coords.heading),
    time: new Date(timestamp).toISOString(),
  };
}
