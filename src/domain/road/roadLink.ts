import type { Polyline } from '../geometry/polyline';

export const ROAD_CATEGORIES = ['E', 'R', 'F', 'K', 'P', 'S'] as const;

/** European, national, county, municipal, private or forest road. */
export type RoadCategory = (typeof ROAD_CATEGORIES)[number];

/** In operation, under construction, planned or fictitious. */
export type RoadPhase = 'V' | 'A' | 'P' | 'F';

/** Junction part (ramp, roundabout) or side facility part (lay-by, rest area). */
export type ReferencePartKind = 'KD' | 'SD';

export type TravelDirection = 'both' | 'forward' | 'backward';
export type RoadType = 'road' | 'ramp' | 'roundabout' | 'footCycle' | 'ferry';
type StructureType = 'tunnel' | 'bridge';

/**
 * One NVDB segment. The geometry, positions and nodes are oriented so that metres ascend.
 * A segment with a partial reference has null in the fields that NVDB omits.
 */
export interface RoadLink {
  id: string;
  sequenceId: number;
  startPos: number;
  endPos: number;
  roadCategory: RoadCategory | null;
  phase: RoadPhase | null;
  roadNumber: number | null;
  section: number | null;
  subsection: number | null;
  fromMeter: number | null;
  toMeter: number | null;
  geometry: Polyline;
  county: number;
  changedAt: string;
  municipalityNumber: number;
  referencePart: { kind: ReferencePartKind; number: number; anchorMeter: number } | null;
  startNodeId: string;
  endNodeId: string;
  travelDirection: TravelDirection;
  roadType: RoadType;
  structureType: StructureType | null;
  streetName: string | null;
}

/** A point on a link. */
export interface LinkPosition {
  link: RoadLink;
  /** Share of the link's length before the point, from 0 to 1. */
  fraction: number;
}
