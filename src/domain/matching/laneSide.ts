import type { Candidate } from './candidates';
import { getTrafficDirection } from './directedLink';
import { mayBeStartingToWalk, type Motion } from './motion';
import type { LaneSide, MeterDirection } from './roadMatch';
import { getBearingDegrees, getTurnDegrees } from '../geometry/bearing';
import { RADIANS_PER_DEGREE } from '../geometry/point';
import type { RoadLink } from '../road/roadLink';

/** Traffic keeps right, so the side follows from the carriageway or else from `direction`. */
export function getDrivingSide(link: RoadLink, direction: MeterDirection | null): LaneSide | null {
  const laneDirection = getTrafficDirection(link) ?? direction;
  if (laneDirection === null) return null;
  return laneDirection === 'ascending' ? 'right' : 'left';
}

function getWalkingSide(candidate: Candidate, motion: Motion): LaneSide | null {
  const bearingToFix = getBearingDegrees(candidate.point, motion.point);
  const turnRadians = getTurnDegrees(candidate.bearingDegrees, bearingToFix) * RADIANS_PER_DEGREE;
  const rightMeters = candidate.distanceMeters * Math.sin(turnRadians);
  if (Math.abs(rightMeters) <= motion.accuracyMeters) return null;
  return rightMeters > 0 ? 'right' : 'left';
}

export function getLaneSide(
  candidate: Candidate,
  direction: MeterDirection | null,
  motion: Motion,
): LaneSide | null {
  const { travelDirection, roadType } = candidate.link;
  const isCarriageway = travelDirection !== 'both' && roadType === 'road';
  const mayBeOnFoot = motion.isOnFoot || mayBeStartingToWalk(motion);
  return mayBeOnFoot && !isCarriageway
    ? getWalkingSide(candidate, motion)
    : getDrivingSide(candidate.link, direction);
}
