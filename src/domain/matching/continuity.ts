import { getTurnDegrees } from '../geometry/bearing';
import type { Candidate } from './candidates';
import {
  type DirectedLink,
  getNextLinks,
  isAgainstTraffic,
  METER_DIRECTIONS,
  orientBearing,
} from './directedLink';
import type { LinkIndex } from './linkIndex';
import type { Motion } from './motion';

const UNCONNECTED_PROBABILITY = 0.001;
const AGAINST_TRAFFIC_PROBABILITY = 0.2;
const HEADING_SIGMA_DEGREES = 45;

export interface Hypothesis extends DirectedLink {
  probability: number;
}

/** One step of a forward filter over the directed candidates. The probabilities sum to 1. */
export function updateHypotheses(
  previous: Hypothesis[],
  motion: Motion,
  candidates: Candidate[],
  linkIndex: LinkIndex,
): Hypothesis[] {
  const reachable = previous.flatMap((from) =>
    [from, ...getNextLinks(from, linkIndex)].map((to) => ({
      ...to,
      probability: from.probability,
    })),
  );
  const weighted = candidates.flatMap(({ link, distanceMeters, bearingDegrees }) =>
    METER_DIRECTIONS.map((direction) => {
      const priors = reachable
        .filter((to) => to.link.id === link.id && to.direction === direction)
        .map((to) => to.probability);
      const turnDegrees =
        motion.headingDegrees === null
          ? 0
          : getTurnDegrees(motion.headingDegrees, orientBearing(bearingDegrees, direction));
      const squaredError =
        (distanceMeters / motion.accuracyMeters) ** 2 + (turnDegrees / HEADING_SIGMA_DEGREES) ** 2;
      const probability =
        Math.max(UNCONNECTED_PROBABILITY, ...priors) *
        Math.exp(-squaredError / 2) *
        (isAgainstTraffic({ link, direction }) ? AGAINST_TRAFFIC_PROBABILITY : 1);
      return { link, direction, probability };
    }),
  );
  const total = weighted.reduce((sum, { probability }) => sum + probability, 0);
  return weighted.map((hypothesis) => ({
    ...hypothesis,
    probability: hypothesis.probability / total,
  }));
}
