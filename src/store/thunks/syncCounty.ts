import type { Mutex } from 'async-mutex';

import {
  type CountyActivity,
  isUsable,
  RETRY_DELAYS_MS,
  type SyncFailure,
} from '@/domain/coverage/county';
import { getRequestBatch } from '@/domain/coverage/tile';
import { waitForDelay } from '@/services/clock';
import { isDatabaseFullError } from '@/storage/database';

import { readRoadStorage, saveCatalog } from './catalogThunks';
import { syncTiles } from './syncTiles';
import { fetchCountyPage, RoadRequestError } from '../api/roadRequests';
import { noticeRaised } from '../notice';
import {
  countyActivityChanged,
  countyActivityEnded,
  selectCounties,
  selectCountyName,
  selectCountyPackage,
} from '../slices/roadDataSlice';
import { selectTranslator } from '../slices/settingsSlice';
import type { AppThunk } from '../storeTypes';

interface CountySync {
  countyNumber: number;
  signal: AbortSignal;
}

function setActivity(
  { countyNumber, signal }: CountySync,
  activity: CountyActivity,
): AppThunk<void> {
  return (dispatch) => {
    if (!signal.aborted) dispatch(countyActivityChanged({ countyNumber, activity }));
  };
}

/** Each request has its own three retries, so a long download survives many short gaps. */
function runWithRetries<Result>(
  sync: CountySync,
  operation: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { services }) => {
    for (let retryCount = 0; ; retryCount++) {
      try {
        const result = await operation();
        dispatch(setActivity(sync, { kind: 'syncing' }));
        return result;
      } catch (error) {
        const canRetry = error instanceof RoadRequestError && retryCount < RETRY_DELAYS_MS.length;
        if (!canRetry || sync.signal.aborted) throw error;
        dispatch(setActivity(sync, { kind: 'retrying' }));
        await waitForDelay(services.clock, RETRY_DELAYS_MS[retryCount], sync.signal);
      }
    }
  };
}

function syncPages(sync: CountySync): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    const { countyNumber, signal } = sync;
    const syncNextPage = (): Promise<{ isLastPage: boolean }> =>
      storage.roads.syncCountyPage(countyNumber, (position) =>
        dispatch(fetchCountyPage(countyNumber, position, signal)),
      );

    for (;;) {
      const { isLastPage } = await dispatch(runWithRetries(sync, syncNextPage));
      await dispatch(readRoadStorage());
      if (isLastPage) return;
    }
  };
}

/** Adds the neighbours' roads in shared tiles, so that the county works right up to its border. */
function syncBorderTiles(sync: CountySync): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    const remainingKeys = new Set(await storage.roads.getMissingBorderTiles(sync.countyNumber));

    async function syncNextBatch(): Promise<void> {
      const tileKeys = getRequestBatch([...remainingKeys]);
      const tiles = await dispatch(syncTiles(tileKeys, sync.signal));
      tiles.forEach(({ key }) => remainingKeys.delete(key));
    }

    while (remainingKeys.size > 0) await dispatch(runWithRetries(sync, syncNextBatch));
  };
}

/** The list's token can be older than the one just received, and would then signal an update. */
function copyTokenToCatalog(countyNumber: number): AppThunk {
  return async (dispatch, getState) => {
    const changeToken = selectCountyPackage(getState(), countyNumber)?.lastChangeToken;
    if (!changeToken) return;
    const counties = selectCounties(getState()).map((county) =>
      county.number === countyNumber ? { ...county, changeToken } : county,
    );
    await dispatch(saveCatalog({ counties }));
  };
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof RoadRequestError) {
    const isOutage = error.code === 'unreachable' || error.code === 'database_unavailable';
    return isOutage ? 'connection' : 'server';
  }
  return isDatabaseFullError(error) ? 'diskFull' : 'unexpected';
}

function reportFailure(sync: CountySync, error: unknown): AppThunk<void> {
  return (dispatch, getState) => {
    const failure = classifyFailure(error);
    dispatch(setActivity(sync, { kind: 'failed', failure }));
    if (failure === 'unexpected') console.error(error);
    // It resumes by itself, so the user has nothing to do.
    if (failure === 'connection') return;

    const t = selectTranslator(getState());
    const county = selectCountyName(getState(), sync.countyNumber);
    const title = t('county.failedNotice', { county });
    dispatch(noticeRaised({ tone: 'danger', title, message: t(`syncFailure.${failure}`) }));
  };
}

function reportDownloaded(countyNumber: number): AppThunk<void> {
  return (dispatch, getState) => {
    const t = selectTranslator(getState());
    const county = selectCountyName(getState(), countyNumber);
    dispatch(noticeRaised({ tone: 'success', title: t('county.readyNotice', { county }) }));
  };
}

/**
 * Waits for its turn in `queue`, then continues from the stored cursor or change token until the
 * county is current. Never rejects.
 */
export function syncCounty(sync: CountySync, queue: Mutex): AppThunk {
  return async (dispatch, getState, { services, storage }) => {
    const { countyNumber, signal } = sync;
    const isUpdate = isUsable(selectCountyPackage(getState(), countyNumber));
    try {
      dispatch(setActivity(sync, { kind: 'queued' }));
      await storage.roads.beginCountySync(countyNumber);
      await dispatch(readRoadStorage());
      await queue.runExclusive(async () => {
        dispatch(setActivity(sync, { kind: 'syncing' }));
        await dispatch(syncPages(sync));
        await dispatch(copyTokenToCatalog(countyNumber));
        await dispatch(syncBorderTiles(sync));
      });
      if (signal.aborted) return;

      await storage.roads.finishCountySync(countyNumber, services.clock.getTimeMs());
      await dispatch(readRoadStorage());
      dispatch(countyActivityEnded(countyNumber));
      if (!isUpdate) dispatch(reportDownloaded(countyNumber));
    } catch (error) {
      if (!signal.aborted) dispatch(reportFailure(sync, error));
    }
  };
}
