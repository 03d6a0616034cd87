import { getLinkShape, type LinkIndex } from './linkIndex';
import type { MeterDirection } from './roadMatch';
import { getTurnDegrees, normalizeBearing } from '../geometry/bearing';
import type { RoadLink } from '../road/roadLink';

/** Coordinates are rounded to about 0.1 m, so a shorter link has no meaningful bearing. */
const MIN_BEARING_LENGTH_METERS = 0.3;

/** A link and the direction in which it is travelled. */
export interface DirectedLink {
  link: RoadLink;
  direction: MeterDirection;
}

export const METER_DIRECTIONS: MeterDirection[] = ['ascending', 'descending'];

export function reverseDirection(direction: MeterDirection): MeterDirection {
  return direction === 'ascending' ? 'descending' : 'ascending';
}

/** Converts a bearing of the link's geometry to the bearing of travel in `direction`. */
export function orientBearing(bearingDegrees: number, direction: MeterDirection): number {
  return direction === 'ascending' ? bearingDegrees : normalizeBearing(bearingDegrees + 180);
}

/** The direction in which `headingDegrees` travels a link whose geometry has `bearingDegrees`. */
export function getHeadingDirection(
  bearingDegrees: number,
  headingDegrees: number,
): MeterDirection {
  return Math.abs(getTurnDegrees(bearingDegrees, headingDegrees)) <= 90
    ? 'ascending'
    : 'descending';
}

/** Converts a fraction of the link's geometry to the share travelled in `direction`, and back. */
export function orientFraction(fraction: number, direction: MeterDirection): number {
  return direction === 'ascending' ? fraction : 1 - fraction;
}

/** The only direction that traffic may take; null on a two-way link. */
export function getTrafficDirection(link: RoadLink): MeterDirection | null {
  if (link.travelDirection === 'both') return null;
  return link.travelDirection === 'forward' ? 'ascending' : 'descending';
}

export function isAgainstTraffic({ link, direction }: DirectedLink): boolean {
  return getTrafficDirection(link) === reverseDirection(direction);
}

/** The links that leave the node at which `from` ends, one-way restrictions ignored. */
export function getNextLinks(from: DirectedLink, linkIndex: LinkIndex): DirectedLink[] {
  const nodeId = from.direction === 'ascending' ? from.link.endNodeId : from.link.startNodeId;
  const nextLinks: DirectedLink[] = [];
  for (const link of linkIndex.getLinksAtNode(nodeId)) {
    if (link.startNodeId === nodeId) nextLinks.push({ link, direction: 'ascending' });
    if (link.endNodeId === nodeId) nextLinks.push({ link, direction: 'descending' });
  }
  return nextLinks.filter(
    ({ link, direction }) => link.id !== from.link.id || direction === from.direction,
  );
}

/** The angle between the end of `from` and the start of `to`, from 0 (straight on) to 180. */
export function getJunctionTurnDegrees(from: DirectedLink, to: DirectedLink): number {
  const { bearingsDegrees: fromBearings, lengthMeters: fromMeters } = getLinkShape(from.link);
  const { bearingsDegrees: toBearings, lengthMeters: toMeters } = getLinkShape(to.link);
  if (Math.min(fromMeters, toMeters) < MIN_BEARING_LENGTH_METERS) return 0;

  const exitBearing = fromBearings[from.direction === 'ascending' ? fromBearings.length - 1 : 0];
  const entryBearing = toBearings[to.direction === 'ascending' ? 0 : toBearings.length - 1];
  return Math.abs(
    getTurnDegrees(
      orientBearing(exitBearing, from.direction),
      orientBearing(entryBearing, to.direction),
    ),
  );
}
