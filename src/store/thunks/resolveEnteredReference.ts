import { getDistanceMeters } from '@/domain/geometry/point';
import { isOppositeCarriageway } from '@/domain/matching/roadIdentity';
import type { RoadReference } from '@/domain/reference/roadReference';
import {
  getApproximatePoint,
  getSnapshotPosition,
  type PositionSnapshot,
  type RecordedPosition,
  recordManualPosition,
} from '@/domain/saved/recordedPosition';
import { resolveStoredReference } from '@/storage/storedReference';

import type { ReferenceLookup } from './lookUpReference';
import type { AppThunk } from '../storeTypes';

type EntryResolution =
  { status: 'found'; position: RecordedPosition } | Exclude<ReferenceLookup, { status: 'found' }>;

/**
 * Finds `reference` in the stored roads, since a tunnel seldom has coverage. Of several points, it
 * takes the nearest one that is not on the opposite carriageway of `snapshot`.
 */
export function resolveEnteredReference(
  reference: RoadReference,
  snapshot: PositionSnapshot,
): AppThunk<Promise<EntryResolution>> {
  return async (_dispatch, _getState, { storage: { roads } }) => {
    const { resolution } = await resolveStoredReference(roads, reference);
    if (resolution.status !== 'found') return resolution;

    const lastRoad = getSnapshotPosition(snapshot)?.road;
    const lastLinks = await roads.getLinksByIds(lastRoad ? [lastRoad.linkId] : []);
    const sameWayPoints = resolution.points.filter(
      ({ link }) => !lastLinks.some((lastLink) => isOppositeCarriageway(lastLink, link)),
    );
    const origin = getApproximatePoint(snapshot);
    const [nearestPoint] = (sameWayPoints.length > 0 ? sameWayPoints : resolution.points).sort(
      (first, second) =>
        getDistanceMeters(origin, first.point) - getDistanceMeters(origin, second.point),
    );
    return { status: 'found', position: recordManualPosition(nearestPoint) };
  };
}
