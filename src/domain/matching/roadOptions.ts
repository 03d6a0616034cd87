import { type Candidate, CANDIDATE_RADIUS_METERS, findCandidates } from './candidates';
import { getTrafficDirection, orientBearing } from './directedLink';
import type { LinkIndex } from './linkIndex';
import type { MatcherState } from './matcher';
import type { RoadOption } from './roadMatch';
import { getRoadLinks } from './roadTrace';

/** Long enough to follow a road that bends within the candidate radius. */
const GROUPING_DISTANCE_METERS = 3 * CANDIDATE_RADIUS_METERS;

/** The candidates of one road or carriageway. */
interface CandidateGroup {
  nearest: Candidate;
  linkIds: Set<string>;
}

function groupCandidates(candidates: Candidate[], linkIndex: LinkIndex): CandidateGroup[] {
  const groups: CandidateGroup[] = [];
  const isGrouped = (linkId: string): boolean => groups.some(({ linkIds }) => linkIds.has(linkId));
  for (const nearest of candidates) {
    if (isGrouped(nearest.link.id)) continue;
    const linkIds = getRoadLinks(nearest, GROUPING_DISTANCE_METERS, linkIndex).map(({ id }) => id);
    groups.push({ nearest, linkIds: new Set(linkIds.filter((linkId) => !isGrouped(linkId))) });
  }
  return groups;
}

function createRoadOption(candidate: Candidate, key: string, isMatched: boolean): RoadOption {
  const { bearingDegrees, ...roadPoint } = candidate;
  const trafficDirection = getTrafficDirection(candidate.link);
  const travelBearingDegrees = trafficDirection && orientBearing(bearingDegrees, trafficDirection);
  return { ...roadPoint, key, travelBearingDegrees, isMatched };
}

/**
 * One option per road or carriageway near the last fix, nearest first.
 * The roads of `previousOptions` keep their key and order, and precede the others.
 */
export function getRoadOptions(
  { fix, match }: MatcherState,
  linkIndex: LinkIndex,
  previousOptions: RoadOption[] = [],
): RoadOption[] {
  if (fix === null) return [];
  return groupCandidates(findCandidates(fix, linkIndex), linkIndex)
    .map(({ nearest, linkIds }) => {
      const previousIndex = previousOptions.findIndex(({ link }) => linkIds.has(link.id));
      const key = previousOptions[previousIndex]?.key ?? `${nearest.link.id}@${fix.time}`;
      return {
        option: createRoadOption(nearest, key, match !== null && linkIds.has(match.link.id)),
        rank: previousIndex === -1 ? previousOptions.length : previousIndex,
      };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ option }) => option);
}
