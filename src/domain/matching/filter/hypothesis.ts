import { getVariance, scaleWeight, transformGaussian, type WeightedGaussian } from './gaussian';
import type { GeoPoint } from '../../geometry/point';
import { findCandidates } from '../candidates';
import {
  type DirectedLink,
  getHeadingDirection,
  orientBearing,
  orientFraction,
  reverseDirection,
} from '../directedLink';
import { getLinkShape, getPointAtMeters, type LinkIndex } from '../linkIndex';
import { isSameCarriageway } from '../roadIdentity';

/** Indexes into the state of `Hypothesis.estimate`. */
export const ALONG_INDEX = 0;
export const ERROR_EAST_INDEX = 2;
export const ERROR_NORTH_INDEX = 3;

/** A link that ends or starts this near to the user along their path counts as theirs. */
export const PATH_MARGIN_METERS = 15;

/** The user is within this many standard deviations of the estimate. */
const SEARCH_SIGMA_COUNT = 3;

/** A resurveyed centre line moves by less than this. */
const MAX_REPLACEMENT_DISTANCE_METERS = 5;

interface PassedLink extends DirectedLink {
  /** From the end of this link to the start of the hypothesis's link. */
  gapMeters: number;
}

/** The claim that the user travels `link` in `direction`. */
export interface Hypothesis extends DirectedLink {
  /**
   * Its weight is the claim's probability. Its state, in metres, is the distance travelled on the
   * link, the offset to the right of the centre line, and the GPS error to the east and the north.
   */
  estimate: WeightedGaussian;
  /** The links before `link`, nearest first, as far as `PATH_MARGIN_METERS`. */
  passedLinks: PassedLink[];
}

export function replaceEstimate(hypothesis: Hypothesis, estimate: WeightedGaussian): Hypothesis {
  const { link, direction, passedLinks } = hypothesis;
  return { link, direction, passedLinks, estimate };
}

export function scaleHypothesis(hypothesis: Hypothesis, factor: number): Hypothesis {
  return replaceEstimate(hypothesis, scaleWeight(hypothesis.estimate, factor));
}

export function sumWeights(hypotheses: Hypothesis[]): number {
  return hypotheses.reduce((sum, { estimate }) => sum + estimate.weight, 0);
}

export function getAlongMeters({ estimate }: Hypothesis): number {
  return estimate.mean[ALONG_INDEX];
}

export function getAlongUncertaintyMeters({ estimate }: Hypothesis): number {
  return SEARCH_SIGMA_COUNT * Math.sqrt(getVariance(estimate, ALONG_INDEX));
}

/** The estimated point on the centre line, and the bearing of travel there. */
export function locateHypothesis(hypothesis: Hypothesis): {
  point: GeoPoint;
  bearingDegrees: number;
} {
  const { link, direction } = hypothesis;
  const alongMeters = getAlongMeters(hypothesis);
  const { point, bearingDegrees } = getPointAtMeters(
    link,
    direction === 'ascending' ? alongMeters : getLinkShape(link).lengthMeters - alongMeters,
  );
  return { point, bearingDegrees: orientBearing(bearingDegrees, direction) };
}

function replaceAlongMeters(estimate: WeightedGaussian, alongMeters: number): WeightedGaussian {
  const mean = estimate.mean.slice();
  mean[ALONG_INDEX] = alongMeters;
  return { mean, covariance: estimate.covariance, weight: estimate.weight };
}

function isWithinLink(hypothesis: Hypothesis): boolean {
  const alongMeters = getAlongMeters(hypothesis);
  return alongMeters >= 0 && alongMeters <= getLinkShape(hypothesis.link).lengthMeters;
}

/** The same position, travelled in the other direction. */
export function reverseHypothesis({ link, direction, estimate }: Hypothesis): Hypothesis {
  const { lengthMeters } = getLinkShape(link);
  return {
    link,
    direction: reverseDirection(direction),
    passedLinks: [],
    estimate: transformGaussian(estimate, [-1, -1, 1, 1], [lengthMeters, 0, 0, 0], [0, 0, 0, 0]),
  };
}

/** The same position, measured from the start of a link that follows the link of `from`. */
export function enterLink(from: Hypothesis, { link, direction }: DirectedLink): Hypothesis {
  const { lengthMeters } = getLinkShape(from.link);
  const passedLinks = [{ link: from.link, direction: from.direction, gapMeters: 0 }];
  for (const passed of from.passedLinks) {
    const gapMeters = passed.gapMeters + lengthMeters;
    if (gapMeters > PATH_MARGIN_METERS) break;
    passedLinks.push({ link: passed.link, direction: passed.direction, gapMeters });
  }
  const estimate = replaceAlongMeters(from.estimate, getAlongMeters(from) - lengthMeters);
  return { link, direction, passedLinks, estimate };
}

/**
 * Moves `hypothesis` to the link that is now at its position, if a sync replaced its own or it has
 * drifted beyond an end of its own. Null if there is no such link.
 */
export function relinkHypothesis(hypothesis: Hypothesis, linkIndex: LinkIndex): Hypothesis | null {
  const isCurrent = linkIndex.getLink(hypothesis.link.id) === hypothesis.link;
  if (isCurrent && isWithinLink(hypothesis)) return hypothesis;

  const { point, bearingDegrees } = locateHypothesis(hypothesis);
  const candidates = findCandidates(point, linkIndex, MAX_REPLACEMENT_DISTANCE_METERS);
  const replacement =
    candidates.find(({ link }) => isSameCarriageway(link, hypothesis.link)) ?? candidates[0];
  if (!replacement) return null;

  const { link, fraction } = replacement;
  const direction = getHeadingDirection(replacement.bearingDegrees, bearingDegrees);
  const alongMeters = orientFraction(fraction, direction) * getLinkShape(link).lengthMeters;
  const estimate = replaceAlongMeters(hypothesis.estimate, alongMeters);
  return { link, direction, passedLinks: hypothesis.passedLinks, estimate };
}
