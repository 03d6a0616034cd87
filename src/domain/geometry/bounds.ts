import { type Bounds, getDistanceMeters } from './point';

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
