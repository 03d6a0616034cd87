import type { SavedReference } from './savedReference';
import { type GeoPoint, getDistanceMeters } from '../geometry/point';

interface NearbyReference {
  reference: SavedReference;
  distanceMeters: number;
}

export function findNearestReferences(
  references: SavedReference[],
  origin: GeoPoint,
  maxCount: number,
): NearbyReference[] {
  return references
    .map((reference) => ({
      reference,
      distanceMeters: getDistanceMeters(origin, reference.position.point),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, maxCount);
}
