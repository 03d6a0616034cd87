import {
  type DirectedLink,
  getJunctionTurnDegrees,
  getNextLinks,
  getTrafficDirection,
  isAgainstTraffic,
  orientFraction,
  reverseDirection,
} from './directedLink';
import { getLinkShape, type LinkIndex } from './linkIndex';
import { isSameRoad, isSameSubsection } from './roadIdentity';
import type { MeterDirection, RoadMatch } from './roadMatch';
import { type Polyline, slicePolyline } from '../geometry/polyline';
import type { LinkPosition, RoadLink } from '../road/roadLink';

/** A sharper turn leads onto the opposite carriageway, where two carriageways join. */
const MAX_CONTINUATION_TURN_DEGREES = 120;

/** The part of one link that a trace covers. */
interface TraceStep extends DirectedLink {
  fromFraction: number;
  toFraction: number;
}

type NextLinkSelector = (from: DirectedLink) => DirectedLink | undefined;

/** Follows the links that `selectNextLink` returns, until it returns none or after `maxMeters`. */
export function traceLinks(
  start: LinkPosition,
  direction: MeterDirection,
  maxMeters: number,
  selectNextLink: NextLinkSelector,
): TraceStep[] {
  const steps: TraceStep[] = [];
  const visitedLinkIds = new Set<string>();
  let current: DirectedLink | undefined = { link: start.link, direction };
  let entryShare = orientFraction(start.fraction, direction);
  let remainingMeters = maxMeters;
  while (current && !visitedLinkIds.has(current.link.id)) {
    const { lengthMeters } = getLinkShape(current.link);
    const availableMeters = (1 - entryShare) * lengthMeters;
    const isLastStep: boolean = remainingMeters < availableMeters;
    const exitShare = isLastStep ? entryShare + remainingMeters / lengthMeters : 1;
    steps.push({
      link: current.link,
      direction: current.direction,
      fromFraction: orientFraction(entryShare, current.direction),
      toFraction: orientFraction(exitShare, current.direction),
    });
    visitedLinkIds.add(current.link.id);
    remainingMeters -= availableMeters;
    entryShare = 0;
    current = isLastStep ? undefined : selectNextLink(current);
  }
  return steps;
}

/** The links after `from` that can be entered without turning back. */
export function getOnwardLinks(from: DirectedLink, linkIndex: LinkIndex): DirectedLink[] {
  return getNextLinks(from, linkIndex).filter(
    (next) => getJunctionTurnDegrees(from, next) <= MAX_CONTINUATION_TURN_DEGREES,
  );
}

/** Whether the subsection of `next` runs on both sides of its node, so that an arm ends there. */
function isThroughLine(next: DirectedLink, nodeLinks: DirectedLink[]): boolean {
  return nodeLinks.some(
    ({ link, direction }) => direction !== next.direction && isSameSubsection(link, next.link),
  );
}

/**
 * Prefers the same carriageway, then the same subsection, then the smallest turn. Where a two-way
 * road divides, a trace that looks behind the user takes the carriageway that they came from.
 */
function findRoadContinuation(
  from: DirectedLink,
  isBehind: boolean,
  linkIndex: LinkIndex,
): DirectedLink | undefined {
  const runsAgainstTraffic =
    from.link.travelDirection === 'both' ? isBehind : isAgainstTraffic(from);
  const keepsCarriageway = (next: DirectedLink): boolean =>
    next.link.travelDirection === 'both' || isAgainstTraffic(next) === runsAgainstTraffic;
  const keepsSubsection = (next: DirectedLink): boolean => isSameSubsection(next.link, from.link);
  return getOnwardLinks(from, linkIndex)
    .filter((next) => isSameRoad(next.link, from.link))
    .filter((next) => keepsSubsection(next) || !isThroughLine(next, getNextLinks(from, linkIndex)))
    .sort(
      (a, b) =>
        Number(keepsCarriageway(b)) - Number(keepsCarriageway(a)) ||
        Number(keepsSubsection(b)) - Number(keepsSubsection(a)) ||
        getJunctionTurnDegrees(from, a) - getJunctionTurnDegrees(from, b),
    )[0];
}

/** Follows the road and carriageway of `start` across links and sections. */
export function traceRoad(
  start: LinkPosition,
  direction: MeterDirection,
  maxMeters: number,
  linkIndex: LinkIndex,
): TraceStep[] {
  return traceLinks(start, direction, maxMeters, (from) =>
    findRoadContinuation(from, false, linkIndex),
  );
}

/** Follows the road backwards from a user who travels in `direction`. */
function traceRoadBehind(
  start: LinkPosition,
  direction: MeterDirection,
  maxMeters: number,
  linkIndex: LinkIndex,
): TraceStep[] {
  return traceLinks(start, reverseDirection(direction), maxMeters, (from) =>
    findRoadContinuation(from, true, linkIndex),
  );
}

/** The links within `maxMeters` before and after `center`, for a user who travels in `direction`. */
export function getRoadLinks(
  center: LinkPosition,
  direction: MeterDirection,
  maxMeters: number,
  linkIndex: LinkIndex,
): RoadLink[] {
  const behind = traceRoadBehind(center, direction, maxMeters, linkIndex);
  const ahead = traceRoad(center, direction, maxMeters, linkIndex);
  return [...behind, ...ahead.slice(1)].map((step) => step.link);
}

function joinSteps(steps: TraceStep[]): Polyline {
  return steps.flatMap(({ link, fromFraction, toFraction }, index) =>
    slicePolyline(link.geometry, fromFraction, toFraction).slice(index === 0 ? 0 : 1),
  );
}

/** The matched road in the order of travel, as far as `linkIndex` contains it. */
export function getRoadPolyline(
  match: RoadMatch,
  behindMeters: number,
  aheadMeters: number,
  linkIndex: LinkIndex,
): Polyline {
  const direction = match.direction ?? getTrafficDirection(match.link) ?? 'ascending';
  const behind = joinSteps(traceRoadBehind(match, direction, behindMeters, linkIndex));
  const ahead = joinSteps(traceRoad(match, direction, aheadMeters, linkIndex));
  return [...behind.reverse(), ...ahead.slice(1)];
}
