import { LOOK_AHEAD_INTERVAL_MS } from '@/domain/coverage/lookAhead';
import type { TileKey } from '@/domain/coverage/tile';
import type { PositionReading } from '@/domain/position/position';
import { waitForDelay } from '@/services/clock';
import { isDatabaseFullError } from '@/storage/database';

import { createChangePredicate } from './createChangePredicate';
import { RoadRequestError } from '../api/roadRequests';
import { noticeRaised } from '../notice';
import { selectReading } from '../slices/positionSlice';
import { diskFoundFull, selectIsDiskFull } from '../slices/roadDataSlice';
import { selectTranslator } from '../slices/settingsSlice';
import { selectIsConnected } from '../slices/systemSlice';
import type { ListenerApi, StartListening } from '../storeTypes';
import { downloadTiles, planLookAhead } from '../thunks/lookAheadThunks';
import { reportUnexpectedError } from '../thunks/reportUnexpectedError';

/** A run plans the tiles ahead, and sends a request only if some are missing or expired. */
interface Schedule {
  isRunning: boolean;
  runEndedAtMs: number;
  requestEndedAtMs: number;
}

function reportFullDisk({ dispatch, getState }: ListenerApi): void {
  if (selectIsDiskFull(getState())) return;
  dispatch(diskFoundFull());
  const t = selectTranslator(getState());
  dispatch(
    noticeRaised({
      tone: 'danger',
      title: t('lookAhead.notStored'),
      message: t('syncFailure.diskFull'),
    }),
  );
}

async function requestTiles(tileKeys: TileKey[], api: ListenerApi): Promise<void> {
  try {
    await api.dispatch(downloadTiles(tileKeys));
  } catch (error) {
    // The badge shows a failed request, and the next run repeats it.
    if (error instanceof RoadRequestError) return;
    if (isDatabaseFullError(error)) reportFullDisk(api);
    else api.dispatch(reportUnexpectedError(error));
  }
}

function isDue(schedule: Schedule, { roadData }: PositionReading, nowMs: number): boolean {
  // Without data at the position, only the limit on requests is a reason to wait.
  const lastAtMs = roadData === 'missing' ? schedule.requestEndedAtMs : schedule.runEndedAtMs;
  // The difference is negative after the clock was set back.
  return !schedule.isRunning && Math.abs(nowMs - lastAtMs) >= LOOK_AHEAD_INTERVAL_MS;
}

async function lookAheadIfDue(
  schedule: Schedule,
  reading: PositionReading,
  api: ListenerApi,
): Promise<void> {
  const { clock } = api.extra.services;
  if (!isDue(schedule, reading, clock.getTimeMs())) return;

  schedule.isRunning = true;
  try {
    const tileKeys = await api.dispatch(planLookAhead(reading));
    if (tileKeys.length === 0) return;
    await requestTiles(tileKeys, api);
    schedule.requestEndedAtMs = clock.getTimeMs();
  } finally {
    schedule.runEndedAtMs = clock.getTimeMs();
    schedule.isRunning = false;
  }
}

export function addLookAheadListeners(startListening: StartListening): void {
  const schedule: Schedule = {
    isRunning: false,
    runEndedAtMs: -Infinity,
    requestEndedAtMs: -Infinity,
  };
  startListening({
    predicate: createChangePredicate(selectReading, selectIsConnected),
    async effect(_action, api) {
      api.cancelActiveListeners();
      const reading = selectReading(api.getState());
      if (reading === null || !selectIsConnected(api.getState())) return;
      // The timer continues the work while no fix arrives, as in a tunnel or at rest.
      while (!api.signal.aborted) {
        await lookAheadIfDue(schedule, reading, api);
        await waitForDelay(api.extra.services.clock, LOOK_AHEAD_INTERVAL_MS, api.signal);
      }
    },
  });
}
