import type { GeoPoint } from '../geometry/point';

/** One measurement of the location provider. A value that it does not know is null. */
export interface PositionFix extends GeoPoint {
  /** Radius of 68% confidence, in metres. */
  accuracy: number | null;
  /** Metres per second. */
  speed: number | null;
  /** Degrees clockwise from true north. */
  heading: number | null;
  /** ISO 8601. */
  time: string;
}
