import { type Candidate, CANDIDATE_RADIUS_METERS, findCandidates } from './candidates';
import { getTrafficDirection, METER_DIRECTIONS, orientBearing } from './directedLink';
import type { LinkIndex } from './linkIndex';
import type { MatcherState } from './matcher';
import { isSameStretch } from './roadIdentity';
import type { RoadOption } from './roadMatch';
import { getRoadLinks } from './roadTrace';
import type { RoadLink } from '../road/roadLink';

/** Long enough to follow a road that bends within the candidate radius. */
const GROUPING_DISTANCE_METERS = 3 * CANDIDATE_RADIUS_METERS;

/** The links of one road or carriageway. */
interface RoadGroup {
  nearest: Candidate;
  links: RoadLink[];
}

/** The group of a nearer part of the road and carriageway of `candidate`. */
function findGroup(
  groups: RoadGroup[],
  candidate: Candidate,
  linkIndex: LinkIndex,
): RoadGroup | undefined {
  const connectedLinks = METER_DIRECTIONS.flatMap((direction) =>
    getRoadLinks(candidate, direction, GROUPING_DISTANCE_METERS, linkIndex),
  );
  // A roundabout divides a road into parts that share no node.
  const isInterruptedPart = (link: RoadLink): boolean => isSameStretch(link, candidate.link);
  return groups.find(
    ({ nearest, links }) => connectedLinks.includes(nearest.link) || links.some(isInterruptedPart),
  );
}

function groupCandidates(candidates: Candidate[], linkIndex: LinkIndex): RoadGroup[] {
  const groups: RoadGroup[] = [];
  const isUngrouped = (link: RoadLink): boolean =>
    !groups.some(({ links }) => links.includes(link));
  for (const candidate of candidates) {
    if (!isUngrouped(candidate.link)) continue;

    const roadLinks = getRoadLinks(candidate, 'ascending', GROUPING_DISTANCE_METERS, linkIndex);
    const links = roadLinks.filter(isUngrouped);
    const group = findGroup(groups, candidate, linkIndex);
    if (group) group.links.push(...links);
    else groups.push({ nearest: candidate, links });
  }
  return groups;
}

export function createRoadOption(
  candidate: Candidate,
  key: string,
  isMatched: boolean,
): RoadOption {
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
    .map(({ nearest, links }) => {
      const linkIds = new Set(links.map(({ id }) => id));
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
