import type { LinkPosition, ReferencePartKind, RoadCategory, RoadPhase } from '../road/roadLink';

/** A point of the road network, with its values in written order. */
export interface RoadReference {
  /** Null on E, R and F roads, whose numbers are unique nationally. */
  municipalityNumber: number | null;
  roadCategory: RoadCategory;
  phase: RoadPhase;
  roadNumber: number;
  section: number;
  subsection: number;
  /** With a `referencePart`, its anchor on the main line. */
  meter: number;
  referencePart: { kind: ReferencePartKind; number: number; meter: number } | null;
}

/** A reference in which the values that NVDB omits are null. */
export type PartialReference = { [Key in keyof RoadReference]: RoadReference[Key] | null };

export function isNumberedPerMunicipality(roadCategory: RoadCategory | null): boolean {
  return roadCategory === 'K' || roadCategory === 'P' || roadCategory === 'S';
}

/** The metre along the link's own range, rounded half up; null on a link without metres. */
export function getLinkMeter({ link, fraction }: LinkPosition): number | null {
  if (link.fromMeter === null || link.toMeter === null) return null;
  return Math.round(link.fromMeter + (link.toMeter - link.fromMeter) * fraction);
}

export function getReference(position: LinkPosition): PartialReference {
  const { link } = position;
  const linkMeter = getLinkMeter(position);
  const part = link.referencePart;
  const road = {
    municipalityNumber: isNumberedPerMunicipality(link.roadCategory)
      ? link.municipalityNumber
      : null,
    roadCategory: link.roadCategory,
    phase: link.phase,
    roadNumber: link.roadNumber,
    section: link.section,
    subsection: link.subsection,
  };
  if (part === null || linkMeter === null)
    return { ...road, meter: linkMeter, referencePart: null };
  return {
    ...road,
    meter: Math.round(part.anchorMeter),
    referencePart: { kind: part.kind, number: part.number, meter: linkMeter },
  };
}
