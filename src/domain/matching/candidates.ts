import type { LinkIndex } from './linkIndex';
import type { RoadPoint } from './roadMatch';
import type { GeoPoint } from '../geometry/point';
import { projectOntoPolyline } from '../geometry/polyline';
import type { RoadLink } from '../road/roadLink';

export const CANDIDATE_RADIUS_METERS = 50;

/** The point of a link that is nearest to a position. */
export interface Candidate extends RoadPoint {
  /** Of the link at `point`, towards ascending metres. */
  bearingDegrees: number;
}

export function projectOntoLink(link: RoadLink, position: GeoPoint): Candidate {
  const { point, fraction, distanceMeters, bearingDegrees } = projectOntoPolyline(
    link.geometry,
    position,
  );
  return { link, point, fraction, distanceMeters, bearingDegrees };
}

/** The projections of `position` onto `links`, nearest first. */
export function projectOntoLinks(links: RoadLink[], position: GeoPoint): Candidate[] {
  return links
    .map((link) => projectOntoLink(link, position))
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
}

/** The links within `radiusMeters` of `position`, nearest first. */
export function findCandidates(
  position: GeoPoint,
  linkIndex: LinkIndex,
  radiusMeters: number = CANDIDATE_RADIUS_METERS,
): Candidate[] {
  return projectOntoLinks(linkIndex.getLinksNear(position, radiusMeters), position).filter(
    (candidate) => candidate.distanceMeters <= radiusMeters,
  );
}
