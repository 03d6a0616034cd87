import { getBearingDegrees } from '../geometry/bearing';
import { type GeoPoint, getDistanceMeters } from '../geometry/point';
import type { PositionFix } from '../position/positionFix';

/** Below this speed a receiver's heading is noise, and is used nowhere. */
export const MIN_HEADING_SPEED_METERS_PER_SECOND = 2;

/** A receiver at rest reports speeds up to this. */
const MAX_STANDING_SPEED_METERS_PER_SECOND = 0.5;

const MAX_WALKING_SPEED_METERS_PER_SECOND = 2.7;

/** A vehicle in a queue seldom creeps further than this without once exceeding walking speed. */
const MIN_WALKING_DISTANCE_METERS = 40;

/** Assumed where the receiver reports no accuracy. */
const DEFAULT_ACCURACY_METERS = 8;

/** The centre lines are not more accurate than this, whatever the receiver is. */
const MIN_ACCURACY_METERS = 3;

/** Speed and heading are derived over the shortest interval in which movement exceeds noise. */
const MIN_BASELINE_METERS = 4;
const MAX_BASELINE_SECONDS = 4;
const MAX_TRACK_POINT_COUNT = 20;

export type TravelMode = 'vehicle' | 'foot';

interface TrackPoint extends GeoPoint {
  timeSeconds: number;
}

/** What the fixes say about the user's movement, without regard to roads. */
export interface Motion {
  point: TrackPoint;
  accuracyMeters: number;
  /** Metres per second; null until it is reported or a second fix arrives. */
  speed: number | null;
  isSpeedReported: boolean;
  /** Null below `MIN_HEADING_SPEED_METERS_PER_SECOND`. */
  headingDegrees: number | null;
  isHeadingReported: boolean;
  /** Since the previous fix. */
  elapsedSeconds: number;
  /** Since the previous fix. */
  travelledMeters: number;
  isStanding: boolean;
  travelMode: TravelMode;
  /** Travelled since the speed last exceeded walking speed. */
  slowMeters: number;
  /** The latest positions, newest first. */
  track: TrackPoint[];
}

function deriveVelocity(
  track: TrackPoint[],
  point: TrackPoint,
): { speed: number; headingDegrees: number } | null {
  if (track.length === 0) return null;
  const origin =
    track.find(
      (earlier) =>
        getDistanceMeters(earlier, point) >= MIN_BASELINE_METERS ||
        point.timeSeconds - earlier.timeSeconds >= MAX_BASELINE_SECONDS,
    ) ?? track[track.length - 1];
  return {
    speed: getDistanceMeters(origin, point) / (point.timeSeconds - origin.timeSeconds),
    headingDegrees: getBearingDegrees(origin, point),
  };
}

/** `fix` must be later than the fix of `previous`. */
export function updateMotion(previous: Motion | null, fix: PositionFix): Motion {
  const point = { lat: fix.lat, lon: fix.lon, timeSeconds: Date.parse(fix.time) / 1000 };
  const track = previous?.track ?? [];
  const derived = deriveVelocity(track, point);
  const speed = fix.speed ?? derived?.speed ?? null;
  const hasHeading = speed !== null && speed >= MIN_HEADING_SPEED_METERS_PER_SECOND;

  const elapsedSeconds = previous ? point.timeSeconds - previous.point.timeSeconds : 0;
  // A reported speed is instantaneous; a derived one is already the mean over the interval.
  const meanSpeed = fix.speed === null ? speed : (fix.speed + (previous?.speed ?? fix.speed)) / 2;
  const travelledMeters = (meanSpeed ?? 0) * elapsedSeconds;
  const slowMeters =
    speed !== null && speed > MAX_WALKING_SPEED_METERS_PER_SECOND
      ? 0
      : (previous?.slowMeters ?? MIN_WALKING_DISTANCE_METERS) + travelledMeters;

  return {
    point,
    accuracyMeters: Math.max(MIN_ACCURACY_METERS, fix.accuracy ?? DEFAULT_ACCURACY_METERS),
    speed,
    isSpeedReported: fix.speed !== null,
    headingDegrees: hasHeading ? (fix.heading ?? derived?.headingDegrees ?? null) : null,
    isHeadingReported: fix.heading !== null,
    elapsedSeconds,
    travelledMeters,
    isStanding: meanSpeed !== null && meanSpeed < MAX_STANDING_SPEED_METERS_PER_SECOND,
    travelMode: slowMeters >= MIN_WALKING_DISTANCE_METERS ? 'foot' : 'vehicle',
    slowMeters,
    track: [point, ...track].slice(0, MAX_TRACK_POINT_COUNT),
  };
}
