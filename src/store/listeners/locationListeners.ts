import { waitForDelay } from '@/services/clock';
import type { Unsubscribe } from '@/services/subscription';

import { createChangePredicate } from './createChangePredicate';
import { fixReceived, locationAccessChecked } from '../slices/positionSlice';
import { selectHasAccess } from '../slices/sessionSlice';
import { selectIsForeground } from '../slices/systemSlice';
import type { ListenerApi, RootState, StartListening } from '../storeTypes';

/** Location can be switched in the quick settings, which no event reports. */
const ACCESS_POLL_INTERVAL_MS = 3000;

function selectNeedsFixes(state: RootState): boolean {
  return selectHasAccess(state) && selectIsForeground(state);
}

/** Dispatches fixes whenever access is granted, until the listener is cancelled. */
async function watchLocation({ dispatch, extra, pause, signal }: ListenerApi): Promise<void> {
  const { clock, location } = extra.services;
  if ((await pause(location.getAccess())) === 'undetermined') await location.requestAccess();

  let stopWatching: Unsubscribe | null = null;
  try {
    while (!signal.aborted) {
      const access = await pause(location.getAccess());
      dispatch(locationAccessChecked(access));
      if (access === 'granted') {
        stopWatching ??= await location.watchFixes((fix) => dispatch(fixReceived(fix)));
      } else {
        stopWatching?.();
        stopWatching = null;
      }
      await waitForDelay(clock, ACCESS_POLL_INTERVAL_MS, signal);
    }
  } finally {
    stopWatching?.();
  }
}

export function addLocationListeners(startListening: StartListening): void {
  startListening({
    predicate: createChangePredicate(selectNeedsFixes),
    async effect(_action, api) {
      api.cancelActiveListeners();
      if (selectNeedsFixes(api.getState())) await watchLocation(api);
    },
  });
}
