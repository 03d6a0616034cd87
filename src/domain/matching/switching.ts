import type { Candidate } from './candidates';
import type { PathSummary } from './continuity';
import { getNextLinks, METER_DIRECTIONS, orientFraction } from './directedLink';
import { getLinkShape, type LinkIndex } from './linkIndex';
import type { Motion } from './motion';
import { findBestCandidate, findBestOfLinks } from './score';
import type { LinkPosition, RoadLink } from '../road/roadLink';

/** Above this speed a switch needs the best score in `SWITCH_FIX_COUNT` consecutive fixes. */
const MAX_IMMEDIATE_SWITCH_SPEED_METERS_PER_SECOND = 5;
const SWITCH_FIX_COUNT = 3;

/** The displayed point can be this far before or beyond a junction that the user is passing. */
const JUNCTION_MARGIN_METERS = 20;

/** The link that automatic matching displays. */
export interface Selection {
  candidate: Candidate;
  /** The candidate that outscores it, and the times of the fixes in which that path has done so. */
  pendingSwitch: { candidate: Candidate; fixTimesSeconds: number[] } | null;
}

/** The links that start within `maxMeters` of `start` along the network. */
function getReachableLinks(
  start: LinkPosition,
  maxMeters: number,
  linkIndex: LinkIndex,
): RoadLink[] {
  const link = linkIndex.getLink(start.link.id);
  if (link === undefined) return [];

  const links = [link];
  const queue = METER_DIRECTIONS.map((direction) => ({
    from: { link, direction },
    endMeters: (1 - orientFraction(start.fraction, direction)) * getLinkShape(link).lengthMeters,
  }));
  for (const { from, endMeters } of queue) {
    if (endMeters > maxMeters) continue;
    for (const next of getNextLinks(from, linkIndex)) {
      if (links.includes(next.link)) continue;
      links.push(next.link);
      queue.push({ from: next, endMeters: endMeters + getLinkShape(next.link).lengthMeters });
    }
  }
  return links;
}

/**
 * An advance, to a link that the user can just have driven onto, is immediate.
 * A switch, to any other link, follows the three-fix rule.
 */
export function selectLink(
  previous: Selection | null,
  paths: PathSummary,
  motion: Motion,
  linkIndex: LinkIndex,
): Selection | null {
  const best = findBestCandidate(paths, motion, linkIndex);
  if (best === null) return null;

  const bestSelection = { candidate: best, pendingSwitch: null };
  const isSlow = (motion.speed ?? 0) <= MAX_IMMEDIATE_SWITCH_SPEED_METERS_PER_SECOND;
  if (previous === null || isSlow || best.link === previous.candidate.link) return bestSelection;

  const reachMeters = motion.travelledMeters + JUNCTION_MARGIN_METERS;
  const reachableLinks = getReachableLinks(previous.candidate, reachMeters, linkIndex);
  if (reachableLinks.includes(best.link)) return bestSelection;

  const { pendingSwitch } = previous;
  const continuesSwitch =
    pendingSwitch !== null &&
    getReachableLinks(pendingSwitch.candidate, reachMeters, linkIndex).includes(best.link);
  const earlierTimesSeconds = continuesSwitch ? pendingSwitch.fixTimesSeconds : [];
  // A fix that is matched again counts once.
  const fixTimesSeconds = [...new Set([...earlierTimesSeconds, motion.point.timeSeconds])];
  const current = findBestOfLinks(reachableLinks, paths, motion);
  if (current === null || fixTimesSeconds.length >= SWITCH_FIX_COUNT) return bestSelection;
  return { candidate: current.candidate, pendingSwitch: { candidate: best, fixTimesSeconds } };
}
