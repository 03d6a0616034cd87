import { getBoundsAround } from '@/domain/geometry/bounds';
import type { GeoPoint } from '@/domain/geometry/point';
import { projectOntoPolyline } from '@/domain/geometry/polyline';
import type { RoadPoint } from '@/domain/matching/roadMatch';
import type { RoadLink } from '@/domain/road/roadLink';

import type { RoadStore } from './roads/roadStore';

/** The search widens in steps, so that it reads few links in a town. */
const SEARCH_RADII_METERS = [50, 150, 400, 1000, 2500, 5000];

export type NearestRoadFailure = 'missingData' | 'noRoadNearby';

export function getNearestRoadPoint(links: RoadLink[], origin: GeoPoint): RoadPoint | null {
  let nearest: RoadPoint | null = null;
  for (const link of links) {
    const { point, fraction, distanceMeters } = projectOntoPolyline(link.geometry, origin);
    if (nearest === null || distanceMeters < nearest.distanceMeters) {
      nearest = { link, point, fraction, distanceMeters };
    }
  }
  return nearest;
}

/** The nearest point on an eligible link. Where a nearer link could be missing, there is none. */
export async function findNearestRoad(
  roads: RoadStore,
  point: GeoPoint,
  isEligible: (link: RoadLink) => boolean,
): Promise<RoadPoint | NearestRoadFailure> {
  for (const radiusMeters of SEARCH_RADII_METERS) {
    const links = await roads.getLinksInBounds(getBoundsAround(point, radiusMeters));
    const nearest = getNearestRoadPoint(links.filter(isEligible), point);
    const searchedMeters = Math.min(radiusMeters, nearest?.distanceMeters ?? Infinity);
    if (!(await roads.isComplete(getBoundsAround(point, searchedMeters)))) return 'missingData';
    if (nearest !== null && nearest.distanceMeters <= radiusMeters) return nearest;
  }
  return 'noRoadNearby';
}
