import { getTileKeysInBounds } from '@/domain/coverage/tile';
import { getBoundsAround } from '@/domain/geometry/bounds';
import type { GeoPoint } from '@/domain/geometry/point';
import type { RoadPoint } from '@/domain/matching/roadMatch';
import type { RoadLink } from '@/domain/road/roadLink';
import {
  findNearestRoad,
  getNearestRoadPoint,
  type NearestRoadFailure,
} from '@/storage/nearestRoad';

import { fetchTiles, RoadRequestError } from '../api/roadRequests';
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

    const tileKeys = getTileKeysInBounds(getBoundsAround(point, SERVER_RADIUS_METERS));
    try {
      // One request per tile, since the server cuts a response short after a dense tile.
      const corridors = await Promise.all(
        tileKeys.map((tileKey) => dispatch(fetchTiles([tileKey], null, signal))),
      );
      const links = corridors.flatMap((corridor) => corridor.links);
      const nearest = getNearestRoadPoint(links.filter(hasMeters), point);
      return nearest !== null && nearest.distanceMeters <= SERVER_RADIUS_METERS
        ? nearest
        : 'missingData';
    } catch (error) {
      if (error instanceof RoadRequestError) return 'missingData';
      throw error;
    }
  };
}
