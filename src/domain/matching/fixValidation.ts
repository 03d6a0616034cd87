import { normalizeBearing } from '../geometry/bearing';
import { getDistanceMeters } from '../geometry/point';
import type { PositionFix } from '../position/positionFix';

/** 250 km/h. */
const MAX_SPEED_METERS_PER_SECOND = 70;

/** Multipath displaces a fix by up to this much without a worse reported accuracy. */
const MAX_POSITION_JUMP_METERS = 200;

/** A fix that is older by more than this comes from a clock that was set back. */
const MAX_REDELIVERY_AGE_SECONDS = 60;

function getSecondsBetween(from: PositionFix, to: PositionFix): number {
  return (Date.parse(to.time) - Date.parse(from.time)) / 1000;
}

function keepIfMeasured(value: number | null): number | null {
  return value !== null && Number.isFinite(value) && value >= 0 ? value : null;
}

/** Null without a valid position and time; any other invalid value becomes unknown. */
export function sanitizeFix(fix: PositionFix): PositionFix | null {
  const hasPosition = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  if (!hasPosition || Number.isNaN(Date.parse(fix.time))) return null;

  const speed = keepIfMeasured(fix.speed);
  const heading = keepIfMeasured(fix.heading);
  return {
    lat: fix.lat,
    lon: fix.lon,
    time: fix.time,
    accuracy: keepIfMeasured(fix.accuracy),
    speed: speed !== null && speed <= MAX_SPEED_METERS_PER_SECOND ? speed : null,
    heading: heading === null ? null : normalizeBearing(heading),
  };
}

/** Whether `fix` is later than `previousFix`, and near enough to have been reached from it. */
export function canFollowFix(previousFix: PositionFix, fix: PositionFix): boolean {
  const elapsedSeconds = getSecondsBetween(previousFix, fix);
  const errorMeters = MAX_POSITION_JUMP_METERS + (previousFix.accuracy ?? 0);
  const reachMeters = MAX_SPEED_METERS_PER_SECOND * elapsedSeconds + errorMeters;
  return elapsedSeconds > 0 && getDistanceMeters(previousFix, fix) <= reachMeters;
}

/** Whether `fix` is a duplicate of `lastFix`, or a recent fix that arrived late or again. */
export function isRedelivered(lastFix: PositionFix, fix: PositionFix): boolean {
  const ageSeconds = getSecondsBetween(fix, lastFix);
  return ageSeconds >= 0 && ageSeconds <= MAX_REDELIVERY_AGE_SECONDS;
}
