import type { RouteOrigin } from '@/domain/routing/path';
import { getProgress, hasLeftRoute } from '@/domain/routing/progress';
import type { RoadSource } from '@/domain/routing/roadGraph';
import type { Route } from '@/domain/routing/route';
import type { NavigationTarget } from '@/domain/routing/target';
import { waitForDelay } from '@/services/clock';
import { findOrigin, planRoute, type RouteFailure } from '@/storage/routePlanning';

import { createChangePredicate } from './createChangePredicate';
import {
  routeFound,
  routeSearchFailed,
  routeSearchStarted,
  type RouteTracking,
  routeTrackingUpdated,
  selectNavigation,
  selectTarget,
} from '../slices/navigationSlice';
import { selectPosition, selectReading, selectShownMatch } from '../slices/positionSlice';
import type { ListenerApi, RootState, StartListening } from '../storeTypes';
import { reportUnexpectedError } from '../thunks/reportUnexpectedError';

/** Searches that the user is not waiting for take at most a twentieth of the time. */
const REFRESH_DELAY_FACTOR = 20;

/** `immediate`: the user has no usable route. `deferred`: the last result may be out of date. */
function selectSearchNeed(state: RootState): 'immediate' | 'deferred' | null {
  const {
    origin,
    arrival,
    route,
    failure,
    isOffRoute,
    isSearching,
    searchedLinkId,
    hasUnsearchedRoads,
  } = selectNavigation(state);
  if (origin === null || arrival === 'atTarget' || isSearching) return null;
  if (isOffRoute || (route === null && failure === null)) return 'immediate';
  const hasMovedSinceFailure = failure !== null && origin.link.id !== searchedLinkId;
  return hasUnsearchedRoads || hasMovedSinceFailure ? 'deferred' : null;
}

function getRouteTracking(
  state: RootState,
  origin: RouteOrigin | RouteFailure | null,
): RouteTracking {
  const { route, progress: lastProgress, isOffRoute } = selectNavigation(state);
  if (origin === null || 'reason' in origin) {
    return { origin: null, originFailure: origin, progress: lastProgress, isOffRoute };
  }
  const progress = route && getProgress(route, origin, lastProgress?.stepIndex ?? 0);
  const isPinned = selectShownMatch(state)?.mode === 'manual';
  return {
    origin,
    originFailure: null,
    progress: progress ?? lastProgress,
    isOffRoute:
      progress === null &&
      lastProgress !== null &&
      (isPinned || hasLeftRoute(lastProgress, origin)),
  };
}

async function trackRoute(api: ListenerApi): Promise<void> {
  api.cancelActiveListeners();
  const state = api.getState();
  if (selectTarget(state) === null) return;
  const reading = selectReading(state);
  const origin =
    reading &&
    (await api.pause(findOrigin(api.extra.storage.roads, selectShownMatch(state), reading.fix)));
  api.dispatch(routeTrackingUpdated(getRouteTracking(api.getState(), origin)));
}

/** A source that ends the search with the listener, because `pause` then throws. */
function createRoadSource({ extra: { storage, services }, pause }: ListenerApi): RoadSource {
  return {
    getEdgesInBounds: (bounds) => pause(storage.roads.getEdgesInBounds(bounds)),
    getLinksByIds: (linkIds) => pause(storage.roads.getLinksByIds(linkIds)),
    yieldThread: () => pause(waitForDelay(services.clock, 0)),
  };
}

async function searchRoute(
  api: ListenerApi,
  origin: RouteOrigin,
  target: NavigationTarget,
): Promise<Route | RouteFailure> {
  try {
    return await api.pause(
      planRoute(api.extra.storage.roads, createRoadSource(api), origin, target),
    );
  } catch (error) {
    if (api.signal.aborted) throw error;
    api.dispatch(reportUnexpectedError(error));
    return { reason: 'unreachable', missingPoint: null };
  }
}

/** The user has moved on from `searchOrigin` while the search ran. */
function publishRoute(api: ListenerApi, route: Route, searchOrigin: RouteOrigin): void {
  const { origin } = selectNavigation(api.getState());
  const progress = (origin && getProgress(route, origin, 0)) ?? getProgress(route, searchOrigin, 0);
  api.dispatch(routeFound({ route, progress }));
}

export function addRouteListeners(startListening: StartListening): void {
  let lastSearch = { endedAtMs: 0, durationMs: 0 };

  startListening({
    predicate: createChangePredicate(selectTarget, selectPosition),
    effect: (_action, api) => trackRoute(api),
  });

  startListening({
    predicate: createChangePredicate(selectSearchNeed),
    async effect(_action, api) {
      api.cancelActiveListeners();
      const { clock } = api.extra.services;
      const need = selectSearchNeed(api.getState());
      if (need === null) return;
      const idleMs = Math.max(0, clock.getTimeMs() - lastSearch.endedAtMs);
      const delayMs = lastSearch.durationMs * REFRESH_DELAY_FACTOR - idleMs;
      if (need === 'deferred' && delayMs > 0)
        await api.pause(waitForDelay(clock, delayMs, api.signal));
      const { origin } = selectNavigation(api.getState());
      if (origin !== null) api.dispatch(routeSearchStarted(origin));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      routeSearchStarted.match(action) || selectTarget(state) !== selectTarget(previousState),
    async effect(_action, api) {
      api.cancelActiveListeners();
      const { target, origin } = selectNavigation(api.getState());
      if (target === null || origin === null) return;

      const { clock } = api.extra.services;
      const startedAtMs = clock.getTimeMs();
      const result = await searchRoute(api, origin, target);
      lastSearch = { endedAtMs: clock.getTimeMs(), durationMs: clock.getTimeMs() - startedAtMs };
      if ('reason' in result) api.dispatch(routeSearchFailed(result));
      else publishRoute(api, result, origin);
    },
  });
}
