import { type GeoPoint, RADIANS_PER_DEGREE } from '@/domain/geometry/point';
import type { MapViewProps } from '@/services/map';

const WORLD_SIZE_AT_ZOOM_0 = 256;

/** Bounds around a single point would give an infinite zoom. */
const MAX_FIT_ZOOM = 19;

export interface MapPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** The width and height of the whole map in points. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** Web Mercator coordinates from 0 to 1, measured from the map's north-west corner. */
export function toMercator({ lat, lon }: GeoPoint): MapPoint {
  return {
    x: 0.5 + lon / 360,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function fromMercator({ x, y }: MapPoint): GeoPoint {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

/** The centre and zoom that show `camera` in the part of the view that `padding` leaves free. */
export function resolveCamera(
  { camera, padding = { top: 0, bottom: 0 } }: Pick<MapViewProps, 'camera' | 'padding'>,
  { width, height }: MapSize,
): { center: GeoPoint; zoom: number } {
  if (camera.kind === 'center') return camera;
  const { south, west, north, east } = camera.bounds;
  const min = toMercator({ lat: north, lon: west });
  const max = toMercator({ lat: south, lon: east });
  const freeHeight = Math.max(1, height - padding.top - padding.bottom);
  const worldSize = Math.min(width / (max.x - min.x), freeHeight / (max.y - min.y));
  return {
    center: fromMercator({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0)),
  };
}
