import type { DirectedLink } from './directedLink';
import {
  getAlongMeters,
  type Hypothesis,
  locateHypothesis,
  PATH_MARGIN_METERS,
} from './filter/hypothesis';
import { getTurns, type Turn } from './filter/routePrior';
import { getLinkShape, type LinkIndex } from './linkIndex';
import type { Motion } from './motion';
import type { MeterDirection } from './roadMatch';
import type { GeoPoint } from '../geometry/point';
import type { RoadLink } from '../road/roadLink';

/** Less probable paths cannot change a score. */
const MIN_PATH_PROBABILITY = 1e-3;

/** Paths through the displayed link count this many times, so that a tie does not flicker. */
const DISPLAYED_PATH_FACTOR = 2;

const MIN_DIRECTION_PROBABILITY = 0.9;

/** What the filter's paths say about one link. */
interface LinkSupport {
  /** That the user's path includes the link within `PATH_MARGIN_METERS` of their position. */
  probability: number;
  /** The part of `probability` in which the link is travelled towards ascending metres. */
  ascendingProbability: number;
  /** From 0 to 1, relative to the link that is most probable. */
  continuity: number;
}

export interface PathSummary {
  supportByLinkId: Map<string, LinkSupport>;
  /** The mean of the positions on the paths; null without paths. */
  point: GeoPoint | null;
}

/** The links within `PATH_MARGIN_METERS` of a hypothesis, each with the probability of taking it. */
function getPath(hypothesis: Hypothesis, motion: Motion, linkIndex: LinkIndex): Turn[] {
  const path: Turn[] = [];
  const isOnPath = (link: RoadLink): boolean => path.some((step) => step.link.id === link.id);

  function addLinksAhead(from: DirectedLink, startMeters: number, probability: number): void {
    if (probability < MIN_PATH_PROBABILITY || isOnPath(from.link)) return;
    path.push({ link: from.link, direction: from.direction, probability });
    const endMeters = startMeters + getLinkShape(from.link).lengthMeters;
    if (endMeters > PATH_MARGIN_METERS) return;
    for (const turn of getTurns(from, motion, linkIndex)) {
      addLinksAhead(turn, endMeters, probability * turn.probability);
    }
  }

  const alongMeters = getAlongMeters(hypothesis);
  addLinksAhead(hypothesis, -alongMeters, 1);
  for (const { link, direction, gapMeters } of hypothesis.passedLinks) {
    if (alongMeters + gapMeters > PATH_MARGIN_METERS || isOnPath(link)) continue;
    path.push({ link, direction, probability: 1 });
  }
  return path;
}

/**
 * Sums the hypotheses per link. A link also gets the probability of those just before and after
 * it; otherwise a road that is cut into short links would lose to a long link beside it.
 */
export function summarizePaths(
  hypotheses: Hypothesis[],
  displayedLinkId: string | undefined,
  motion: Motion,
  linkIndex: LinkIndex,
): PathSummary {
  const supportByLinkId = new Map<string, LinkSupport>();
  const sum = { lat: 0, lon: 0, weight: 0 };
  let maxContinuity = 0;
  for (const hypothesis of hypotheses) {
    const { weight } = hypothesis.estimate;
    if (weight < MIN_PATH_PROBABILITY) continue;

    const path = getPath(hypothesis, motion, linkIndex);
    const isDisplayed = path.some(({ link }) => link.id === displayedLinkId);
    const favoredWeight = isDisplayed ? DISPLAYED_PATH_FACTOR * weight : weight;
    const { point } = locateHypothesis(hypothesis);
    sum.lat += favoredWeight * point.lat;
    sum.lon += favoredWeight * point.lon;
    sum.weight += favoredWeight;

    for (const { link, direction, probability } of path) {
      const support = supportByLinkId.get(link.id) ?? {
        probability: 0,
        ascendingProbability: 0,
        continuity: 0,
      };
      support.probability += weight * probability;
      if (direction === 'ascending') support.ascendingProbability += weight * probability;
      support.continuity += favoredWeight * probability;
      maxContinuity = Math.max(maxContinuity, support.continuity);
      supportByLinkId.set(link.id, support);
    }
  }
  for (const support of supportByLinkId.values()) support.continuity /= maxContinuity;
  const point = sum.weight === 0 ? null : { lat: sum.lat / sum.weight, lon: sum.lon / sum.weight };
  return { supportByLinkId, point };
}

/** Null until the paths on the link agree. */
export function getSupportedDirection({
  probability,
  ascendingProbability,
}: LinkSupport): MeterDirection | null {
  const ascendingShare = ascendingProbability / probability;
  if (ascendingShare >= MIN_DIRECTION_PROBABILITY) return 'ascending';
  return 1 - ascendingShare >= MIN_DIRECTION_PROBABILITY ? 'descending' : null;
}
