import type { LinkPosition, RoadLink } from '../road/roadLink';
import { type Candidate, projectOntoLink, projectOntoLinks } from './candidates';
import type { LinkIndex } from './linkIndex';
import type { Motion } from './motion';
import { isOppositeCarriageway, isSameRoad } from './roadIdentity';
import { getRoadLinks } from './roadTrace';

const RELEASE_DISTANCE_METERS = 100;
const RELEASE_DELAY_SECONDS = 10;

/** A less accurate fix says nothing about having left the road. */
const MAX_RELEASE_ACCURACY_METERS = 30;

/** The road that the user pinned, as its point that is nearest to the last fix. */
export interface Override {
  position: Candidate;
  /** The time of the first of the latest fixes beyond `RELEASE_DISTANCE_METERS`. */
  distantSinceSeconds: number | null;
}

export function createOverride(link: RoadLink, motion: Motion, linkIndex: LinkIndex): Override {
  const position = followRoad(projectOntoLink(link, motion.point), motion, linkIndex);
  return { position, distantSinceSeconds: null };
}

function followRoad(previous: LinkPosition, motion: Motion, linkIndex: LinkIndex): Candidate {
  const reachMeters = motion.travelledMeters + RELEASE_DISTANCE_METERS;
  const link = linkIndex.getLink(previous.link.id);
  const connectedLinks = link ? getRoadLinks({ ...previous, link }, reachMeters, linkIndex) : [];
  const [nearest] = projectOntoLinks(connectedLinks, motion.point);
  if (nearest && nearest.fraction > 0 && nearest.fraction < 1) return nearest;

  // The road resumes without a shared node after a roundabout, or a sync replaced its links.
  const resumingLinks = linkIndex
    .getLinksNear(motion.point, RELEASE_DISTANCE_METERS)
    .filter(
      (other) => isSameRoad(other, previous.link) && !isOppositeCarriageway(other, previous.link),
    );
  const links = [...connectedLinks, ...resumingLinks];
  return projectOntoLinks(links, motion.point)[0] ?? projectOntoLink(previous.link, motion.point);
}

/** Moves `override` along its road; null once the user has left that road for long enough. */
export function updateOverride(
  override: Override,
  motion: Motion,
  linkIndex: LinkIndex,
): Override | null {
  const position = followRoad(override.position, motion, linkIndex);
  const isDistant =
    position.distanceMeters > RELEASE_DISTANCE_METERS &&
    motion.accuracyMeters <= MAX_RELEASE_ACCURACY_METERS;
  if (!isDistant) return { position, distantSinceSeconds: null };

  const distantSinceSeconds = override.distantSinceSeconds ?? motion.point.timeSeconds;
  const isExpired = motion.point.timeSeconds - distantSinceSeconds >= RELEASE_DELAY_SECONDS;
  return isExpired ? null : { position, distantSinceSeconds };
}
