import type { GeoPoint } from '../geometry/point';
import type { LinkPosition } from '../road/roadLink';

/** Relative to ascending metres. */
export type LaneSide = 'left' | 'right';

export type MeterDirection = 'ascending' | 'descending';

/** The point of one road or carriageway that corresponds to a fix. */
export interface RoadPoint extends LinkPosition {
  point: GeoPoint;
  /** From the fix to the road. */
  distanceMeters: number;
}

export interface RoadMatch extends RoadPoint {
  mode: 'auto' | 'manual';
  /** The probability that the user is on this road, from 0 to 1. */
  confidence: number;
  side: LaneSide | null;
  direction: MeterDirection | null;
}

/** A road or carriageway that the user can pin. */
export interface RoadOption extends RoadPoint {
  /** Stays the same from fix to fix while the option follows one road or carriageway. */
  key: string;
  /** The bearing of traffic on a one-way link; null on a two-way link. */
  travelBearingDegrees: number | null;
  /** Whether this is the road of the current match. */
  isMatched: boolean;
}
