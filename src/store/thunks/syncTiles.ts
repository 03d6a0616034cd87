import type { TileChanges } from '@/domain/coverage/roadChanges';
import type { TileKey } from '@/domain/coverage/tile';

import { fetchTiles } from '../api/roadRequests';
import type { AppThunk } from '../storeTypes';

/** Resolves to those of `tileKeys` that fitted in the response. */
export function syncTiles(
  tileKeys: TileKey[],
  signal?: AbortSignal,
): AppThunk<Promise<TileChanges['tiles']>> {
  return (dispatch, _getState, { services, storage }) =>
    storage.roads.syncTiles(
      tileKeys,
      (since) => dispatch(fetchTiles(tileKeys, since, signal)),
      services.clock.getTimeMs(),
    );
}
