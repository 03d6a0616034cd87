import { type DirectedLink, isAgainstTraffic, orientFraction } from './directedLink';
import { getDrivingSide } from './laneSide';
import { getLinkShape, type LinkIndex } from './linkIndex';
import { isSameRoad } from './roadIdentity';
import type { RoadMatch } from './roadMatch';
import { getOnwardLinks, traceLinks } from './roadTrace';
import { getPointAtFraction } from '../geometry/polyline';

/** The last fix precedes the portal by up to this much driving, plus the position error. */
const PORTAL_APPROACH_SECONDS = 2;
const PORTAL_MARGIN_METERS = 20;

function isInTunnel({ link }: DirectedLink): boolean {
  return link.structureType === 'tunnel';
}

/** The links that a driver can take after `from`, those of the same road first. */
function getChoices(from: DirectedLink, linkIndex: LinkIndex): DirectedLink[] {
  return getOnwardLinks(from, linkIndex)
    .filter((next) => !isAgainstTraffic(next) || isAgainstTraffic(from))
    .sort((a, b) => Number(isSameRoad(b.link, from.link)) - Number(isSameRoad(a.link, from.link)));
}

/** Extends `path` to a tunnel link that starts within `maxMeters` of the start of its last link. */
function findApproach(
  path: DirectedLink[],
  maxMeters: number,
  linkIndex: LinkIndex,
): DirectedLink[] | null {
  const last = path[path.length - 1];
  if (isInTunnel(last)) return path;

  const remainingMeters = maxMeters - getLinkShape(last.link).lengthMeters;
  if (remainingMeters < 0) return null;
  for (const next of getChoices(last, linkIndex)) {
    if (path.some(({ link }) => link === next.link)) continue;
    const approach = findApproach([...path, next], remainingMeters, linkIndex);
    if (approach) return approach;
  }
  return null;
}

/** Undefined at the exit, and at a fork, where the driver's choice is unknown. */
function findTunnelContinuation(
  from: DirectedLink,
  linkIndex: LinkIndex,
): DirectedLink | undefined {
  const choices = getChoices(from, linkIndex);
  return choices.length === 1 ? choices.find(isInTunnel) : undefined;
}

/**
 * Advances `match` through the tunnel that it is in or about to enter; null if there is none.
 * The result is a valid `match` for the next call, so `linkIndex` has to cover only one step.
 */
export function estimateTunnelPosition(
  match: RoadMatch,
  speedMetersPerSecond: number,
  elapsedSeconds: number,
  linkIndex: LinkIndex,
): RoadMatch | null {
  if (match.direction === null) return null;

  const start = { link: match.link, direction: match.direction };
  const alongMeters =
    orientFraction(match.fraction, start.direction) * getLinkShape(start.link).lengthMeters;
  const aheadMeters = speedMetersPerSecond * PORTAL_APPROACH_SECONDS + PORTAL_MARGIN_METERS;
  const approach = findApproach([start], alongMeters + aheadMeters, linkIndex);
  if (approach === null) return null;

  const steps = traceLinks(match, start.direction, speedMetersPerSecond * elapsedSeconds, (from) =>
    isInTunnel(from)
      ? findTunnelContinuation(from, linkIndex)
      : approach[approach.findIndex((step) => step.link === from.link) + 1],
  );
  const lastStep = steps[steps.length - 1];
  if (!isInTunnel(lastStep)) return null;

  const { link, direction, toFraction: fraction } = lastStep;
  const { point } = getPointAtFraction(link.geometry, fraction);
  const side = getDrivingSide(link, direction);
  return { ...match, link, fraction, point, direction, side, distanceMeters: 0 };
}
