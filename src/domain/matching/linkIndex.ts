import { getBearingDegrees } from '../geometry/bearing';
import { type Bounds, getBoundsAround } from '../geometry/bounds';
import { type GeoPoint, movePoint } from '../geometry/point';
import { getCumulativeMeters, getPolylineBounds, toPoint } from '../geometry/polyline';
import type { RoadLink } from '../road/roadLink';

/** The links around a position, searchable by id, node and distance. */
export interface LinkIndex {
  links: RoadLink[];
  getLink(linkId: string): RoadLink | undefined;
  getLinksAtNode(nodeId: string): RoadLink[];
  /** The links whose bounding box is within `radiusMeters` of `point` on both axes. */
  getLinksNear(point: GeoPoint, radiusMeters: number): RoadLink[];
}

/** Measurements of a link's geometry, in the direction of ascending metres. */
interface LinkShape {
  lengthMeters: number;
  /** One value per vertex. */
  cumulativeMeters: number[];
  /** One value per segment. */
  bearingsDegrees: number[];
}

const shapesByLink = new WeakMap<RoadLink, LinkShape>();

export function getLinkShape(link: RoadLink): LinkShape {
  const knownShape = shapesByLink.get(link);
  if (knownShape) return knownShape;

  const { geometry } = link;
  const cumulativeMeters = getCumulativeMeters(geometry);
  const shape = {
    lengthMeters: cumulativeMeters[geometry.length - 1],
    cumulativeMeters,
    bearingsDegrees: geometry
      .slice(1)
      .map((vertex, index) => getBearingDegrees(toPoint(geometry[index]), toPoint(vertex))),
  };
  shapesByLink.set(link, shape);
  return shape;
}

/** The point `meters` from the start of the link's geometry, and the bearing there. */
export function getPointAtMeters(
  link: RoadLink,
  meters: number,
): { point: GeoPoint; bearingDegrees: number } {
  const { cumulativeMeters, bearingsDegrees } = getLinkShape(link);
  let index = 0;
  while (index < bearingsDegrees.length - 1 && cumulativeMeters[index + 1] <= meters) index++;
  const bearingDegrees = bearingsDegrees[index];
  const start = toPoint(link.geometry[index]);
  return {
    point: movePoint(start, bearingDegrees, meters - cumulativeMeters[index]),
    bearingDegrees,
  };
}

function isOverlapping(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && a.north >= b.south && a.west <= b.east && a.east >= b.west;
}

/** Keeps one link per id. */
export function createLinkIndex(sourceLinks: RoadLink[]): LinkIndex {
  const linksById = new Map(sourceLinks.map((link) => [link.id, link]));
  const links = [...linksById.values()];
  const linkBounds = links.map((link) => getPolylineBounds(link.geometry));
  const linksByNodeId = new Map<string, RoadLink[]>();

  function addLinkToNode(link: RoadLink, nodeId: string): void {
    const nodeLinks = linksByNodeId.get(nodeId);
    if (nodeLinks) nodeLinks.push(link);
    else linksByNodeId.set(nodeId, [link]);
  }

  for (const link of links) {
    addLinkToNode(link, link.startNodeId);
    if (link.endNodeId !== link.startNodeId) addLinkToNode(link, link.endNodeId);
  }

  return {
    links,
    getLink: (linkId) => linksById.get(linkId),
    getLinksAtNode: (nodeId) => linksByNodeId.get(nodeId) ?? [],
    getLinksNear(point, radiusMeters) {
      const bounds = getBoundsAround(point, radiusMeters);
      return links.filter((_, index) => isOverlapping(bounds, linkBounds[index]));
    },
  };
}
