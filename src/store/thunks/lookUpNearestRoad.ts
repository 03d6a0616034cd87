import { type GeoPoint, getBoundsAround } from '@/domain/geometry/point';
import type { RoadPoint } from '@/domain/matching/roadMatch';
import type { RoadLink } from '@/domain/road/roadLink';
import {
  findNearestRoad,
  getNearestRoadPoint,
  type NearestRoadFailure,
} from '@/storage/nearestRoad';

import type { Corridor } from '../api/generatedApi';
import { requestApi } from '../api/requestApi';
import type { AppThunk } from '../storeTypes';

const SERVER_RADIUS_METERS = 250;

export type NearestRoadLookup = RoadPoint | NearestRoadFailure;

function hasMeters(link: RoadLink): boolean {
  return link.fromMeter !== null;
}

/** Finds the nearest point with a reference in the stored roads, and otherwise through the server. */
export function lookUpNearestRoad(
  point: GeoPoint,
  signal: AbortSignal,
): AppThunk<Promise<NearestRoadLookup>> {
  return async (dispatch, _getState, { storage }) => {
    const stored = await findNearestRoad(storage.roads, point, hasMeters);
    if (stored !== 'missingData') return stored;

    const { west, south, east, north } = getBoundsAround(point, SERVER_RADIUS_METERS);
    const { data } = await dispatch(
      requestApi<Corridor>(
        {
          url: '/roads/corridor',
          params: { bbox: [west, south, east, north].join() },
        },
        signal,
      ),
    );
    const nearest = getNearestRoadPoint(data?.links.filter(hasMeters) ?? [], point);
    return nearest !== null && nearest.distanceMeters <= SERVER_RADIUS_METERS
      ? nearest
      : 'missingData';
  };
}
