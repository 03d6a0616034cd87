import { CORRIDOR_STEP_METERS, getPointsAlongBearing } from '@/domain/coverage/lookAhead';
import { getBoundsAround } from '@/domain/geometry/bounds';
import type { GeoPoint } from '@/domain/geometry/point';
import { getPointAtFraction } from '@/domain/geometry/polyline';
import { orientBearing } from '@/domain/matching/directedLink';
import { createLinkIndex } from '@/domain/matching/linkIndex';
import type { MeterDirection } from '@/domain/matching/roadMatch';
import { traceRoad } from '@/domain/matching/roadTrace';
import type { LinkPosition } from '@/domain/road/roadLink';

import type { RoadStore } from './roadStore';

interface DirectedPosition extends LinkPosition {
  direction: MeterDirection;
}

/**
 * Points along the road from `start` to `distanceMeters` ahead. Where the road or the stored data
 * ends, they continue in a straight line, and the next call follows what that line has fetched.
 */
export async function getRoadPointsAhead(
  roadStore: RoadStore,
  start: DirectedPosition,
  distanceMeters: number,
): Promise<GeoPoint[]> {
  const { point, bearingDegrees } = getPointAtFraction(start.link.geometry, start.fraction);
  if (distanceMeters <= 0) return [point];

  const bounds = getBoundsAround(point, CORRIDOR_STEP_METERS);
  const links = await roadStore.getRoadLinksInBounds(start.link.roadNumber, bounds);
  const steps = traceRoad(start, start.direction, CORRIDOR_STEP_METERS, createLinkIndex(links));
  const { link, direction, toFraction: fraction } = steps[steps.length - 1];

  const hasRoadEnded = link.id === start.link.id && fraction === start.fraction;
  if (hasRoadEnded) {
    const travelBearing = orientBearing(bearingDegrees, direction);
    return [point, ...getPointsAlongBearing(point, travelBearing, distanceMeters)];
  }
  const next = { link, direction, fraction };
  const remainingMeters = distanceMeters - CORRIDOR_STEP_METERS;
  return [point, ...(await getRoadPointsAhead(roadStore, next, remainingMeters))];
}
