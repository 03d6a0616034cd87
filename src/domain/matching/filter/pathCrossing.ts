import type { GeoPoint } from '../../geometry/point';
import type { RoadLink } from '../../road/roadLink';
import { findCandidates } from '../candidates';
import type { LinkIndex } from '../linkIndex';
import { mayBeStartingToWalk, type Motion } from '../motion';

/** Crossing a verge takes less than this, and the GPS error seldom drifts as far in that time. */
const CROSSING_SECONDS = 12;
const MIN_CROSSING_PER_ACCURACY = 1.2;

/** A crossing is most likely in the first steps from a parked vehicle, so less evidence suffices. */
const MIN_FIRST_CROSSING_PER_ACCURACY = 0.8;

/** A path further from a road than this is told from it by the position alone. */
const MAX_SEPARATION_METERS = 25;

/** Whether one link is a foot and cycle path and the other is not. */
export function isRoadAndPath(a: RoadLink, b: RoadLink): boolean {
  return (a.roadType === 'footCycle') !== (b.roadType === 'footCycle');
}

/** From `point` to the nearest link of the kind of `from`, road or path, and of the other kind. */
function getDistances(
  from: RoadLink,
  point: GeoPoint,
  linkIndex: LinkIndex,
): { originMeters: number; destinationMeters: number } | null {
  const candidates = findCandidates(point, linkIndex, MAX_SEPARATION_METERS);
  const origin = candidates.find(({ link }) => !isRoadAndPath(from, link));
  const destination = candidates.find(({ link }) => isRoadAndPath(from, link));
  if (!origin || !destination) return null;
  return { originMeters: origin.distanceMeters, destinationMeters: destination.distanceMeters };
}

/**
 * Whether the user has just moved sideways from the road `from` to a path, or from the path `from`
 * to a road. The filter alone would take that movement for a drift of the GPS error.
 */
export function hasCrossedVerge(from: RoadLink, motion: Motion, linkIndex: LinkIndex): boolean {
  const { point, track, accuracyMeters, isInMovingVehicle } = motion;
  if (isInMovingVehicle) return false;

  const end = getDistances(from, point, linkIndex);
  if (end === null || end.originMeters <= end.destinationMeters) return false;

  const recent = track.filter(
    ({ timeSeconds }) => point.timeSeconds - timeSeconds <= CROSSING_SECONDS,
  );
  const start = getDistances(from, recent[recent.length - 1], linkIndex);
  if (start === null) return false;

  // Passing a side road or the end of a path changes only one of the two distances.
  const crossedMeters = Math.min(
    end.originMeters - start.originMeters,
    start.destinationMeters - end.destinationMeters,
  );
  const minRatio = mayBeStartingToWalk(motion)
    ? MIN_FIRST_CROSSING_PER_ACCURACY
    : MIN_CROSSING_PER_ACCURACY;
  return crossedMeters >= minRatio * accuracyMeters;
}
