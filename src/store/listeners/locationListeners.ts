import { waitForDelay } from '@/services/clock';
import type { LocationAccess, LocationService } from '@/services/location';
import type { Unsubscribe } from '@/services/subscription';

import { createChangePredicate } from './createChangePredicate';
import { fixReceived, locationAccessChecked } from '../slices/positionSlice';
import { selectHasAccess } from '../slices/sessionSlice';
import { selectIsForeground } from '../slices/systemSlice';
import type { ListenerApi, RootState, StartListening } from '../storeTypes';

/** Location can be switched in the quick settings, which no event reports. */
const ACCESS_POLL_INTERVAL_MS = 3000;

type AccessCheck = (location: LocationService) => Promise<LocationAccess>;

function selectNeedsFixes(state: RootState): boolean {
  return selectHasAccess(state) && selectIsForeground(state);
}

/**
 * Returns a function that gets the access, after the system prompt if one is due. Android reports
 * an expired "Only this time" as denied, so that state gets one request per launch.
 */
function createAccessCheck(): AccessCheck {
  let hasRequested = false;
  return async (location) => {
    const access = await location.getAccess();
    const shouldRequest = access === 'undetermined' || (access === 'denied' && !hasRequested);
    if (!shouldRequest) return access;
    hasRequested = true;
    return location.requestAccess();
  };
}

/** Dispatches fixes whenever access is granted, until the listener is cancelled. */
async function watchLocation(
  checkAccess: AccessCheck,
  { dispatch, extra, pause, signal }: ListenerApi,
): Promise<void> {
  const { clock, location } = extra.services;
  let stopWatching: Unsubscribe | null = null;
  try {
    while (!signal.aborted) {
      const access = await pause(checkAccess(location));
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
  const checkAccess = createAccessCheck();
  startListening({
    predicate: createChangePredicate(selectNeedsFixes),
    async effect(_action, api) {
      api.cancelActiveListeners();
      if (selectNeedsFixes(api.getState())) await watchLocation(checkAccess, api);
    },
  });
}
