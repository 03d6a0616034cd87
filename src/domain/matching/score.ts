import { getTurnDegrees } from '../geometry/bearing';
import { type Candidate, CANDIDATE_RADIUS_METERS } from './candidates';

const DISTANCE_WEIGHT = 0.5;
const HEADING_WEIGHT = 0.3;
const CONTINUITY_WEIGHT = 0.2;

/** A smaller difference between the heading and the link's bearing scores in full. */
const FULL_HEADING_SCORE_DEGREES = 30;
const ZERO_HEADING_SCORE_DEGREES = 90;

/** Either direction of the link counts: continuity judges travel against a one-way. */
function getHeadingScore(bearingDegrees: number, headingDegrees: number): number {
  const turnDegrees = Math.abs(getTurnDegrees(bearingDegrees, headingDegrees));
  const differenceDegrees = Math.min(turnDegrees, 180 - turnDegrees);
  const rangeDegrees = ZERO_HEADING_SCORE_DEGREES - FULL_HEADING_SCORE_DEGREES;
  return Math.min(1, (ZERO_HEADING_SCORE_DEGREES - differenceDegrees) / rangeDegrees);
}

/** From 0 to 1. `continuity` is from 0 to 1; a null `headingDegrees` omits the heading term. */
export function getScore(
  { distanceMeters, bearingDegrees }: Pick<Candidate, 'distanceMeters' | 'bearingDegrees'>,
  headingDegrees: number | null,
  continuity: number,
): number {
  const distanceScore = Math.max(0, 1 - distanceMeters / CANDIDATE_RADIUS_METERS);
  const headingScore =
    headingDegrees === null ? 0 : getHeadingScore(bearingDegrees, headingDegrees);
  return (
    DISTANCE_WEIGHT * distanceScore + HEADING_WEIGHT * headingScore + CONTINUITY_WEIGHT * continuity
  );
}
