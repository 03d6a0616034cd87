import {
  fromMercator,
  getWorldSize,
  type MapPoint,
  type MapSize,
  resolveCamera,
  toMercator,
} from '@/device/map/mercator';
import type { Bounds } from '@/domain/geometry/bounds';
import type { GeoPoint } from '@/domain/geometry/point';
import type { MapViewProps } from '@/services/map';

/** The view's top left corner on a world map that is `worldSize` pixels wide. */
export interface Viewport {
  left: number;
  top: number;
  worldSize: number;
}

export function projectPoint({ left, top, worldSize }: Viewport, point: GeoPoint): MapPoint {
  const { x, y } = toMercator(point);
  return { x: x * worldSize - left, y: y * worldSize - top };
}

export function unprojectPixel({ left, top, worldSize }: Viewport, { x, y }: MapPoint): GeoPoint {
  return fromMercator({ x: (x + left) / worldSize, y: (y + top) / worldSize });
}

export function getVisibleBounds(viewport: Viewport, { width, height }: MapSize): Bounds {
  const northWest = unprojectPixel(viewport, { x: 0, y: 0 });
  const southEast = unprojectPixel(viewport, { x: width, y: height });
  return { south: southEast.lat, west: northWest.lon, north: northWest.lat, east: southEast.lon };
}

/** Keeps the ground under `anchor` where it is. */
export function zoomViewport(viewport: Viewport, factor: number, anchor: MapPoint): Viewport {
  return {
    left: (viewport.left + anchor.x) * factor - anchor.x,
    top: (viewport.top + anchor.y) * factor - anchor.y,
    worldSize: viewport.worldSize * factor,
  };
}

export function getCameraViewport(props: MapViewProps, size: MapSize): Viewport {
  const { top, bottom } = props.padding ?? { top: 0, bottom: 0 };
  const { center, zoom } = resolveCamera(props, size);
  const worldSize = getWorldSize(zoom);
  const { x, y } = toMercator(center);
  return {
    left: x * worldSize - size.width / 2,
    top: y * worldSize - (size.height + top - bottom) / 2,
    worldSize,
  };
}
