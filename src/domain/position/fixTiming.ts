import type { PositionFix } from './positionFix';

/** Fixes that are delivered as they are measured differ less than this in their delay. */
const MAX_DELIVERY_JITTER_MS = 500;

/** GPS speed noise at rest stays below this, and a slow walk is above it. */
const MIN_MOVING_SPEED_METERS_PER_SECOND = 0.5;

export const SIGNAL_TIMEOUT_MS = 5000;

/** Providers deliver fewer fixes at rest. */
const STATIONARY_SIGNAL_TIMEOUT_MS = 30_000;

export interface FixTiming {
  /** When the fix was measured, by the phone's clock. */
  measuredAtMs: number;
  /** The phone's clock at delivery minus the time in the fix. */
  delayMs: number;
  /** The part of `delayMs` that is due to the phone's clock differing from GPS time. */
  clockOffsetMs: number;
}

/**
 * Tells an old fix from a wrongly set phone clock: a clock offset delays consecutive fixes
 * equally, while cached or batched fixes each have a different delay.
 */
export function getFixTiming(
  previous: FixTiming | null,
  fix: PositionFix,
  receivedAtMs: number,
): FixTiming {
  const fixTimeMs = Date.parse(fix.time);
  const delayMs = receivedAtMs - fixTimeMs;
  const isLive = previous !== null && Math.abs(delayMs - previous.delayMs) < MAX_DELIVERY_JITTER_MS;
  const clockOffsetMs = isLive ? delayMs : Math.min(delayMs, previous?.clockOffsetMs ?? 0);
  return { measuredAtMs: fixTimeMs + clockOffsetMs, delayMs, clockOffsetMs };
}

/** A fix of unknown speed counts as moving, since that is the case in which it ages fastest. */
export function isMoving(fix: PositionFix): boolean {
  return fix.speed === null || fix.speed >= MIN_MOVING_SPEED_METERS_PER_SECOND;
}

export function getSignalTimeoutMs(lastFix: PositionFix): number {
  return isMoving(lastFix) ? SIGNAL_TIMEOUT_MS : STATIONARY_SIGNAL_TIMEOUT_MS;
}
