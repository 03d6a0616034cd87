import { getBearingDegrees } from './bearing';
import type { Bounds } from './bounds';
import { type GeoPoint, getMetersPerDegreeLongitude, METERS_PER_DEGREE_LATITUDE } from './point';

export type Vertex = [lat: number, lon: number];

/** At least two vertices. */
export type Polyline = Vertex[];

export interface PolylinePoint {
  point: GeoPoint;
  segmentIndex: number;
  /** Direction of the segment, from the polyline's first vertex towards its last. */
  bearingDegrees: number;
}

export interface PolylineProjection extends PolylinePoint {
  distanceMeters: number;
  /** Share of the polyline's length before `point`, from 0 to 1. */
  fraction: number;
}

export function toPoint(vertex: Vertex): GeoPoint {
  return { lat: vertex[0], lon: vertex[1] };
}

export function toVertex(point: GeoPoint): Vertex {
  return [point.lat, point.lon];
}

/** The distance along `polyline` to each of its vertices, starting with 0. */
export function getCumulativeMeters(polyline: Polyline): number[] {
  const cumulativeMeters = [0];
  for (let index = 1; index < polyline.length; index++) {
    const start = polyline[index - 1];
    const end = polyline[index];
    const eastMeters = (end[1] - start[1]) * getMetersPerDegreeLongitude(start[0]);
    const northMeters = (end[0] - start[0]) * METERS_PER_DEGREE_LATITUDE;
    cumulativeMeters.push(cumulativeMeters[index - 1] + Math.hypot(eastMeters, northMeters));
  }
  return cumulativeMeters;
}

export function getLengthMeters(polyline: Polyline): number {
  return getCumulativeMeters(polyline)[polyline.length - 1];
}

export function getPolylineBounds(polyline: Polyline): Bounds {
  let south = Infinity;
  let west = Infinity;
  let north = -Infinity;
  let east = -Infinity;
  for (let index = 0; index < polyline.length; index++) {
    const lat = polyline[index][0];
    const lon = polyline[index][1];
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
  }
  return { south, west, north, east };
}

function getSegmentPoint(
  polyline: Polyline,
  segmentIndex: number,
  segmentFraction: number,
): PolylinePoint {
  const start = toPoint(polyline[segmentIndex]);
  const end = toPoint(polyline[segmentIndex + 1]);
  return {
    point: {
      lat: start.lat + (end.lat - start.lat) * segmentFraction,
      lon: start.lon + (end.lon - start.lon) * segmentFraction,
    },
    segmentIndex,
    bearingDegrees: getBearingDegrees(start, end),
  };
}

/** `part / whole` limited to [0, 1], and 0 when `whole` is 0. */
function getClampedRatio(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.min(1, Math.max(0, part / whole));
}

export function getPointAtFraction(polyline: Polyline, fraction: number): PolylinePoint {
  const cumulativeMeters = getCumulativeMeters(polyline);
  const targetMeters = fraction * cumulativeMeters[polyline.length - 1];
  let segmentIndex = 0;
  while (segmentIndex < polyline.length - 2 && cumulativeMeters[segmentIndex + 1] <= targetMeters) {
    segmentIndex++;
  }
  const startMeters = cumulativeMeters[segmentIndex];
  const segmentMeters = cumulativeMeters[segmentIndex + 1] - startMeters;
  return getSegmentPoint(
    polyline,
    segmentIndex,
    getClampedRatio(targetMeters - startMeters, segmentMeters),
  );
}

/** The point of `polyline` that is nearest to `origin`. */
export function projectOntoPolyline(polyline: Polyline, origin: GeoPoint): PolylineProjection {
  const metersPerDegreeLongitude = getMetersPerDegreeLongitude(origin.lat);
  let nearest = { squaredDistance: Infinity, segmentIndex: 0, segmentFraction: 0, alongMeters: 0 };
  let lengthMeters = 0;
  for (let segmentIndex = 0; segmentIndex < polyline.length - 1; segmentIndex++) {
    const start = polyline[segmentIndex];
    const end = polyline[segmentIndex + 1];
    const startX = (start[1] - origin.lon) * metersPerDegreeLongitude;
    const startY = (start[0] - origin.lat) * METERS_PER_DEGREE_LATITUDE;
    const deltaX = (end[1] - start[1]) * metersPerDegreeLongitude;
    const deltaY = (end[0] - start[0]) * METERS_PER_DEGREE_LATITUDE;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const segmentFraction = getClampedRatio(-(startX * deltaX + startY * deltaY), squaredLength);
    const x = startX + deltaX * segmentFraction;
    const y = startY + deltaY * segmentFraction;
    const squaredDistance = x * x + y * y;
    const segmentMeters = Math.sqrt(squaredLength);
    if (squaredDistance < nearest.squaredDistance) {
      const alongMeters = lengthMeters + segmentMeters * segmentFraction;
      nearest = { squaredDistance, segmentIndex, segmentFraction, alongMeters };
    }
    lengthMeters += segmentMeters;
  }
  const { point, segmentIndex, bearingDegrees } = getSegmentPoint(
    polyline,
    nearest.segmentIndex,
    nearest.segmentFraction,
  );
  return {
    point,
    segmentIndex,
    bearingDegrees,
    distanceMeters: Math.sqrt(nearest.squaredDistance),
    fraction: getClampedRatio(nearest.alongMeters, lengthMeters),
  };
}

/** The part of `polyline` between two fractions; reversed when `fromFraction > toFraction`. */
export function slicePolyline(
  polyline: Polyline,
  fromFraction: number,
  toFraction: number,
): Polyline {
  if (fromFraction > toFraction) return slicePolyline(polyline, toFraction, fromFraction).reverse();
  const start = getPointAtFraction(polyline, fromFraction);
  const end = getPointAtFraction(polyline, toFraction);
  return [
    toVertex(start.point),
    ...polyline.slice(start.segmentIndex + 1, end.segmentIndex + 1),
    toVertex(end.point),
  ];
}
