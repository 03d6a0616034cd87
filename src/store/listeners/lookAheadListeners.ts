import { LOOK_AHEAD_INTERVAL_MS } from '@/domain/coverage/lookAhead';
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

interface Schedule {
  isRunning: boolean;
  lastPlanAtMs: number;
  lastRequestAtMs: number;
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

async function lookAheadIfDue(
  schedule: Schedule,
  reading: PositionReading,
  api: ListenerApi,
): Promise<void> {
  const nowMs = api.extra.services.clock.getTimeMs();
  // Without data at the position, only the limit on requests is a reason to wait.
  const lastRunAtMs =
    reading.roadData === 'missing' ? schedule.lastRequestAtMs : schedule.lastPlanAtMs;
  if (schedule.isRunning || Math.abs(nowMs - lastRunAtMs) < LOOK_AHEAD_INTERVAL_MS) return;

  schedule.isRunning = true;
  schedule.lastPlanAtMs = nowMs;
  try {
    const tileKeys = await api.dispatch(planLookAhead(reading));
    if (tileKeys.length === 0) return;
    schedule.lastRequestAtMs = nowMs;
    await api.dispatch(downloadTiles(tileKeys));
  } catch (error) {
    // The badge shows a failed request, and the next run repeats it.
    if (error instanceof RoadRequestError) return;
    if (!isDatabaseFullError(error)) throw error;
    reportFullDisk(api);
  } finally {
    schedule.isRunning = false;
  }
}

export function addLookAheadListeners(startListening: StartListening): void {
  const schedule: Schedule = {
    isRunning: false,
    lastPlanAtMs: -Infinity,
    lastRequestAtMs: -Infinity,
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
