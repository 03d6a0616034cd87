import { isNumberedPerMunicipality } from '../reference/roadReference';
import type { RoadLink } from '../road/roadLink';

/**
 * Whether two links belong to one road, in any section. Its ramps, roundabouts, lay-bys and cycle
 * paths share its number, but are roads of their own. A road without a number is one link sequence.
 */
export function isSameRoad(a: RoadLink, b: RoadLink): boolean {
  return (
    a.roadNumber === b.roadNumber &&
    (a.roadNumber !== null || a.sequenceId === b.sequenceId) &&
    a.roadCategory === b.roadCategory &&
    a.phase === b.phase &&
    (a.municipalityNumber === b.municipalityNumber || !isNumberedPerMunicipality(a.roadCategory)) &&
    a.referencePart?.kind === b.referencePart?.kind &&
    a.referencePart?.number === b.referencePart?.number &&
    a.referencePart?.anchorMeter === b.referencePart?.anchorMeter &&
    (a.roadType === 'footCycle') === (b.roadType === 'footCycle')
  );
}

export function isSameSubsection(a: RoadLink, b: RoadLink): boolean {
  return a.section === b.section && a.subsection === b.subsection && isSameRoad(a, b);
}

/** Whether two links of one subsection are both two-way, or both one-way in one direction. */
export function isSameStretch(a: RoadLink, b: RoadLink): boolean {
  return a.travelDirection === b.travelDirection && isSameSubsection(a, b);
}

/** Whether two links of one road are one-way in opposite directions. */
export function isOppositeCarriageway(a: RoadLink, b: RoadLink): boolean {
  return (
    a.travelDirection !== 'both' &&
    b.travelDirection !== 'both' &&
    a.travelDirection !== b.travelDirection
  );
}

/** Whether two links belong to one road and not to its opposite carriageways. */
export function isSameCarriageway(a: RoadLink, b: RoadLink): boolean {
  return isSameRoad(a, b) && !isOppositeCarriageway(a, b);
}
