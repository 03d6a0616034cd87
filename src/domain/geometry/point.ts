/** A WGS84 position in degrees. */
export interface GeoPoint {
  lat: number;
  lon: number;
}

/** A displacement in the local tangent plane. */
export interface PlaneOffset {
  eastMeters: number;
  northMeters: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The Earth's mean radius of curvature at 63° N; within 0.15% throughout Norway. */
const EARTH_RADIUS_METERS = 6_390_700;

export const METERS_PER_DEGREE_LATITUDE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

export function getMetersPerDegreeLongitude(lat: number): number {
  return METERS_PER_DEGREE_LATITUDE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Great-circle distance (haversine formula). */
export function getDistanceMeters(from: GeoPoint, to: GeoPoint): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The position of `point` in the tangent plane at `origin`, for distances up to a few kilometres. */
export function getPlaneOffset(origin: GeoPoint, point: GeoPoint): PlaneOffset {
  return {
    eastMeters: (point.lon - origin.lon) * getMetersPerDegreeLongitude(origin.lat),
    northMeters: (point.lat - origin.lat) * METERS_PER_DEGREE_LATITUDE,
  };
}

/** The inverse of `getPlaneOffset`. */
export function offsetPoint(origin: GeoPoint, eastMeters: number, northMeters: number): GeoPoint {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE_LATITUDE,
    lon: origin.lon + eastMeters / getMetersPerDegreeLongitude(origin.lat),
  };
}

export function movePoint(
  origin: GeoPoint,
  bearingDegrees: number,
  distanceMeters: number,
): GeoPoint {
  const radians = bearingDegrees * RADIANS_PER_DEGREE;
  return offsetPoint(
    origin,
    distanceMeters * Math.sin(radians),
    distanceMeters * Math.cos(radians),
  );
}
