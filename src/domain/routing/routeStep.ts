import type { Polyline } from '../geometry/polyline';
import type { DirectedLink } from '../matching/directedLink';

/** One link of a route. The first step is a whole link; the last ends at the destination. */
export interface RouteStep extends DirectedLink {
  /** In travel order. */
  polyline: Polyline;
  /** Distances along the route. */
  startMeters: number;
  endMeters: number;
  /** The other ways on from the end of the step. */
  branches: DirectedLink[];
}

export function getTravelPolyline({ link, direction }: DirectedLink): Polyline {
  return direction === 'ascending' ? link.geometry : [...link.geometry].reverse();
}
