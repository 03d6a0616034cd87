import { isAwaitingConnection } from '@/domain/coverage/county';
import { getTileKey, type TileKey } from '@/domain/coverage/tile';
import { waitForDelay } from '@/services/clock';

import { createChangePredicate } from './createChangePredicate';
import { selectCanSyncRoads, selectIsOnline } from '../selectors/roadDataSelectors';
import { selectReading } from '../slices/positionSlice';
import {
  catalogRestored,
  selectCounties,
  selectCountyActivities,
  selectIsServerReachable,
  selectNoDataTileKey,
  selectOfferedCountyNumber,
  tileCountyFound,
} from '../slices/roadDataSlice';
import { selectIsConnected, selectIsForeground, startupCompleted } from '../slices/systemSlice';
import type { ListenerApi, RootState, StartListening } from '../storeTypes';
import { readRoadStorage, refreshCatalog, saveCatalog } from '../thunks/catalogThunks';

const REFRESH_INTERVAL_MS = 5 * 60_000;
const RECONNECT_INTERVAL_MS = 30_000;

function selectShouldPoll(state: RootState): boolean {
  return selectCanSyncRoads(state) && selectIsForeground(state) && selectIsConnected(state);
}

/** Whether the badge, a county offer or a stopped download depends on the next refresh. */
function selectIsAwaitingServer(state: RootState): boolean {
  return (
    !selectIsOnline(state) ||
    (selectNoDataTileKey(state) !== null && selectOfferedCountyNumber(state) === null) ||
    Object.values(selectCountyActivities(state)).some(isAwaitingConnection)
  );
}

function selectCurrentTileKey(state: RootState): TileKey | null {
  const reading = selectReading(state);
  return reading && getTileKey(reading.fix);
}

function selectIsDataMissing(state: RootState): boolean {
  return selectReading(state)?.roadData === 'missing';
}

function selectTileKeyMissingOffline(state: RootState): TileKey | null {
  return selectIsDataMissing(state) && !selectIsOnline(state) ? selectCurrentTileKey(state) : null;
}

/** In a downloaded county, this is the only request that tells whether the server is reachable. */
async function pollCatalog({ dispatch, extra, getState, signal }: ListenerApi): Promise<void> {
  let ageMs = Infinity;
  while (!signal.aborted) {
    if (ageMs >= REFRESH_INTERVAL_MS || selectIsAwaitingServer(getState())) {
      await dispatch(refreshCatalog());
      ageMs = 0;
    }
    await waitForDelay(extra.services.clock, RECONNECT_INTERVAL_MS, signal);
    ageMs += RECONNECT_INTERVAL_MS;
  }
}

export function addCatalogListeners(startListening: StartListening): void {
  startListening({
    actionCreator: startupCompleted,
    async effect(_action, { dispatch, extra }) {
      await dispatch(readRoadStorage());
      dispatch(catalogRestored(await extra.storage.roads.getCatalog()));
    },
  });
  startListening({
    predicate: createChangePredicate(selectShouldPoll),
    async effect(_action, api) {
      api.cancelActiveListeners();
      if (selectShouldPoll(api.getState())) await pollCatalog(api);
    },
  });
  // Online without a county list, Offline areas shows a spinner, so a request must be under way.
  startListening({
    predicate: createChangePredicate(selectIsServerReachable),
    async effect(_action, { dispatch, getState }) {
      const isListMissing = selectCounties(getState()).length === 0;
      if (isListMissing && selectIsOnline(getState())) await dispatch(refreshCatalog());
    },
  });
  startListening({
    predicate: createChangePredicate(selectTileKeyMissingOffline),
    async effect(_action, { dispatch, getState }) {
      const noDataTileKey = selectTileKeyMissingOffline(getState());
      if (noDataTileKey !== null) await dispatch(saveCatalog({ noDataTileKey }));
    },
  });
  startListening({
    predicate: createChangePredicate(selectCurrentTileKey, selectIsDataMissing),
    async effect(_action, { dispatch, extra, getState }) {
      const reading = selectReading(getState());
      dispatch(tileCountyFound(reading && (await extra.storage.roads.getCountyAt(reading.fix))));
    },
  });
}
