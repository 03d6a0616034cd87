import { mergeGaussians } from './gaussian';
import {
  enterLink,
  getAlongMeters,
  getAlongUncertaintyMeters,
  type Hypothesis,
  locateHypothesis,
  relinkHypothesis,
  replaceEstimate,
  reverseHypothesis,
  scaleHypothesis,
  sumWeights,
} from './hypothesis';
import { observeMotion, observeRest } from './observation';
import { predictHypothesis } from './prediction';
import { getLinkWeight, getTurns } from './routePrior';
import { createMovePrior, seedHypotheses } from './seeding';
import { getDistanceMeters } from '../../geometry/point';
import { getLinkShape, type LinkIndex } from '../linkIndex';
import type { Motion } from '../motion';

const MAX_HYPOTHESIS_COUNT = 16;
const MIN_PROBABILITY = 1e-6;

/** Bounds the work for one fix after a long gap in a dense network. */
const MAX_BRANCH_COUNT = 200;

/** After a longer gap the user can have taken too many paths to follow. */
const MAX_GAP_SECONDS = 30;

/** A U-turn or reversing, which is possible only at low speed. */
const REVERSALS_PER_SECOND = 0.003;
const MAX_REVERSAL_SPEED_METERS_PER_SECOND = 4;
const ACCELERATION_METERS_PER_SECOND_SQUARED = 2;

/** Unconnected links are considered this often, and at once when no hypothesis explains a fix. */
const SEEDING_INTERVAL_SECONDS = 5;
const MIN_EXPLAINED_LIKELIHOOD = 1e-5;

/** Fixes that stay this far from the best hypothesis for longer than multipath lasts refute it. */
const MAX_ERROR_PER_ACCURACY = 2;
const MAX_HALF_ROAD_WIDTH_METERS = 8;
const MAX_CONFLICT_SECONDS = 8;

/** Lets a new hypothesis right at the fix draw level with a refuted one in one step. */
const REFUTED_SEED_WEIGHT = 10;

/** A Gaussian-sum filter: one Kalman filter for each link and direction that the user may be on. */
export interface PathFilter {
  /** Most probable first. The weights sum to 1. */
  hypotheses: Hypothesis[];
  /** For how long the fixes have been implausibly far from the best hypothesis. */
  conflictSeconds: number;
}

export const EMPTY_PATH_FILTER: PathFilter = { hypotheses: [], conflictSeconds: 0 };

/** The largest distance between a fix and a centre line that error and road width explain. */
export function getPlausibleDistanceMeters(motion: Motion): number {
  return MAX_ERROR_PER_ACCURACY * motion.accuracyMeters + MAX_HALF_ROAD_WIDTH_METERS;
}

function getReversals(hypotheses: Hypothesis[], motion: Motion): Hypothesis[] {
  const maxSpeed =
    MAX_REVERSAL_SPEED_METERS_PER_SECOND +
    ACCELERATION_METERS_PER_SECOND_SQUARED * motion.elapsedSeconds;
  if ((motion.speed ?? 0) > maxSpeed) return [];
  return hypotheses.map((hypothesis) => {
    const reversal = reverseHypothesis(hypothesis);
    const weightRatio = getLinkWeight(reversal, motion) / getLinkWeight(hypothesis, motion);
    return scaleHypothesis(
      reversal,
      REVERSALS_PER_SECOND * motion.elapsedSeconds * Math.min(1, weightRatio),
    );
  });
}

/** Moves each hypothesis along every path that it can have taken, and weighs each by the fix. */
function advanceHypotheses(
  hypotheses: Hypothesis[],
  motion: Motion,
  linkIndex: LinkIndex,
): Hypothesis[] {
  const branches = [...hypotheses, ...getReversals(hypotheses, motion)]
    .filter(({ estimate }) => estimate.weight >= MIN_PROBABILITY)
    .map((hypothesis) => predictHypothesis(hypothesis, motion));
  const rootCount = branches.length;
  const posteriors: Hypothesis[] = [];
  for (let index = 0; index < Math.min(branches.length, MAX_BRANCH_COUNT); index++) {
    const branch = branches[index];
    const posterior = observeMotion(branch, motion, {
      isStartOpen: index < rootCount,
      isEndOpen: false,
    });
    if (posterior) posteriors.push(posterior);

    const reachMeters = getAlongMeters(branch) + getAlongUncertaintyMeters(branch);
    if (reachMeters < getLinkShape(branch.link).lengthMeters) continue;
    for (const turn of getTurns(branch, motion, linkIndex)) {
      if (branch.estimate.weight * turn.probability < MIN_PROBABILITY) continue;
      branches.push(scaleHypothesis(enterLink(branch, turn), turn.probability));
    }
  }
  return posteriors;
}

