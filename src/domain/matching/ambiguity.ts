import { CANDIDATE_RADIUS_METERS, projectOntoLinks } from './candidates';
import type { PathSummary } from './continuity';
import type { Hypothesis } from './filter/hypothesis';
import { sumWeights } from './filter/hypothesis';
import type { Motion } from './motion';
import { isOppositeCarriageway, isSameCarriageway, isSameSubsection } from './roadIdentity';
import type { RoadOption } from './roadMatch';
import { createRoadOption } from './roadOptions';
import type { RoadLink } from '../road/roadLink';

/** The gap between the two thresholds keeps the offer from flickering. */
const MIN_PROBABILITY_TO_OFFER = 0.3;
const MIN_PROBABILITY_TO_KEEP = 0.1;

/** Every fork is ambiguous for a moment; the user could not answer in that time. */
const OFFER_DELAY_SECONDS = 2;

/** Another road that is about as probable as the displayed one. */
export interface Ambiguity {
  option: RoadOption;
  sinceSeconds: number;
  isOffered: boolean;
}

function isSameBranch(a: RoadLink, b: RoadLink): boolean {
  return isSameSubsection(a, b) && !isOppositeCarriageway(a, b);
}

export function updateAmbiguity(
  previous: Ambiguity | null,
  displayedLink: RoadLink,
  hypotheses: Hypothesis[],
  paths: PathSummary,
  motion: Motion,
): Ambiguity | null {
  const minProbability = previous?.isOffered ? MIN_PROBABILITY_TO_KEEP : MIN_PROBABILITY_TO_OFFER;
  // Near a junction, hypotheses on another road can lie on the same path as the displayed link.
  const displayedProbability = paths.supportByLinkId.get(displayedLink.id)?.probability ?? 0;
  if (1 - displayedProbability < minProbability) return null;

  const others = hypotheses.filter(({ link }) => !isSameBranch(link, displayedLink));
  const onOtherRoad = others.filter(({ link }) => isSameBranch(link, others[0].link));
  if (sumWeights(onOtherRoad) < minProbability) return null;

  const [nearest] = projectOntoLinks(
    onOtherRoad.map(({ link }) => link),
    motion.point,
  );
  if (nearest.distanceMeters > CANDIDATE_RADIUS_METERS) return null;

  const isSameOption = previous !== null && isSameCarriageway(previous.option.link, nearest.link);
  const sinceSeconds = previous?.sinceSeconds ?? motion.point.timeSeconds;
  return {
    option: createRoadOption(nearest, isSameOption ? previous.option.key : nearest.link.id, false),
    sinceSeconds,
    isOffered: motion.point.timeSeconds - sinceSeconds >= OFFER_DELAY_SECONDS,
  };
}
