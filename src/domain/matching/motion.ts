import { getBearingDegrees } from '../geometry/bearing';
import { type GeoPoint, getDistanceMeters, movePoint } from '../geometry/point';
import type { PositionFix } from '../position/positionFix';

/** Below this speed a receiver's heading is noise, and is used nowhere. */
const MIN_HEADING_SPEED_METERS_PER_SECOND = 2;

/** A receiver at rest reports speeds up to this. */
const MAX_STANDING_SPEED_METERS_PER_SECOND = 0.5;

/** Compared with the smoothed speed, because a single reading can double a walker's speed. */
const MAX_WALKING_SPEED_METERS_PER_SECOND = 2.4;
const SPEED_SMOOTHING_SECONDS = 3;

/** A vehicle in a queue seldom creeps further than this without exceeding walking speed. */
const MIN_WALKING_DISTANCE_METERS = 40;

/** Enough to cross the road from a parked vehicle, but more than a vehicle needs to pull away. */
const MIN_POSSIBLE_WALK_METERS = 5;

/** A faster user is in a vehicle, and cannot leave it before it stops or the fixes pause. */
const MIN_VEHICLE_SPEED_METERS_PER_SECOND = 5;
const MIN_UNOBSERVED_STOP_SECONDS = 15;

/** At rest, drift and multipath seldom move the position this fast and far in consecutive fixes. */
const MIN_SUSTAINED_SPEED_METERS_PER_SECOND = 3;
const MIN_SUSTAINED_DISTANCE_PER_ACCURACY = 3;
const SUSTAINED_STEP_COUNT = 3;

/** Assumed where the receiver reports no accuracy. */
const DEFAULT_ACCURACY_METERS = 10;

/** A fix cannot agree with a centre line better than this, however good the receiver is. */
const MIN_ACCURACY_METERS = 3;

/** Speed and heading are derived over the shortest interval in which movement exceeds noise. */
const MIN_BASELINE_METERS = 4;
const MAX_BASELINE_SECONDS = 4;
const MAX_TRACK_POINT_COUNT = 20;

/** A fix that deviates from dead reckoning by more than noise and steering explain is multipath. */
const MAX_NOISE_METERS = 4;
const MAX_ACCELERATION_METERS_PER_SECOND_SQUARED = 4;
const MULTIPATH_DECAY_SECONDS = 4;

interface TrackPoint extends GeoPoint {
  timeSeconds: number;
}

/** What the fixes say about the user's movement, without regard to roads. */
export interface Motion {
  point: TrackPoint;
  accuracyMeters: number;
  /** The likely size of a sudden error, which `accuracyMeters` may not reflect. */
  multipathMeters: number;
  /** Metres per second; null until it is reported or a second fix arrives. */
  speed: number | null;
  isSpeedReported: boolean;
  /** Null below `MIN_HEADING_SPEED_METERS_PER_SECOND`. */
  headingDegrees: number | null;
  isHeadingReported: boolean;
  /** Since the previous fix. */
  elapsedSeconds: number;
  /** Since the previous fix; 0 while standing. */
  travelledMeters: number;
  isOnFoot: boolean;
  /** Whether the user has reached a vehicle's speed since the last stop. */
  isInMovingVehicle: boolean;
  smoothedSpeed: number;
  /** Travelled since the user was last too fast for a walker, or in a moving vehicle. */
  slowMeters: number;
  /** The latest positions, newest first. */
  track: TrackPoint[];
}

