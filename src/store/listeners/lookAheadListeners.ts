import { Mutex } from 'async-mutex';

import { getPositionTileKeys, LOOK_AHEAD_INTERVAL_MS } from '@/domain/coverage/lookAhead';
import { getTileKey, type TileKey } from '@/domain/coverage/tile';
import { isMoving } from '@/domain/position/fixTiming';
import type { PositionReading } from '@/domain/position/position';
import { waitForDelay } from '@/services/clock';

import { createChangePredicate } from './createChangePredicate';
import { selectReading } from '../slices/positionSlice';
import { selectIsConnected, selectIsForeground } from '../slices/systemSlice';
import type { ListenerApi, RootState, StartListening } from '../storeTypes';
import { downloadTiles, planLookAhead, planTileRequest } from '../thunks/lookAheadThunks';
import { reportRoadError } from '../thunks/reportRoadError';

/** A position needs up to four tiles, and in a city a response can hold only one. */
const POSITION_REQUEST_COUNT = 4;
const POSITION_REQUEST_INTERVAL_MS = 400;

/** A run plans the tiles ahead, and sends a request only if some are missing or expired. */
interface Schedule {
  /** Held from planning a request until its tiles are stored, so that none is requested twice. */
  mutex: Mutex;
  runEndedAtMs: number;
  requestEndedAtMs: number;
}

function requestTiles(tileKeys: TileKey[], { dispatch }: ListenerApi): Promise<void> {
  return dispatch(downloadTiles(tileKeys)).catch((error) => dispatch(reportRoadError(error)));
}

function isDue(schedule: Schedule, { roadData }: PositionReading, nowMs: number): boolean {
  // Without data at the position, only the limit on requests is a reason to wait.
  const lastAtMs = roadData === 'missing' ? schedule.requestEndedAtMs : schedule.runEndedAtMs;
  // The difference is negative after the clock was set back.
  return !schedule.mutex.isLocked() && Math.abs(nowMs - lastAtMs) >= LOOK_AHEAD_INTERVAL_MS;
}

async function runLookAhead(
  schedule: Schedule,
  reading: PositionReading,
  api: ListenerApi,
): Promise<void> {
  const { clock } = api.extra.services;
  try {
    const tileKeys = await api.dispatch(planLookAhead(reading));
    if (tileKeys.length === 0) return;
    await requestTiles(tileKeys, api);
    schedule.requestEndedAtMs = clock.getTimeMs();
  } finally {
    schedule.runEndedAtMs = clock.getTimeMs();
  }
}

/** The tile of a user who has no data and is not known to be moving. */
function selectTileKeyMissingAtRest(state: RootState): TileKey | null {
  const reading = selectReading(state);
  if (reading?.roadData !== 'missing' || !selectIsConnected(state)) return null;
  const { fix } = reading;
  return fix.speed === null || !isMoving(fix) ? getTileKey(fix) : null;
}

async function requestPositionTiles(api: ListenerApi): Promise<void> {
  const reading = selectReading(api.getState());
  if (reading === null || api.signal.aborted) return;
  const tileKeys = await api.dispatch(planTileRequest(getPositionTileKeys(reading.fix)));
  if (tileKeys.length > 0) await requestTiles(tileKeys, api);
}

export function addLookAheadListeners(startListening: StartListening): void {
  const mutex = new Mutex();
  const schedule: Schedule = { mutex, runEndedAtMs: -Infinity, requestEndedAtMs: -Infinity };
  startListening({
    predicate: createChangePredicate(selectReading, selectIsConnected),
    async effect(_action, api) {
      api.cancelActiveListeners();
      const { clock } = api.extra.services;
      const reading = selectReading(api.getState());
      if (reading === null || !selectIsConnected(api.getState())) return;
      // The timer continues the work while no fix arrives, as in a tunnel or at rest.
      while (!api.signal.aborted) {
        if (isDue(schedule, reading, clock.getTimeMs())) {
          await mutex.runExclusive(() => runLookAhead(schedule, reading, api));
        }
        await waitForDelay(clock, LOOK_AHEAD_INTERVAL_MS, api.signal);
      }
    },
  });
  // A user at rest is waiting for a reference, so the look-ahead interval does not apply.
  startListening({
    predicate: createChangePredicate(selectTileKeyMissingAtRest, selectIsForeground),
    async effect(_action, api) {
      api.cancelActiveListeners();
      if (selectTileKeyMissingAtRest(api.getState()) === null) return;
      for (let requestCount = 0; requestCount < POSITION_REQUEST_COUNT; requestCount++) {
        await waitForDelay(api.extra.services.clock, POSITION_REQUEST_INTERVAL_MS, api.signal);
        if (api.signal.aborted) return;
        await mutex.runExclusive(() => requestPositionTiles(api));
      }
    },
  });
}
