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

import { lookUpReference, type ReferenceLookup } from './lookUpReference';
import type { AppThunk } from '../storeTypes';

type EntryResolution =
  { status: 'found'; position: RecordedPosition } | Exclude<ReferenceLookup, { status: 'found' }>;

/** Of several points, takes the nearest that is not on the carriageway opposite `snapshot`. */
export function resolveEnteredReference(
  reference: RoadReference,
  snapshot: PositionSnapshot,
): AppThunk<Promise<EntryResolution>> {
  return async (dispatch, _getState, { storage: { roads } }) => {
    const stored = await resolveStoredReference(roads, reference);
    // A tunnel seldom has coverage, so the server is asked only as a last resort.
    const isAnswered = stored.resolution.status === 'found' || stored.isConclusive;
    const resolution = isAnswered ? stored.resolution : await dispatch(lookUpReference(reference));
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
