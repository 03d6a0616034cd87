import {
  type Candidate,
  CANDIDATE_RADIUS_METERS,
  projectOntoLink,
  projectOntoLinks,
} from './candidates';
import { getHeadingDirection, isAgainstTraffic, METER_DIRECTIONS } from './directedLink';
import type { LinkIndex } from './linkIndex';
import type { Motion } from './motion';
import { isSameCarriageway, isSameStretch, isSameSubsection } from './roadIdentity';
import type { MeterDirection } from './roadMatch';
import { getRoadLinks } from './roadTrace';
import type { RoadLink } from '../road/roadLink';

const RELEASE_DISTANCE_METERS = 100;
const RELEASE_DELAY_SECONDS = 10;

/** A less accurate fix says nothing about having left the road. */
const MAX_RELEASE_ACCURACY_METERS = 30;

/** The road and carriageway that the user pinned. */
export interface Override {
  /** The point of that road that is nearest to the last fix. */
  candidate: Candidate;
  direction: MeterDirection | null;
  /** Within this distance the pin waits at the end of a picked road. 0 once the pin has moved on. */
  holdRadiusMeters: number;
  /** The time since which every fix has been beyond `RELEASE_DISTANCE_METERS`. */
  distantSinceSeconds: number | null;
}

export function createOverride(link: RoadLink, motion: Motion): Override {
  const candidate = projectOntoLink(link, motion.point);
  const pickedMeters = Math.min(candidate.distanceMeters, CANDIDATE_RADIUS_METERS);
  return {
    candidate,
    direction: null,
    holdRadiusMeters: pickedMeters + motion.accuracyMeters,
    distantSinceSeconds: null,
  };
}

function getConnectedLinks(
  { candidate, direction }: Override,
  motion: Motion,
  linkIndex: LinkIndex,
): RoadLink[] {
  const link = linkIndex.getLink(candidate.link.id);
  if (link === undefined) return [];

  const center = { link, fraction: candidate.fraction };
  const reachMeters = motion.travelledMeters + CANDIDATE_RADIUS_METERS;
  // The direction decides which carriageway the pin takes where a two-way road divides.
  return (direction ? [direction] : METER_DIRECTIONS).flatMap((possibleDirection) =>
    getRoadLinks(center, possibleDirection, reachMeters, linkIndex),
  );
}

function isAtRoadEnd({ link, fraction }: Candidate, roadLinks: RoadLink[]): boolean {
  if (fraction > 0 && fraction < 1) return false;
  const nodeId = fraction === 0 ? link.startNodeId : link.endNodeId;
  return !roadLinks.some(
    (other) => other !== link && (other.startNodeId === nodeId || other.endNodeId === nodeId),
  );
}

/**
 * The end of a picked section or carriageway that the user has neither reached nor moved away from.
 * Another part of the same road can be nearer, but the user chose this one.
 */
function findHeldEnd(override: Override, motion: Motion, linkIndex: LinkIndex): Candidate | null {
  if (override.holdRadiusMeters === 0) return null;

  const pickedLinks = getConnectedLinks(override, motion, linkIndex).filter((link) =>
    isSameStretch(link, override.candidate.link),
  );
  const [nearest] = projectOntoLinks(pickedLinks, motion.point);
  if (!nearest || nearest.distanceMeters > override.holdRadiusMeters) return null;
  return isAtRoadEnd(nearest, pickedLinks) ? nearest : null;
}

/** The road resumes without a shared node after a roundabout, or after a sync replaced its links. */
function getResumingLinks(
  { candidate, direction }: Override,
  motion: Motion,
  linkIndex: LinkIndex,
): RoadLink[] {
  const isOncoming = (link: RoadLink): boolean =>
    candidate.link.travelDirection === 'both' &&
    direction !== null &&
    isAgainstTraffic({ link, direction });
  return linkIndex
    .getLinksNear(motion.point, RELEASE_DISTANCE_METERS)
    .filter((link) => isSameCarriageway(link, candidate.link) && !isOncoming(link));
}

function followRoad(override: Override, motion: Motion, linkIndex: LinkIndex): Candidate {
  const pinnedLink = override.candidate.link;
  const connectedLinks = getConnectedLinks(override, motion, linkIndex);
  // The pin leaves a subsection only at its end, even where the next one is nearer.
  const subsectionLinks = connectedLinks.filter((link) => isSameSubsection(link, pinnedLink));
  const [nearest] = projectOntoLinks(subsectionLinks, motion.point);
  const isStanding = motion.travelledMeters === 0;
  if (nearest && (isStanding || !isAtRoadEnd(nearest, subsectionLinks))) return nearest;

  const links = [...connectedLinks, ...getResumingLinks(override, motion, linkIndex)];
  return projectOntoLinks(links, motion.point)[0] ?? projectOntoLink(pinnedLink, motion.point);
}

/** A vehicle keeps its direction while it stands; a walker may turn at any time. */
function updateDirection(
  previous: MeterDirection | null,
  candidate: Candidate,
  motion: Motion,
): MeterDirection | null {
  if (motion.headingDegrees === null) return motion.isOnFoot ? null : previous;
  return getHeadingDirection(candidate.bearingDegrees, motion.headingDegrees);
}

/** Moves `override` along its road; null once the user has left that road for long enough. */
export function updateOverride(
  override: Override,
  motion: Motion,
  linkIndex: LinkIndex,
): Override | null {
  const heldEnd = findHeldEnd(override, motion, linkIndex);
  const candidate = heldEnd ?? followRoad(override, motion, linkIndex);
  const moved = {
    candidate,
    direction: updateDirection(override.direction, candidate, motion),
    holdRadiusMeters: heldEnd ? override.holdRadiusMeters : 0,
  };
  const isDistant =
    candidate.distanceMeters > RELEASE_DISTANCE_METERS &&
    motion.accuracyMeters <= MAX_RELEASE_ACCURACY_METERS;
  if (!isDistant) return { ...moved, distantSinceSeconds: null };

  const distantSinceSeconds = override.distantSinceSeconds ?? motion.point.timeSeconds;
  const isExpired = motion.point.timeSeconds - distantSinceSeconds >= RELEASE_DELAY_SECONDS;
  return isExpired ? null : { ...moved, distantSinceSeconds };
}