function compareByWeight(a: Hypothesis, b: Hypothesis): number {
  return b.estimate.weight - a.estimate.weight;
}

/** Keeps one hypothesis per link and direction, drops the improbable, and normalizes the rest. */
function reduceHypotheses(hypotheses: Hypothesis[]): Hypothesis[] {
  const minWeight = MIN_PROBABILITY * sumWeights(hypotheses);
  const probable = hypotheses.filter(({ estimate }) => estimate.weight >= minWeight);
  const merged: Hypothesis[] = [];
  for (const hypothesis of probable.sort(compareByWeight)) {
    const index = merged.findIndex(
      ({ link, direction }) => link === hypothesis.link && direction === hypothesis.direction,
    );
    if (index === -1) merged.push(hypothesis);
    else
      merged[index] = replaceEstimate(
        merged[index],
        mergeGaussians(merged[index].estimate, hypothesis.estimate),
      );
  }
  const kept = merged.sort(compareByWeight).slice(0, MAX_HYPOTHESIS_COUNT);
  const totalWeight = sumWeights(kept);
  return kept.map((hypothesis) => scaleHypothesis(hypothesis, 1 / totalWeight));
}

function isInConflict([best]: Hypothesis[], motion: Motion): boolean {
  if (best === undefined) return false;
  const distanceMeters = getDistanceMeters(locateHypothesis(best).point, motion.point);
  return distanceMeters > getPlausibleDistanceMeters(motion);
}

function relinkHypotheses(hypotheses: Hypothesis[], linkIndex: LinkIndex): Hypothesis[] {
  return hypotheses
    .map((hypothesis) => relinkHypothesis(hypothesis, linkIndex))
    .filter((hypothesis) => hypothesis !== null);
}

/** The hypotheses after a fix, with weights that are not yet normalized. */
function weighHypotheses(filter: PathFilter, motion: Motion, linkIndex: LinkIndex): Hypothesis[] {
  if (filter.hypotheses.length === 0) return seedHypotheses(motion, linkIndex);

  const isRefuted = filter.conflictSeconds >= MAX_CONFLICT_SECONDS;
  const previous =
    motion.elapsedSeconds > MAX_GAP_SECONDS ? [] : relinkHypotheses(filter.hypotheses, linkIndex);
  if (motion.travelledMeters === 0 && previous.length > 0) {
    if (isRefuted) return seedHypotheses(motion, linkIndex);
    return previous.map((hypothesis) => observeRest(predictHypothesis(hypothesis, motion), motion));
  }

  const advanced = advanceHypotheses(previous, motion, linkIndex);
  if (isRefuted)
    return [...advanced, ...seedHypotheses(motion, linkIndex, () => REFUTED_SEED_WEIGHT)];

  const isSeedingDue = motion.point.timeSeconds % SEEDING_INTERVAL_SECONDS < motion.elapsedSeconds;
  const likelihood = sumWeights(advanced);
  if (!isSeedingDue && likelihood >= MIN_EXPLAINED_LIKELIHOOD) return advanced;

  const getMoveWeight = createMovePrior(filter.hypotheses[0].link, motion, linkIndex);
  const minWeight = MIN_PROBABILITY * likelihood;
  return [...advanced, ...seedHypotheses(motion, linkIndex, getMoveWeight, minWeight)];
}

export function updatePathFilter(
  filter: PathFilter,
  motion: Motion,
  linkIndex: LinkIndex,
): PathFilter {
  const hypotheses = reduceHypotheses(weighHypotheses(filter, motion, linkIndex));
  const conflictSeconds = isInConflict(hypotheses, motion)
    ? filter.conflictSeconds + motion.elapsedSeconds
    : 0;
  return { hypotheses, conflictSeconds };
}

/** Moves `filter` onto the links of `linkIndex`, without counting the last fix a second time. */
export function relinkPathFilter(
  filter: PathFilter,
  motion: Motion,
  linkIndex: LinkIndex,
): PathFilter {
  const relinked = relinkHypotheses(filter.hypotheses, linkIndex);
  const hypotheses = relinked.length > 0 ? relinked : seedHypotheses(motion, linkIndex);
  return { ...filter, hypotheses: reduceHypotheses(hypotheses) };
}