function deriveVelocity(
  track: TrackPoint[],
  point: TrackPoint,
): { speed: number; headingDegrees: number } {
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

/** How far `to` is from where `speed` and `headingDegrees` lead from `from`. */
function getDeadReckoningErrorMeters(
  from: TrackPoint,
  to: TrackPoint,
  { speed, headingDegrees }: Motion,
): number {
  if (speed === null) return Infinity;
  const expectedMeters = speed * (to.timeSeconds - from.timeSeconds);
  return headingDegrees === null
    ? Math.abs(getDistanceMeters(from, to) - expectedMeters)
    : getDistanceMeters(movePoint(from, headingDegrees, expectedMeters), to);
}

function estimateMultipathMeters(
  previous: Motion,
  reported: Motion,
  elapsedSeconds: number,
): number {
  if (previous.speed === null) return 0;

  const jumpMeters = Math.min(
    getDeadReckoningErrorMeters(previous.point, reported.point, previous),
    getDeadReckoningErrorMeters(previous.point, reported.point, reported),
  );
  const explainedMeters =
    MAX_NOISE_METERS +
    (MAX_ACCELERATION_METERS_PER_SECOND_SQUARED * elapsedSeconds ** 2) / 2 +
    Math.max(0, previous.accuracyMeters - reported.accuracyMeters);
  const remainingMeters =
    previous.multipathMeters * Math.exp(-elapsedSeconds / MULTIPATH_DECAY_SECONDS);
  return Math.max(remainingMeters, jumpMeters > explainedMeters ? jumpMeters : 0);
}

function getUsableHeading(headingDegrees: number | null, speed: number | null): number | null {
  return speed !== null && speed >= MIN_HEADING_SPEED_METERS_PER_SECOND ? headingDegrees : null;
}

function getAccuracyMeters(fix: PositionFix): number {
  return Math.max(MIN_ACCURACY_METERS, fix.accuracy ?? DEFAULT_ACCURACY_METERS);
}

function isMovementSustained(track: TrackPoint[], accuracyMeters: number): boolean {
  const origin = track.at(SUSTAINED_STEP_COUNT);
  // Between sparser fixes, a vehicle can have stopped after driving most of the interval.
  if (!origin || track[0].timeSeconds - origin.timeSeconds > MAX_BASELINE_SECONDS) return false;

  const distanceMeters = getDistanceMeters(origin, track[0]);
  if (distanceMeters < MIN_SUSTAINED_DISTANCE_PER_ACCURACY * accuracyMeters) return false;
  return track.slice(0, SUSTAINED_STEP_COUNT).every((point, index) => {
    const { speed } = deriveVelocity([track[index + 1]], point);
    return speed >= MIN_SUSTAINED_SPEED_METERS_PER_SECOND;
  });
}

/** Android sends 0 for an unknown speed or heading, which only `track` can tell from rest. */
function discardFalseZeros(fix: PositionFix, track: TrackPoint[]): PositionFix {
  const hasZero = fix.speed === 0 || fix.heading === 0;
  if (!hasZero || !isMovementSustained(track, getAccuracyMeters(fix))) return fix;
  return { ...fix, speed: fix.speed || null, heading: fix.heading || null };
}

function createMotion(fix: PositionFix, point: TrackPoint): Motion {
  const isOnFoot = (fix.speed ?? 0) <= MAX_WALKING_SPEED_METERS_PER_SECOND;
  return {
    point,
    accuracyMeters: getAccuracyMeters(fix),
    multipathMeters: 0,
    speed: fix.speed,
    isSpeedReported: fix.speed !== null,
    headingDegrees: getUsableHeading(fix.heading, fix.speed),
    isHeadingReported: fix.heading !== null,
    elapsedSeconds: 0,
    travelledMeters: 0,
    isOnFoot,
    isInMovingVehicle: false,
    smoothedSpeed: fix.speed ?? 0,
    slowMeters: isOnFoot ? MIN_WALKING_DISTANCE_METERS : 0,
    track: [point],
  };
}

/** `reportedFix` must be later than the fix of `previous`. */
export function updateMotion(previous: Motion | null, reportedFix: PositionFix): Motion {
  const { lat, lon, time } = reportedFix;
  const point = { lat, lon, timeSeconds: Date.parse(time) / 1000 };
  if (previous === null) return createMotion(reportedFix, point);

  const track = [point, ...previous.track].slice(0, MAX_TRACK_POINT_COUNT);
  const fix = discardFalseZeros(reportedFix, track);
  const motion = createMotion(fix, point);
  const elapsedSeconds = point.timeSeconds - previous.point.timeSeconds;
  const derived = deriveVelocity(previous.track, point);
  const speed = fix.speed ?? derived.speed;
  // A reported speed is instantaneous; a derived one is already the mean over the interval.
  const meanSpeed = fix.speed === null ? speed : (speed + (previous.speed ?? speed)) / 2;
  const travelledMeters =
    meanSpeed < MAX_STANDING_SPEED_METERS_PER_SECOND ? 0 : meanSpeed * elapsedSeconds;
  const smoothedSpeed =
    speed + (previous.smoothedSpeed - speed) * Math.exp(-elapsedSeconds / SPEED_SMOOTHING_SECONDS);
  const canHaveStopped = travelledMeters === 0 || elapsedSeconds >= MIN_UNOBSERVED_STOP_SECONDS;
  const isInMovingVehicle =
    smoothedSpeed > MIN_VEHICLE_SPEED_METERS_PER_SECOND ||
    (previous.isInMovingVehicle && !canHaveStopped);
  const canBeWalking = !isInMovingVehicle && smoothedSpeed <= MAX_WALKING_SPEED_METERS_PER_SECOND;
  const slowMeters = canBeWalking ? previous.slowMeters + travelledMeters : 0;
  return {
    ...motion,
    multipathMeters: estimateMultipathMeters(previous, motion, elapsedSeconds),
    speed,
    headingDegrees: getUsableHeading(fix.heading ?? derived.headingDegrees, speed),
    elapsedSeconds,
    travelledMeters,
    isOnFoot: slowMeters >= MIN_WALKING_DISTANCE_METERS,
    isInMovingVehicle,
    smoothedSpeed,
    slowMeters,
    track,
  };
}

/** Whether the user has begun to move at walking pace, but not yet far enough to rule out a queue. */
export function mayBeStartingToWalk({ isOnFoot, slowMeters, headingDegrees }: Motion): boolean {
  return !isOnFoot && slowMeters >= MIN_POSSIBLE_WALK_METERS && headingDegrees === null;
}
