import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { isCheckDue } from '@/domain/license/license';
import { waitForDelay } from '@/services/clock';
import { saveSession } from '@/storage/sessionStorage';

import { createChangePredicate } from './createChangePredicate';
import {
  accountDeleted,
  deviceTimeRead,
  licenseInvalidated,
  selectIsLockUnchecked,
  selectSession,
  selectUserId,
  sessionRestored,
} from '../slices/sessionSlice';
import { selectIsConnected, selectIsForeground } from '../slices/systemSlice';
import type { ListenerApi, StartListening } from '../storeTypes';
import { removeDeletedAccount } from '../thunks/accountDeletionThunks';
import { checkLicense } from '../thunks/sessionThunks';

/** Also the interval at which a due license check is retried. */
const CLOCK_READ_INTERVAL_MS = 60_000;

async function trackLicenseTime({ dispatch, extra, getState, signal }: ListenerApi): Promise<void> {
  const { clock } = extra.services;
  while (!signal.aborted && selectUserId(getState()) !== null) {
    dispatch(deviceTimeRead(clock.getTimeMs()));
    await waitForDelay(clock, CLOCK_READ_INTERVAL_MS, signal);
  }
}

export function addSessionListeners(startListening: StartListening): void {
  // Writes are serialized, so that a slow one cannot restore the token after a sign-out.
  const storageMutex = new Mutex();
  startListening({
    predicate: createChangePredicate(selectSession),
    effect: (_action, { extra, getState }) =>
      storageMutex.runExclusive(() =>
        saveSession(extra.services.secureStore, selectSession(getState())),
      ),
  });

  startListening({
    // Timers stop while the app is suspended, so the clock is also read when it resumes.
    predicate: createChangePredicate(selectUserId, selectIsForeground, selectIsConnected),
    async effect(_action, api) {
      api.cancelActiveListeners();
      await trackLicenseTime(api);
    },
  });

  const checkMutex = new Mutex();
  startListening({
    predicate(action, state) {
      const session = selectSession(state);
      if (session === null) return false;
      if (deviceTimeRead.match(action)) {
        return isCheckDue(session.license) || selectIsLockUnchecked(state);
      }
      return isAnyOf(sessionRestored, licenseInvalidated)(action);
    },
    async effect(_action, { dispatch }) {
      if (!checkMutex.isLocked()) await checkMutex.runExclusive(() => dispatch(checkLicense()));
    },
  });

  startListening({
    actionCreator: accountDeleted,
    async effect({ payload: userId }, { dispatch, subscribe, unsubscribe }) {
      // Each pending request reports the same deletion.
      unsubscribe();
      await dispatch(removeDeletedAccount(userId));
      subscribe();
    },
  });
}
