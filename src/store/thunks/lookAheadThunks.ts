import { getLookAheadTileKeys, getTilesToRequest } from '@/domain/coverage/lookAhead';
import type { TileKey } from '@/domain/coverage/tile';
import type { PositionReading } from '@/domain/position/position';
import { getRoadPointsAhead } from '@/storage/roads/roadAhead';

import { syncTiles } from './syncTiles';
import { selectUnavailableTileKeys, tilesStored } from '../slices/roadDataSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { AppThunk } from '../storeTypes';

/** Those of `tileKeys` that the next request should list, in the same order. */
export function planTileRequest(tileKeys: TileKey[]): AppThunk<Promise<TileKey[]>> {
  return async (_dispatch, getState, { services, storage }) => {
    const unavailableTileKeys = new Set(selectUnavailableTileKeys(getState()));
    const uncoveredTiles = await storage.roads.getUncoveredTiles(
      tileKeys.filter((tileKey) => !unavailableTileKeys.has(tileKey)),
    );
    return getTilesToRequest(uncoveredTiles, services.clock.getTimeMs());
  };
}

/** The tiles of the next request, nearest first; none when everything ahead is stored and fresh. */
export function planLookAhead({ fix, match }: PositionReading): AppThunk<Promise<TileKey[]>> {
  return async (dispatch, getState, { storage }) => {
    const lookAheadMeters = selectSettings(getState()).lookAheadKilometers * 1000;
    const roadPoints =
      fix.heading !== null && match?.direction
        ? await getRoadPointsAhead(
            storage.roads,
            { ...match, direction: match.direction },
            lookAheadMeters,
          )
        : [];
    const tileKeys = new Set([
      ...getLookAheadTileKeys(fix, roadPoints, lookAheadMeters),
      ...(await storage.roads.getInvalidatedTiles()),
    ]);
    return dispatch(planTileRequest([...tileKeys]));
  };
}

export function downloadTiles(tileKeys: TileKey[]): AppThunk {
  return async (dispatch) => {
    const tiles = await dispatch(syncTiles(tileKeys));
    const unavailableTileKeys = tiles.filter((tile) => !tile.isComplete).map(({ key }) => key);
    dispatch(tilesStored({ unavailableTileKeys }));
  };
}
