import type { PositionFix } from '../position/positionFix';
import type { RoadLink } from '../road/roadLink';
import { type Candidate, findCandidates } from './candidates';
import { type Hypothesis, updateHypotheses } from './continuity';
import { canFollowFix, isRedelivered, sanitizeFix } from './fixValidation';
import { getLaneSide } from './laneSide';
import type { LinkIndex } from './linkIndex';
import { type Motion, updateMotion } from './motion';
import { createOverride, type Override, updateOverride } from './override';
import { isSameRoad } from './roadIdentity';
import type { RoadMatch, RoadOption } from './roadMatch';
import { getScore } from './score';

/** Everything that the matcher remembers between fixes, as plain data. */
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
  hypotheses: Hypothesis[];
  override: Override | null;
}

export const INITIAL_MATCHER_STATE: MatcherState = {
  fix: null,
  match: null,
  alternative: null,
  wasOverrideReleased: false,
  unconfirmedFix: null,
  motion: null,
  hypotheses: [],
  override: null,
};

function sumProbability(hypotheses: Hypothesis[]): number {
  return hypotheses.reduce((sum, { probability }) => sum + probability, 0);
}

function matchMotion(state: MatcherState, motion: Motion, linkIndex: LinkIndex): MatcherState {
  const candidates = findCandidates(motion.point, linkIndex);
  const hypotheses = updateHypotheses(state.hypotheses, motion, candidates, linkIndex);
  const getLinkHypotheses = ({ link }: Candidate): Hypothesis[] =>
    hypotheses.filter((hypothesis) => hypothesis.link.id === link.id);
  const scoreCandidate = (candidate: Candidate): number =>
    getScore(candidate, motion.headingDegrees, sumProbability(getLinkHypotheses(candidate)));
  const override = state.override && updateOverride(state.override, motion, linkIndex);
  const wasOverrideReleased = state.override !== null && override === null;
  const nextState = { ...state, motion, hypotheses, override, wasOverrideReleased };

  const best =
    override?.position ?? candidates.sort((a, b) => scoreCandidate(b) - scoreCandidate(a))[0];
  if (!best) return { ...nextState, match: null };

  const { link, fraction, point, distanceMeters } = best;
  const linkHypotheses = getLinkHypotheses(best);
  const direction =
    linkHypotheses.find(({ probability }) => probability > 0.9 * sumProbability(linkHypotheses))
      ?.direction ?? null;
  const roadHypotheses = hypotheses.filter((hypothesis) => isSameRoad(hypothesis.link, link));
  const confidence = Math.min(1, sumProbability(roadHypotheses));
  const side = getLaneSide(best, direction, motion);
  const mode = override ? 'manual' : 'auto';
  return {
    ...nextState,
    match: { link, fraction, point, distanceMeters, mode, confidence, side, direction },
  };
}

function acceptFix(state: MatcherState, fix: PositionFix, linkIndex: LinkIndex): MatcherState {
  const motion = updateMotion(state.motion, fix);
  const completedFix = { ...fix, speed: motion.speed, heading: motion.headingDegrees };
  return matchMotion({ ...state, fix: completedFix, unconfirmedFix: null }, motion, linkIndex);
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
  return state.motion ? matchMotion(state, state.motion, linkIndex) : state;
}

/** Pins the road and carriageway of `link`. Does nothing before the first fix. */
export function pinRoad(state: MatcherState, link: RoadLink, linkIndex: LinkIndex): MatcherState {
  const override = state.motion && createOverride(link, state.motion, linkIndex);
  return rematchLastFix({ ...state, override }, linkIndex);
}

export function releaseRoad(state: MatcherState, linkIndex: LinkIndex): MatcherState {
  return rematchLastFix({ ...state, override: null }, linkIndex);
}
