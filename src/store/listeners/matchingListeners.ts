import { Mutex } from 'async-mutex';

import { sanitizeFix } from '@/domain/matching/fixValidation';
import type { LinkIndex } from '@/domain/matching/linkIndex';
import {
  INITIAL_MATCHER_STATE,
  type MatcherState,
  matchFix,
  pinRoad,
  releaseRoad,
  rematchLastFix,
} from '@/domain/matching/matcher';
import { getRoadOptions } from '@/domain/matching/roadOptions';
import { type FixTiming, getFixTiming } from '@/domain/position/fixTiming';
import { getHighlightPolyline } from '@/domain/position/highlightPolyline';
import type { PositionFix } from '@/domain/position/positionFix';
import { loadSurroundings, type Surroundings } from '@/storage/surroundings';

import { createChangePredicate } from './createChangePredicate';
import { noticeRaised } from '../notice';
import {
  fixReceived,
  positionCleared,
  positionUpdated,
  roadOptionsRequested,
  roadOptionsUpdated,
  roadPinned,
  roadReleased,
  selectIsChoosingRoad,
  selectLocationAccess,
  selectRoadOptions,
} from '../slices/positionSlice';
import { selectHasAccess } from '../slices/sessionSlice';
import { selectTranslator } from '../slices/settingsSlice';
import { storedRoadsChanged } from '../slices/systemSlice';
import type { ListenerApi, RootState, StartListening } from '../storeTypes';

/** Kept outside Redux, because no screen reads the matcher's hypotheses. */
interface Tracking {
  matcher: MatcherState;
  timing: FixTiming | null;
}

type MatcherCommand = (matcher: MatcherState, linkIndex: LinkIndex) => MatcherState;

function selectCanTrack(state: RootState): boolean {
  // The background task delivers fixes before the foreground has checked the access.
  return (
    selectHasAccess(state) && ['granted', 'undetermined'].includes(selectLocationAccess(state))
  );
}

function publishReading(
  { matcher, timing }: Tracking,
  { roadData, linkIndex }: Surroundings,
  { dispatch, getState }: ListenerApi,
): void {
  const { fix, match, alternative } = matcher;
  if (fix === null || timing === null) return;

  const roadPolyline = match && getHighlightPolyline(match, linkIndex);
  dispatch(
    positionUpdated({
      fix,
      measuredAtMs: timing.measuredAtMs,
      roadData,
      match,
      alternative,
      roadPolyline,
    }),
  );

  if (selectIsChoosingRoad(getState())) {
    dispatch(roadOptionsUpdated(getRoadOptions(matcher, linkIndex, selectRoadOptions(getState()))));
  }

  if (matcher.wasOverrideReleased) {
    const t = selectTranslator(getState());
    dispatch(
      noticeRaised({
        tone: 'warning',
        title: t('override.releasedTitle'),
        message: t('override.releasedMessage'),
      }),
    );
  }
}

async function processFix(
  tracking: Tracking,
  fix: PositionFix,
  receivedAtMs: number,
  api: ListenerApi,
): Promise<void> {
  const surroundings = await loadSurroundings(api.extra.storage, fix);
  const previousFix = tracking.matcher.fix;
  tracking.matcher = matchFix(tracking.matcher, fix, surroundings.linkIndex);
  const isRejected = tracking.matcher.fix === previousFix;
  if (isRejected) return;

  tracking.timing = getFixTiming(tracking.timing, fix, receivedAtMs);
  publishReading(tracking, surroundings, api);
}

async function applyCommand(
  tracking: Tracking,
  command: MatcherCommand,
  api: ListenerApi,
): Promise<void> {
  if (tracking.matcher.fix === null) return;
  const surroundings = await loadSurroundings(api.extra.storage, tracking.matcher.fix);
  tracking.matcher = command(tracking.matcher, surroundings.linkIndex);
  publishReading(tracking, surroundings, api);
}

async function listRoadOptions({ matcher }: Tracking, api: ListenerApi): Promise<void> {
  const surroundings = matcher.fix && (await loadSurroundings(api.extra.storage, matcher.fix));
  api.dispatch(
    roadOptionsUpdated(surroundings ? getRoadOptions(matcher, surroundings.linkIndex) : []),
  );
}

export function addMatchingListeners(startListening: StartListening): void {
  const tracking: Tracking = { matcher: INITIAL_MATCHER_STATE, timing: null };
  // Each step waits for storage, and the matcher must see the steps in the order they happened.
  const mutex = new Mutex();

  function enqueueCommand(command: MatcherCommand, api: ListenerApi): Promise<void> {
    return mutex.runExclusive(() => applyCommand(tracking, command, api));
  }

  startListening({
    actionCreator: fixReceived,
    async effect({ payload }, api) {
      const fix = sanitizeFix(payload);
      if (fix === null || !selectCanTrack(api.getState())) return;
      const receivedAtMs = api.extra.services.clock.getTimeMs();
      await mutex.runExclusive(() => processFix(tracking, fix, receivedAtMs, api));
    },
  });
  startListening({
    actionCreator: storedRoadsChanged,
    effect: (_action, api) => enqueueCommand(rematchLastFix, api),
  });
  startListening({
    actionCreator: roadPinned,
    effect: ({ payload: link }, api) =>
      enqueueCommand((matcher, linkIndex) => pinRoad(matcher, link, linkIndex), api),
  });
  startListening({
    actionCreator: roadReleased,
    effect: (_action, api) => enqueueCommand(releaseRoad, api),
  });
  startListening({
    actionCreator: roadOptionsRequested,
    effect: (_action, api) => mutex.runExclusive(() => listRoadOptions(tracking, api)),
  });
  startListening({
    predicate: createChangePredicate(selectCanTrack),
    effect: (_action, api) =>
      mutex.runExclusive(() => {
        tracking.matcher = INITIAL_MATCHER_STATE;
        api.dispatch(positionCleared());
      }),
  });
}
