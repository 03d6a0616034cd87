import type { Hypothesis } from './hypothesis';
import { getHeadingLikelihood, observeMotion } from './observation';
import { hasCrossedVerge, isRoadAndPath } from './pathCrossing';
import { createHypothesis } from './prediction';
import { getLinkWeight } from './routePrior';
import type { RoadLink } from '../../road/roadLink';
import { type Candidate, findCandidates } from '../candidates';
import { getNextLinks, METER_DIRECTIONS, orientBearing, reverseDirection } from '../directedLink';
import type { LinkIndex } from '../linkIndex';
import type { Motion } from '../motion';
import { isSameRoad } from '../roadIdentity';

/** A link that is this much further away than the nearest would be dropped at once. */
const SEED_MARGIN_PER_ACCURACY = 3;
const MAX_SEEDED_LINK_COUNT = 8;

/** The user got to a link by a connection that the network lacks, or the filter has lost them. */
const UNCONNECTED_MOVE_WEIGHT = 1e-4;

/** Walkers cross between a road and its path wherever they like. */
const PATH_CROSSING_WEIGHT = 0.3;

/** Where the track shows the crossing, a new hypothesis overtakes the old one in one step. */
const OBSERVED_CROSSING_WEIGHT = 2000;

/** The error of a new hypothesis is unknown, so it fits no fix better than this, per m². */
const MAX_SEED_POSITION_DENSITY = 0.01;

/** After a tunnel or another gap, the user is more likely than not on the same road. */
const ROAD_CHANGE_WEIGHT = 0.3;

/** How readily the user gets to a link without following the network. */
type MovePrior = (to: RoadLink) => number;

export function createMovePrior(from: RoadLink, motion: Motion, linkIndex: LinkIndex): MovePrior {
  const hasCrossed = hasCrossedVerge(from, motion, linkIndex);
  return (to) => {
    if (hasCrossed && isRoadAndPath(from, to)) return OBSERVED_CROSSING_WEIGHT;
    if (motion.isOnFoot && isRoadAndPath(from, to)) return PATH_CROSSING_WEIGHT;
    return UNCONNECTED_MOVE_WEIGHT * (isSameRoad(from, to) ? 1 : ROAD_CHANGE_WEIGHT);
  };
}

function findSeedCandidates(motion: Motion, linkIndex: LinkIndex): Candidate[] {
  const candidates = findCandidates(motion.point, linkIndex);
  const marginMeters = SEED_MARGIN_PER_ACCURACY * motion.accuracyMeters;
  return candidates
    .filter(({ distanceMeters }) => distanceMeters <= candidates[0].distanceMeters + marginMeters)
    .slice(0, MAX_SEEDED_LINK_COUNT);
}

/**
 * New hypotheses on the links nearest to the fix, already weighed by that fix.
 * Those that cannot reach `minWeight` are skipped.
 */
export function seedHypotheses(
  motion: Motion,
  linkIndex: LinkIndex,
  getMoveWeight: MovePrior = () => 1,
  minWeight: number = 0,
): Hypothesis[] {
  const seeds: Hypothesis[] = [];
  for (const { link, fraction, bearingDegrees } of findSeedCandidates(motion, linkIndex)) {
    for (const direction of METER_DIRECTIONS) {
      const ahead = { link, direction };
      const behind = { link, direction: reverseDirection(direction) };
      const weight = getMoveWeight(link) * getLinkWeight(ahead, motion);
      const likelihood = getHeadingLikelihood(orientBearing(bearingDegrees, direction), motion);
      if (weight * likelihood * MAX_SEED_POSITION_DENSITY < minWeight) continue;

      const seed = observeMotion(createHypothesis(ahead, fraction, motion, weight), motion, {
        isStartOpen: getNextLinks(behind, linkIndex).length === 0,
        isEndOpen: getNextLinks(ahead, linkIndex).length === 0,
      });
      if (seed) seeds.push(seed);
    }
  }
  return seeds;
}
