import { createGaussian, getVariance, transformGaussian } from './gaussian';
import {
  ERROR_EAST_INDEX,
  ERROR_NORTH_INDEX,
  type Hypothesis,
  replaceEstimate,
} from './hypothesis';
import type { RoadLink } from '../../road/roadLink';
import { type DirectedLink, orientFraction } from '../directedLink';
import { getLinkShape } from '../linkIndex';
import type { Motion } from '../motion';

/** A circle that holds 68% of the fixes has a radius of 1.5 standard deviations per axis. */
const ERROR_SIGMA_PER_ACCURACY = 0.66;

/** GPS error drifts as satellites and reflections change. Phones show 30 to 120 s. */
const ERROR_CORRELATION_SECONDS = 30;

/** The usual distance from the centre line: a lane for a vehicle, the verge for a walker. */
const LANE_SIGMA_METERS = 1.5;
const VERGE_SIGMA_METERS = 2.5;

/** An exit lane runs beside the main road, wherever its centre line is drawn. */
const RAMP_SIGMA_METERS = 3;

/** In m² per metre travelled: about one change of lane in 200 m. */
const LATERAL_DIFFUSION = 0.06;

/** The error of the distance travelled in one second. Doppler speed is far better than derived. */
const REPORTED_SPEED_SIGMA_METERS = 0.5;
const DERIVED_SPEED_SIGMA_METERS = 2;

/** A lane is longer or shorter than the centre line, and drivers cut corners. */
const PATH_LENGTH_SIGMA_SHARE = 0.05;

/** Unobserved changes of speed between two fixes. */
const ACCELERATION_SIGMA_METERS_PER_SECOND_SQUARED = 0.6;

/** A jump of the position can also mean that the reported speed is wrong. */
const MULTIPATH_ALONG_SHARE = 0.2;

/** A new hypothesis may be anywhere this near to the fix along its link. */
const INITIAL_ALONG_SIGMA_PER_ACCURACY = 2;

function getErrorVariance(motion: Motion): number {
  return (ERROR_SIGMA_PER_ACCURACY * motion.accuracyMeters) ** 2;
}

/** The share of the GPS error that remains. A much better accuracy means that it has gone. */
function getErrorDecay({ estimate }: Hypothesis, motion: Motion): number {
  const variance = Math.max(
    getVariance(estimate, ERROR_EAST_INDEX),
    getVariance(estimate, ERROR_NORTH_INDEX),
  );
  const accuracyDecay = motion.accuracyMeters ** 2 / variance;
  return Math.min(accuracyDecay, Math.exp(-motion.elapsedSeconds / ERROR_CORRELATION_SECONDS));
}

function getLateralVariance(link: RoadLink, motion: Motion): number {
  if (motion.isOnFoot && link.roadType !== 'footCycle') return VERGE_SIGMA_METERS ** 2;
  return (link.roadType === 'ramp' ? RAMP_SIGMA_METERS : LANE_SIGMA_METERS) ** 2;
}

function getTravelVariance(motion: Motion): number {
  const { isSpeedReported, elapsedSeconds, travelledMeters, multipathMeters } = motion;
  const speedSigma = isSpeedReported ? REPORTED_SPEED_SIGMA_METERS : DERIVED_SPEED_SIGMA_METERS;
  return (
    speedSigma ** 2 * elapsedSeconds +
    (PATH_LENGTH_SIGMA_SHARE * travelledMeters) ** 2 +
    ((ACCELERATION_SIGMA_METERS_PER_SECOND_SQUARED * elapsedSeconds ** 2) / 2) ** 2 +
    ((isSpeedReported ? MULTIPATH_ALONG_SHARE : 1) * multipathMeters) ** 2
  );
}

/** What is known about a user near `fraction` of a link, without any earlier fix. */
export function createHypothesis(
  { link, direction }: DirectedLink,
  fraction: number,
  motion: Motion,
  weight: number,
): Hypothesis {
  const alongMeters = orientFraction(fraction, direction) * getLinkShape(link).lengthMeters;
  const alongVariance = (INITIAL_ALONG_SIGMA_PER_ACCURACY * motion.accuracyMeters) ** 2;
  const errorVariance = getErrorVariance(motion);
  const variances = [alongVariance, getLateralVariance(link, motion), errorVariance, errorVariance];
  const estimate = createGaussian([alongMeters, 0, 0, 0], variances, weight);
  return { link, direction, passedLinks: [], estimate };
}

/**
 * Moves `hypothesis` by the distance travelled, possibly beyond the end of its link.
 * The lateral offset and the GPS error decay towards zero (Gauss–Markov processes).
 */
export function predictHypothesis(hypothesis: Hypothesis, motion: Motion): Hypothesis {
  const errorDecay = getErrorDecay(hypothesis, motion);
  const errorNoise = getErrorVariance(motion) * (1 - errorDecay ** 2);
  const lateralVariance = getLateralVariance(hypothesis.link, motion);
  const lateralDecay = Math.exp(
    (-LATERAL_DIFFUSION * motion.travelledMeters) / (2 * lateralVariance),
  );
  const lateralNoise = lateralVariance * (1 - lateralDecay ** 2);
  const estimate = transformGaussian(
    hypothesis.estimate,
    [1, lateralDecay, errorDecay, errorDecay],
    [motion.travelledMeters, 0, 0, 0],
    [getTravelVariance(motion), lateralNoise, errorNoise, errorNoise],
  );
  return replaceEstimate(hypothesis, estimate);
}
