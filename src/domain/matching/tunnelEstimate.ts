import { type DirectedLink, isAgainstTraffic } from './directedLink';
import { getDrivingSide } from './laneSide';
import type { LinkIndex } from './linkIndex';
import type { RoadMatch } from './roadMatch';
import { getOnwardLinks, traceLinks, traceRoad } from './roadTrace';
import { getPointAtFraction } from '../geometry/polyline';

/** The last fix precedes the portal by up to this much driving, plus the position error. */
const PORTAL_APPROACH_SECONDS = 2;
const PORTAL_MARGIN_METERS = 20;

function isInTunnel({ link }: DirectedLink): boolean {
  return link.structureType === 'tunnel';
}

/** Undefined at the exit, and at a fork, where the driver's choice is unknown. */
function findTunnelContinuation(
  from: DirectedLink,
  linkIndex: LinkIndex,
): DirectedLink | undefined {
  const choices = getOnwardLinks(from, linkIndex).filter(
    (next) => !isAgainstTraffic(next) || isAgainstTraffic(from),
  );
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

  const approachMeters = speedMetersPerSecond * PORTAL_APPROACH_SECONDS + PORTAL_MARGIN_METERS;
  const approach = traceRoad(match, match.direction, approachMeters, linkIndex);
  if (!approach.some(isInTunnel)) return null;

  const steps = traceLinks(match, match.direction, speedMetersPerSecond * elapsedSeconds, (from) =>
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
