import { type Bounds, type GeoPoint, RADIANS_PER_DEGREE } from '@/domain/geometry/point';
import type { MapCamera } from '@/services/map';

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MAX_FIT_ZOOM = 19;

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The view's top left corner on a Web Mercator world map that is `worldSize` pixels wide. */
export interface Viewport {
  left: number;
  top: number;
  worldSize: number;
}

const UNIT_VIEWPORT: Viewport = { left: 0, top: 0, worldSize: 1 };

export function projectPoint({ left, top, worldSize }: Viewport, { lat, lon }: GeoPoint): Pixel {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: (0.5 + lon / 360) * worldSize - left, y: (0.5 - northing) * worldSize - top };
}

export function unprojectPixel({ left, top, worldSize }: Viewport, { x, y }: Pixel): GeoPoint {
  const northing = 0.5 - (y + top) / worldSize;
  return {
    lat: Math.atan(Math.sinh(northing * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: ((x + left) / worldSize - 0.5) * 360,
  };
}

export function getVisibleBounds(viewport: Viewport, { width, height }: Size): Bounds {
  const northWest = unprojectPixel(viewport, { x: 0, y: 0 });
  const southEast = unprojectPixel(viewport, { x: width, y: height });
  return { south: southEast.lat, west: northWest.lon, north: northWest.lat, east: southEast.lon };
}

/** Keeps the ground under `anchor` where it is. */
export function zoomViewport(viewport: Viewport, factor: number, anchor: Pixel): Viewport {
  return {
    left: (viewport.left + anchor.x) * factor - anchor.x,
    top: (viewport.top + anchor.y) * factor - anchor.y,
    worldSize: viewport.worldSize * factor,
  };
}

function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function getCameraViewport(
  camera: MapCamera,
  { width, height }: Size,
  padding = { top: 0, bottom: 0 },
): Viewport {
  const uncoveredHeight = Math.max(1, height - padding.top - padding.bottom);

  function centerOn(unitCenter: Pixel, worldSize: number): Viewport {
    return {
      left: unitCenter.x * worldSize - width / 2,
      top: unitCenter.y * worldSize - padding.top - uncoveredHeight / 2,
      worldSize,
    };
  }

  if (camera.kind === 'center') {
    return centerOn(projectPoint(UNIT_VIEWPORT, camera.center), getWorldSize(camera.zoom));
  }
  const { south, west, north, east } = camera.bounds;
  const min = projectPoint(UNIT_VIEWPORT, { lat: north, lon: west });
  const max = projectPoint(UNIT_VIEWPORT, { lat: south, lon: east });
  return centerOn(
    { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 },
    Math.min(
      width / (max.x - min.x),
      uncoveredHeight / (max.y - min.y),
      getWorldSize(MAX_FIT_ZOOM),
    ),
  );
}
