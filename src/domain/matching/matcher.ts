import { type Ambiguity, updateAmbiguity } from './ambiguity';
import type { Candidate } from './candidates';
import { getSupportedDirection, type PathSummary, summarizePaths } from './continuity';
import {
  EMPTY_PATH_FILTER,
  getPlausibleDistanceMeters,
  type PathFilter,
  relinkPathFilter,
  updatePathFilter,
} from './filter/pathFilter';
import { canFollowFix, isRedelivered, sanitizeFix } from './fixValidation';
import { getLaneSide } from './laneSide';
import type { LinkIndex } from './linkIndex';
import { type Motion, updateMotion } from './motion';
import { createOverride, type Override, updateOverride } from './override';
import type { RoadMatch, RoadOption } from './roadMatch';
import { type Selection, selectLink } from './switching';
import type { PositionFix } from '../position/positionFix';
import type { RoadLink } from '../road/roadLink';

/** Everything that the matcher remembers between fixes. Callers read the first four fields. */
export interface MatcherState {
  /** The last accepted fix, with speed and heading derived where the receiver gave none. */
  fix: PositionFix | null;
  match: RoadMatch | null;
  /** Another road that is about as probable as the matched one. */
  alternative: RoadOption | null;
  /** Whether the call that returned this state released the override automatically. */
  wasOverrideReleased: boolean;
  /** An implausible fix, which is believed if the next one agrees with it. */
  unconfirmedFix: PositionFix | null;
  motion: Motion | null;
  filter: PathFilter;
  selection: Selection | null;
  ambiguity: Ambiguity | null;
  override: Override | null;
}

export const INITIAL_MATCHER_STATE: MatcherState = {
  fix: null,
  match: null,
  alternative: null,
  wasOverrideReleased: false,
  unconfirmedFix: null,
  motion: null,
  filter: EMPTY_PATH_FILTER,
  selection: null,
  ambiguity: null,
  override: null,
};

function createMatch(
  candidate: Candidate,
  { mode, confidence, direction }: Pick<RoadMatch, 'mode' | 'confidence' | 'direction'>,
  motion: Motion,
): RoadMatch {
  const { link, fraction, point, distanceMeters } = candidate;
  const side = getLaneSide(candidate, direction, motion);
  return { link, fraction, point, distanceMeters, mode, confidence, direction, side };
}

function createManualMatch({ candidate, direction }: Override, motion: Motion): RoadMatch {
  return createMatch(candidate, { mode: 'manual', confidence: 1, direction }, motion);
}

function createAutomaticMatch(
  { candidate }: Selection,
  paths: PathSummary,
  motion: Motion,
): RoadMatch {
  const support = paths.supportByLinkId.get(candidate.link.id);
  // The filter assumes that the user is on some road, which a distant fix makes doubtful.
  const onRoadProbability = Math.min(
    1,
    getPlausibleDistanceMeters(motion) / candidate.distanceMeters,
  );
  const confidence = Math.min(1, support?.probability ?? 0) * onRoadProbability;
  const direction = support ? getSupportedDirection(support) : null;
  return createMatch(candidate, { mode: 'auto', confidence, direction }, motion);
}

/** Derives what the user sees from `state.filter`. The automatic choice goes on under a pin. */
function updateMatch(state: MatcherState, motion: Motion, linkIndex: LinkIndex): MatcherState {
  const { hypotheses } = state.filter;
  const paths = summarizePaths(hypotheses, state.selection?.candidate.link.id, motion, linkIndex);
  const selection = selectLink(state.selection, paths, motion, linkIndex);
  const override = state.override && updateOverride(state.override, motion, linkIndex);
  const ambiguity =
    selection && !override
      ? updateAmbiguity(state.ambiguity, selection.candidate.link, hypotheses, paths, motion)
      : null;
  return {
    ...state,
    match: override
      ? createManualMatch(override, motion)
      : selection && createAutomaticMatch(selection, paths, motion),
    alternative: ambiguity?.isOffered ? ambiguity.option : null,
    wasOverrideReleased: state.override !== null && override === null,
    selection,
    ambiguity,
    override,
  };
}

function acceptFix(state: MatcherState, fix: PositionFix, linkIndex: LinkIndex): MatcherState {
  const motion = updateMotion(state.motion, fix);
  const filter = updatePathFilter(state.filter, motion, linkIndex);
  const completedFix = { ...fix, speed: motion.speed, heading: motion.headingDegrees };
  return updateMatch(
    { ...state, fix: completedFix, unconfirmedFix: null, motion, filter },
    motion,
    linkIndex,
  );
}

/** The state after `reportedFix`. If that is rejected, the result has the `fix` of `state`. */
export function matchFix(
  state: MatcherState,
  reportedFix: PositionFix,
  linkIndex: LinkIndex,
): MatcherState {
  const fix = sanitizeFix(reportedFix);
  if (fix === null || (state.fix && isRedelivered(state.fix, fix))) {
    return { ...state, wasOverrideReleased: false };
  }
  if (state.fix === null || canFollowFix(state.fix, fix)) return acceptFix(state, fix, linkIndex);
  if (state.unconfirmedFix && canFollowFix(state.unconfirmedFix, fix)) {
    return acceptFix({ ...INITIAL_MATCHER_STATE, override: state.override }, fix, linkIndex);
  }
  return { ...state, wasOverrideReleased: false, unconfirmedFix: fix };
}

/** Matches the last fix again, after links arrived or were replaced. */
export function rematchLastFix(state: MatcherState, linkIndex: LinkIndex): MatcherState {
  if (state.motion === null) return state;
  const filter = relinkPathFilter(state.filter, state.motion, linkIndex);
  return updateMatch({ ...state, filter }, state.motion, linkIndex);
}

/** Pins the road and carriageway of `link`. Does nothing before the first fix. */
export function pinRoad(state: MatcherState, link: RoadLink, linkIndex: LinkIndex): MatcherState {
  const override = state.motion && createOverride(link, state.motion);
  return rematchLastFix({ ...state, override }, linkIndex);
}

export function releaseRoad(state: MatcherState, linkIndex: LinkIndex): MatcherState {
  return rematchLastFix({ ...state, override: null }, linkIndex);
}
