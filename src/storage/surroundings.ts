import { getBoundsAround } from '@/domain/geometry/bounds';
import { isInNorway } from '@/domain/geometry/norway';
import type { GeoPoint } from '@/domain/geometry/point';
import { projectOntoPolyline } from '@/domain/geometry/polyline';
import { CANDIDATE_RADIUS_METERS } from '@/domain/matching/candidates';
import { createLinkIndex, type LinkIndex } from '@/domain/matching/linkIndex';
import type { PositionReading } from '@/domain/position/position';

import type { AppStorage } from './appStorage';

/** A position this near a Norwegian road is supported even beyond the border polygon. */
const BORDER_TOLERANCE_METERS = 2000;

export type RoadStorage = Pick<AppStorage, 'roads' | 'nearbyLinks'>;

export interface Surroundings {
  roadData: PositionReading['roadData'];
  /** Empty unless the data is complete: with some roads missing, a neighbouring road would match. */
  linkIndex: LinkIndex;
}

async function isSupported({ roads }: RoadStorage, point: GeoPoint): Promise<boolean> {
  if (isInNorway(point)) return true;
  const links = await roads.getLinksInBounds(getBoundsAround(point, BORDER_TOLERANCE_METERS));
  return links.some(
    (link) => projectOntoPolyline(link.geometry, point).distanceMeters <= BORDER_TOLERANCE_METERS,
  );
}

/** The links that a fix at `point` may be matched to. */
export async function loadSurroundings(
  storage: RoadStorage,
  point: GeoPoint,
): Promise<Surroundings> {
  const { roads, nearbyLinks } = storage;
  const isComplete = await roads.isComplete(getBoundsAround(point, CANDIDATE_RADIUS_METERS));
  const linkIndex = isComplete ? await nearbyLinks.getLinkIndex(point) : createLinkIndex([]);
  // A nearby link already proves support, so most fixes skip the border polygon.
  if (linkIndex.links.length === 0 && !(await isSupported(storage, point))) {
    return { roadData: 'outsideNorway', linkIndex };
  }
  return { roadData: isComplete ? 'complete' : 'missing', linkIndex };
}
