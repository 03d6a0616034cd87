import {
  type Candidate,
  CANDIDATE_RADIUS_METERS,
  findCandidates,
  projectOntoLink,
} from './candidates';
import type { PathSummary } from './continuity';
import type { LinkIndex } from './linkIndex';
import type { Motion } from './motion';
import { getBearingDegrees, getTurnDegrees } from '../geometry/bearing';
import { type GeoPoint, getDistanceMeters, movePoint } from '../geometry/point';
import type { RoadLink } from '../road/roadLink';

const DISTANCE_WEIGHT = 0.5;
const HEADING_WEIGHT = 0.3;
const CONTINUITY_WEIGHT = 0.2;

/** A smaller difference between the heading and the link's bearing scores in full. */
const FULL_HEADING_SCORE_DEGREES = 30;
const ZERO_HEADING_SCORE_DEGREES = 90;

/** The filter may move a fix only as far as its accuracy allows, so it cannot outvote a good fix. */
const MAX_CORRECTION_PER_ACCURACY = 1.5;

interface ScoredCandidate {
  candidate: Candidate;
  score: number;
}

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

/** The fix without the GPS error that the filter has estimated. */
function correctPosition(motion: Motion, estimatedPoint: GeoPoint | null): GeoPoint {
  if (estimatedPoint === null) return motion.point;
  const maxMeters = MAX_CORRECTION_PER_ACCURACY * motion.accuracyMeters;
  if (getDistanceMeters(motion.point, estimatedPoint) <= maxMeters) return estimatedPoint;
  return movePoint(motion.point, getBearingDegrees(motion.point, estimatedPoint), maxMeters);
}

/** The candidate with the best score among `links`; null if none is within the candidate radius. */
export function findBestOfLinks(
  links: RoadLink[],
  paths: PathSummary,
  motion: Motion,
): ScoredCandidate | null {
  const position = correctPosition(motion, paths.point);
  const ranking = links
    .map((link) => {
      const candidate = projectOntoLink(link, position);
      const continuity = paths.supportByLinkId.get(link.id)?.continuity ?? 0;
      return { candidate, score: getScore(candidate, motion.headingDegrees, continuity) };
    })
    .sort((a, b) => b.score - a.score);
  for (const { candidate, score } of ranking) {
    const { distanceMeters } = projectOntoLink(candidate.link, motion.point);
    if (distanceMeters <= CANDIDATE_RADIUS_METERS)
      return { candidate: { ...candidate, distanceMeters }, score };
  }
  return null;
}

/** The candidate with the best score. Links off the filter's paths are scored only if one can win. */
export function findBestCandidate(
  paths: PathSummary,
  motion: Motion,
  linkIndex: LinkIndex,
): Candidate | null {
  const pathLinks = [...paths.supportByLinkId.keys()]
    .map(linkIndex.getLink)
    .filter((link) => link !== undefined);
  const bestOnPath = findBestOfLinks(pathLinks, paths, motion);
  const maxOffPathScore = DISTANCE_WEIGHT + (motion.headingDegrees === null ? 0 : HEADING_WEIGHT);
  if (bestOnPath && bestOnPath.score >= maxOffPathScore) return bestOnPath.candidate;

  const links = findCandidates(motion.point, linkIndex).map(({ link }) => link);
  return findBestOfLinks(links, paths, motion)?.candidate ?? null;
}
