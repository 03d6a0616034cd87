import { isNumberedPerMunicipality, type RoadReference } from './roadReference';
import { type GeoPoint, getDistanceMeters } from '../geometry/point';
import { getPointAtFraction } from '../geometry/polyline';
import { isOppositeCarriageway } from '../matching/roadIdentity';
import type { LinkPosition, RoadLink } from '../road/roadLink';

/** Two links that meet at the metre give points that differ by at most the rounding. */
const SAME_POINT_METERS = 2;

/** Other programs truncate the anchor that this app rounds. */
const ANCHOR_TOLERANCE_METERS = 1;

export interface ReferencePoint extends LinkPosition {
  point: GeoPoint;
}

interface MeterRange {
  fromMeter: number;
  toMeter: number;
}

export type ReferenceResolution =
  /** Several points are carriageways, or roads of the same number in several municipalities. */
  | { status: 'found'; points: ReferencePoint[] }
  /** `meterRange` is that of the subsection or part, and null if there is no such thing. */
  | { status: 'notFound'; meterRange: MeterRange | null };

type MeteredLink = RoadLink & MeterRange;

function isOnPart(link: RoadLink, { meter, referencePart }: RoadReference): boolean {
  if (link.referencePart === null || referencePart === null)
    return link.referencePart === referencePart;
  return (
    link.referencePart.kind === referencePart.kind &&
    link.referencePart.number === referencePart.number &&
    Math.abs(link.referencePart.anchorMeter - meter) < ANCHOR_TOLERANCE_METERS
  );
}

/** The links of the subsection's main line or of the part that `reference` names, by metre. */
export function getReferencedLinks(reference: RoadReference, links: RoadLink[]): MeteredLink[] {
  const { municipalityNumber, roadCategory } = reference;
  const isAnyMunicipality = municipalityNumber === null || !isNumberedPerMunicipality(roadCategory);
  return links
    .filter((link): link is MeteredLink => link.fromMeter !== null && link.toMeter !== null)
    .filter(
      (link) =>
        link.roadCategory === roadCategory &&
        link.phase === reference.phase &&
        link.roadNumber === reference.roadNumber &&
        link.section === reference.section &&
        link.subsection === reference.subsection &&
        (isAnyMunicipality || link.municipalityNumber === municipalityNumber) &&
        isOnPart(link, reference),
    )
    .sort((a, b) => a.fromMeter - b.fromMeter);
}

function getPointAtMeter(link: MeteredLink, meter: number): ReferencePoint {
  const spanMeters = link.toMeter - link.fromMeter;
  const ratio = spanMeters === 0 ? 0 : (meter - link.fromMeter) / spanMeters;
  const fraction = Math.min(1, Math.max(0, ratio));
  return { link, fraction, point: getPointAtFraction(link.geometry, fraction).point };
}

function isSamePoint(a: ReferencePoint, b: ReferencePoint): boolean {
  return (
    getDistanceMeters(a.point, b.point) <= SAME_POINT_METERS &&
    !isOppositeCarriageway(a.link, b.link)
  );
}

/** Finds the distinct points of `links` that have `reference`. */
export function resolveReference(reference: RoadReference, links: RoadLink[]): ReferenceResolution {
  const referencedLinks = getReferencedLinks(reference, links);
  if (referencedLinks.length === 0) return { status: 'notFound', meterRange: null };

  const { meter } = reference.referencePart ?? reference;
  const points = referencedLinks
    .filter((link) => Math.round(link.fromMeter) <= meter && meter <= Math.round(link.toMeter))
    .map((link) => getPointAtMeter(link, meter))
    .filter((point, index, all) => all.findIndex((other) => isSamePoint(point, other)) === index);
  if (points.length > 0) return { status: 'found', points };

  const fromMeter = Math.round(referencedLinks[0].fromMeter);
  const toMeter = Math.round(Math.max(...referencedLinks.map((link) => link.toMeter)));
  return { status: 'notFound', meterRange: { fromMeter, toMeter } };
}
