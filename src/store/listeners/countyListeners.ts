import { Mutex } from 'async-mutex';

import { isUsable } from '@/domain/coverage/county';

import { createChangePredicate } from './createChangePredicate';
import { selectCanSyncRoads } from '../selectors/roadDataSelectors';
import {
  countyActivityChanged,
  countyActivityEnded,
  countyDeletionRequested,
  countySyncCancelled,
  countySyncRequested,
  selectCountyActivities,
  selectCountyPackage,
} from '../slices/roadDataSlice';
import type { ListenerApi, StartListening } from '../storeTypes';
import { readRoadStorage } from '../thunks/catalogThunks';
import { syncCounty } from '../thunks/syncCounty';

async function deleteCounty(countyNumber: number, { dispatch, extra }: ListenerApi): Promise<void> {
  dispatch(countyActivityChanged({ countyNumber, activity: { kind: 'deleting' } }));
  try {
    await extra.storage.roads.deleteCounty(countyNumber);
  } finally {
    await dispatch(readRoadStorage());
    dispatch(countyActivityEnded(countyNumber));
  }
}

async function resumePendingTasks({ dispatch, extra }: ListenerApi): Promise<void> {
  for (const { countyNumber, pendingTask } of await extra.storage.roads.getCountyPackages()) {
    if (pendingTask === 'sync') dispatch(countySyncRequested(countyNumber));
    if (pendingTask === 'delete') dispatch(countyDeletionRequested(countyNumber));
  }
}

export function addCountyListeners(startListening: StartListening): void {
  // One county at a time, so that the first is usable as early as possible.
  const queue = new Mutex();
  const controllers = new Map<number, AbortController>();

  function abortSync(countyNumber: number, { dispatch }: ListenerApi): void {
    controllers.get(countyNumber)?.abort();
    dispatch(countyActivityEnded(countyNumber));
  }

  startListening({
    actionCreator: countySyncRequested,
    async effect({ payload: countyNumber }, { dispatch, getState }) {
      const activity = selectCountyActivities(getState())[countyNumber];
      if (activity && activity.kind !== 'failed') return;
      const controller = new AbortController();
      controllers.set(countyNumber, controller);
      await dispatch(syncCounty({ countyNumber, signal: controller.signal }, queue));
    },
  });
  startListening({
    actionCreator: countySyncCancelled,
    async effect({ payload: countyNumber }, api) {
      abortSync(countyNumber, api);
      const isUpdate = isUsable(selectCountyPackage(api.getState(), countyNumber));
      if (isUpdate) await api.extra.storage.roads.cancelCountySync(countyNumber);
      else await deleteCounty(countyNumber, api);
    },
  });
  startListening({
    actionCreator: countyDeletionRequested,
    async effect({ payload: countyNumber }, api) {
      abortSync(countyNumber, api);
      await deleteCounty(countyNumber, api);
    },
  });
  startListening({
    predicate: createChangePredicate(selectCanSyncRoads),
    async effect(_action, api) {
      if (selectCanSyncRoads(api.getState())) await resumePendingTasks(api);
      else for (const countyNumber of controllers.keys()) abortSync(countyNumber, api);
    },
  });
}
