import {
  getNormalDensity,
  mergeGaussians,
  observeValue,
  scaleWeight,
  truncateGaussian,
  type WeightedGaussian,
} from './gaussian';
import {
  ALONG_INDEX,
  getAlongMeters,
  getAlongUncertaintyMeters,
  type Hypothesis,
  locateHypothesis,
  replaceEstimate,
} from './hypothesis';
import { getLinkLikelihood } from './routePrior';
import { getTurnDegrees } from '../../geometry/bearing';
import { type GeoPoint, getPlaneOffset, RADIANS_PER_DEGREE } from '../../geometry/point';
import { toPoint } from '../../geometry/polyline';
import { orientBearing } from '../directedLink';
import { getLinkShape } from '../linkIndex';
import type { Motion } from '../motion';

/** The part of the position error that is new in every fix, chords across curves included. */
const NOISE_SIGMA_METERS = 1;

/** The receiver's velocity error, which makes its heading worse the slower the user moves. */
const VELOCITY_SIGMA_METERS_PER_SECOND = 0.7;

/** The usual angle between a vehicle and the centre line, and that while turning or overtaking. */
const STEADY_SIGMA_DEGREES = 7;
const MANEUVER_SIGMA_DEGREES = 25;
const MANEUVER_PROBABILITY = 0.1;
const WRONG_HEADING_PROBABILITY = 0.005;

/** Smaller weights would underflow when they are merged. */
const MIN_WEIGHT = 1e-200;

/** A straight line in the direction of travel, through the point `startMeters` along a link. */
interface Line {
  start: GeoPoint;
  bearingDegrees: number;
  startMeters: number;
}

interface Segment extends Line {
  endMeters: number;
}

/** Positions beyond an open end count for the link, because no other hypothesis covers them. */
interface OpenEnds {
  isStartOpen: boolean;
  isEndOpen: boolean;
}

/** Relative to a heading that is unrelated to the road. */
export function getHeadingLikelihood(bearingDegrees: number, motion: Motion): number {
  const { headingDegrees, speed, isHeadingReported } = motion;
  // A derived heading repeats what the positions already say.
  if (headingDegrees === null || speed === null || !isHeadingReported) return 1;

  const turnDegrees = getTurnDegrees(bearingDegrees, headingDegrees);
  const receiverVariance = (VELOCITY_SIGMA_METERS_PER_SECOND / speed / RADIANS_PER_DEGREE) ** 2;
  const steadyDensity = getNormalDensity(turnDegrees, receiverVariance + STEADY_SIGMA_DEGREES ** 2);
  const maneuverDensity = getNormalDensity(
    turnDegrees,
    receiverVariance + MANEUVER_SIGMA_DEGREES ** 2,
  );
  const density =
    (1 - MANEUVER_PROBABILITY) * steadyDensity + MANEUVER_PROBABILITY * maneuverDensity;
  return 360 * density + WRONG_HEADING_PROBABILITY;
}

/** The segments of the hypothesis's link on which the user can be. */
function getPossibleSegments(hypothesis: Hypothesis): Segment[] {
  const { link, direction } = hypothesis;
  const { cumulativeMeters, bearingsDegrees, lengthMeters } = getLinkShape(link);
  const alongMeters = getAlongMeters(hypothesis);
  const uncertaintyMeters = getAlongUncertaintyMeters(hypothesis);
  const isAscending = direction === 'ascending';
  const segments: Segment[] = [];
  for (let index = 0; index < bearingsDegrees.length; index++) {
    const startMeters = isAscending
      ? cumulativeMeters[index]
      : lengthMeters - cumulativeMeters[index + 1];
    const endMeters = isAscending
      ? cumulativeMeters[index + 1]
      : lengthMeters - cumulativeMeters[index];
    if (endMeters < alongMeters - uncertaintyMeters) continue;
    if (startMeters > alongMeters + uncertaintyMeters) continue;
    const start = toPoint(link.geometry[isAscending ? index : index + 1]);
    const bearingDegrees = orientBearing(bearingsDegrees[index], direction);
    segments.push({ start, bearingDegrees, startMeters, endMeters });
  }
  return segments;
}

/** On a straight line the fix is linear in the state, so the Kalman update is exact. */
function observePosition(
  prior: WeightedGaussian,
  { start, bearingDegrees, startMeters }: Line,
  motion: Motion,
): WeightedGaussian {
  const east = Math.sin(bearingDegrees * RADIANS_PER_DEGREE);
  const north = Math.cos(bearingDegrees * RADIANS_PER_DEGREE);
  const { eastMeters, northMeters } = getPlaneOffset(start, motion.point);
  const rightMeters = eastMeters * north - northMeters * east;
  const alongMeters = startMeters + eastMeters * east + northMeters * north;
  const noiseVariance = NOISE_SIGMA_METERS ** 2 + motion.multipathMeters ** 2;
  const givenOffset = observeValue(prior, [0, 1, north, -east], rightMeters, noiseVariance);
  return observeValue(givenOffset, [1, 0, east, north], alongMeters, noiseVariance);
}

/** Conditions `hypothesis` on the fix and on the user being on its link; null if they cannot be. */
export function observeMotion(
  hypothesis: Hypothesis,
  motion: Motion,
  { isStartOpen, isEndOpen }: OpenEnds,
): Hypothesis | null {
  const { lengthMeters } = getLinkShape(hypothesis.link);
  let posterior: WeightedGaussian | null = null;
  for (const segment of getPossibleSegments(hypothesis)) {
    const onLine = observePosition(hypothesis.estimate, segment, motion);
    if (onLine.weight < MIN_WEIGHT) continue;

    const minMeters = isStartOpen && segment.startMeters === 0 ? -Infinity : segment.startMeters;
    const maxMeters =
      isEndOpen && segment.endMeters === lengthMeters ? Infinity : segment.endMeters;
    const onSegment = truncateGaussian(onLine, ALONG_INDEX, minMeters, maxMeters);
    if (onSegment === null) continue;

    const component = scaleWeight(onSegment, getHeadingLikelihood(segment.bearingDegrees, motion));
    posterior = posterior ? mergeGaussians(posterior, component) : component;
  }
  if (posterior === null) return null;
  return replaceEstimate(hypothesis, scaleWeight(posterior, getLinkLikelihood(hypothesis, motion)));
}

/** Fixes at rest repeat one error. They refine the position, but are no evidence for any link. */
export function observeRest(hypothesis: Hypothesis, motion: Motion): Hypothesis {
  const { point, bearingDegrees } = locateHypothesis(hypothesis);
  const tangent = { start: point, bearingDegrees, startMeters: getAlongMeters(hypothesis) };
  const { mean, covariance } = observePosition(hypothesis.estimate, tangent, motion);
  return replaceEstimate(hypothesis, { mean, covariance, weight: hypothesis.estimate.weight });
}
