import { type GeoPoint, getDistanceMeters } from '../geometry/point';
import { projectOntoPolyline, toVertex } from '../geometry/polyline';
import { isOppositeCarriageway, isSameRoad } from '../matching/roadIdentity';
import type { PositionFix } from '../position/positionFix';
import type { RoadLink } from '../road/roadLink';

export const ARRIVAL_RADIUS_METERS = 25;

/** Beyond this distance the user is no longer at a target that was reached. */
export const DEPARTURE_RADIUS_METERS = 100;

/** Over a longer gap, the line between two fixes says little about the way that was driven. */
const MAX_FIX_GAP_MS = 15_000;

/** Each value but `atTarget` means that the user is near the target, but not on its road. */
export type Arrival = 'atTarget' | 'otherCarriageway' | 'offBridge' | 'offTunnel' | 'otherRoad';

/** Whether the user is within 25 m of `target`, or passed that close since `previousFix`. */
export function hasReachedTarget(
  target: GeoPoint,
  fix: PositionFix,
  previousFix: PositionFix | null,
): boolean {
  const isContinuous =
    previousFix !== null && Date.parse(fix.time) - Date.parse(previousFix.time) <= MAX_FIX_GAP_MS;
  const distanceMeters = isContinuous
    ? projectOntoPolyline([toVertex(previousFix), toVertex(fix)], target).distanceMeters
    : getDistanceMeters(fix, target);
  return distanceMeters <= ARRIVAL_RADIUS_METERS;
}

/** Without both links there is no evidence of another road. */
export function classifyArrival(userLink: RoadLink | null, targetLink: RoadLink | null): Arrival {
  if (userLink === null || targetLink === null) return 'atTarget';
  if (isSameRoad(userLink, targetLink)) {
    return isOppositeCarriageway(userLink, targetLink) ? 'otherCarriageway' : 'atTarget';
  }
  if (targetLink.structureType === null || targetLink.structureType === userLink.structureType)
    return 'otherRoad';
  return targetLink.structureType === 'bridge' ? 'offBridge' : 'offTunnel';
}
