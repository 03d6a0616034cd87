import type { GeoPoint } from '../geometry/point';
import { formatReference } from '../reference/formatReference';
import type { ReferencePoint } from '../reference/resolveReference';
import { getReference } from '../reference/roadReference';
import type { SavedReference } from '../saved/savedReference';

export interface NavigationTarget extends GeoPoint {
  /** The name of a saved reference. */
  name: string | null;
  /** Null for a point that was given as coordinates. */
  referenceText: string | null;
  /** The link that the target is on, which tells a bridge from the road beneath it. */
  linkId: string | null;
}

export function createReferenceTarget(referencePoint: ReferencePoint): NavigationTarget {
  const referenceText = formatReference(getReference(referencePoint));
  return { ...referencePoint.point, name: null, referenceText, linkId: referencePoint.link.id };
}

/** Coordinates do not say which of two stacked roads is meant, so the target has no link. */
export function createPointTarget({ lat, lon }: GeoPoint): NavigationTarget {
  return { lat, lon, name: null, referenceText: null, linkId: null };
}

export function createSavedTarget({
  name,
  position: { point, road },
}: SavedReference): NavigationTarget {
  return {
    ...createPointTarget(point),
    name,
    referenceText: road?.referenceText || null,
    linkId: road?.linkId ?? null,
  };
}
