import type { Polyline } from '../geometry/polyline';
import type { LinkIndex } from '../matching/linkIndex';
import type { RoadMatch } from '../matching/roadMatch';
import { getRoadPolyline } from '../matching/roadTrace';

/** Reaches past the edge of the small map in both directions. */
const HIGHLIGHT_EXTENT_METERS = 250;

/** The stretch of the matched road that the map highlights. One link is often only metres long. */
export function getHighlightPolyline(match: RoadMatch, linkIndex: LinkIndex): Polyline {
  return getRoadPolyline(match, HIGHLIGHT_EXTENT_METERS, HIGHLIGHT_EXTENT_METERS, linkIndex);
}
