import { getDistanceMeters } from '@/domain/geometry/point';
import type { PositionFix } from '@/domain/position/positionFix';
import {
  type Arrival,
  classifyArrival,
  DEPARTURE_RADIUS_METERS,
  hasReachedTarget,
} from '@/domain/routing/arrival';
import type { NavigationTarget } from '@/domain/routing/target';
import { loadTargetLink } from '@/storage/routePlanning';
import { loadTarget, saveTarget } from '@/storage/targetStorage';

import { createChangePredicate } from './createChangePredicate';
import { noticeRaised } from '../notice';
import {
  arrivalChanged,
  guidanceStarted,
  selectNavigation,
  selectTarget,
} from '../slices/navigationSlice';
import { selectPosition, selectReading, selectShownMatch } from '../slices/positionSlice';
import { sessionRestored } from '../slices/sessionSlice';
import { selectTranslator } from '../slices/settingsSlice';
import type { ListenerApi, RootState, StartListening } from '../storeTypes';

function selectUnreachedTarget(state: RootState): NavigationTarget | null {
  const { target, arrival } = selectNavigation(state);
  return arrival === 'atTarget' ? null : target;
}

async function announceArrival(
  arrival: Arrival,
  { dispatch, getState, extra }: ListenerApi,
): Promise<void> {
  dispatch(arrivalChanged(arrival));
  if (!selectNavigation(getState()).isGuidanceVisible) {
    const t = selectTranslator(getState());
    dispatch(
      noticeRaised(
        arrival === 'atTarget'
          ? { tone: 'success', title: t('arrival.title') }
          : { tone: 'warning', title: t('arrival.nearbyTitle'), message: t(`arrival.${arrival}`) },
      ),
    );
  }
  await extra.services.system.playVibration('alert');
}

async function detectArrival(previousFix: PositionFix | null, api: ListenerApi): Promise<void> {
  const state = api.getState();
  const target = selectUnreachedTarget(state);
  const position = selectPosition(state);
  // An estimated or out-of-date position has no `fix`, and never arrives.
  if (target === null || !('fix' in position)) return;

  if (!hasReachedTarget(target, position.fix, previousFix)) {
    const hasDeparted = getDistanceMeters(position.fix, target) > DEPARTURE_RADIUS_METERS;
    if (hasDeparted && selectNavigation(state).arrival !== null) api.dispatch(arrivalChanged(null));
    return;
  }

  const targetLink = await loadTargetLink(api.extra.storage.roads, target);
  const arrival = classifyArrival(selectShownMatch(state)?.link ?? null, targetLink);
  const isNew = arrival === 'atTarget' || selectNavigation(api.getState()).arrival === null;
  if (isNew && selectUnreachedTarget(api.getState()) === target)
    await announceArrival(arrival, api);
}

export function addNavigationListeners(startListening: StartListening): void {
  startListening({
    predicate: createChangePredicate(selectTarget, selectReading),
    effect: (_action, api) =>
      detectArrival(selectReading(api.getOriginalState())?.fix ?? null, api),
  });

  startListening({
    predicate: createChangePredicate(selectUnreachedTarget),
    effect: (_action, { extra, getState }) =>
      saveTarget(extra.services.preferences, selectUnreachedTarget(getState())),
  });

  startListening({
    actionCreator: sessionRestored,
    async effect(_action, { dispatch, extra }) {
      const target = await loadTarget(extra.services.preferences);
      if (target !== null) dispatch(guidanceStarted(target));
    },
  });
}
