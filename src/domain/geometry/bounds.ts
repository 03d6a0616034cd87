import { type GeoPoint, getDistanceMeters, offsetPoint } from './point';

/** A WGS84 rectangle in degrees. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** The smallest bounds that contain the circle of `radiusMeters` around `center`. */
export function getBoundsAround(center: GeoPoint, radiusMeters: number): Bounds {
  const southWest = offsetPoint(center, -radiusMeters, -radiusMeters);
  const northEast = offsetPoint(center, radiusMeters, radiusMeters);
  return { south: southWest.lat, west: southWest.lon, north: northEast.lat, east: northEast.lon };
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.south <= inner.south &&
    outer.west <= inner.west &&
    outer.north >= inner.north &&
    outer.east >= inner.east
  );
}

export function getDiagonalMeters({ south, west, north, east }: Bounds): number {
  return getDistanceMeters({ lat: south, lon: west }, { lat: north, lon: east });
}

/** Multiplies the width and height by `factor`, around the same centre. */
export function scaleBounds({ south, west, north, east }: Bounds, factor: number): Bounds {
  const latMargin = ((north - south) * (factor - 1)) / 2;
  const lonMargin = ((east - west) * (factor - 1)) / 2;
  return {
    south: south - latMargin,
    west: west - lonMargin,
    north: north + latMargin,
    east: east + lonMargin,
  };
}
