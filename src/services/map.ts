import type { ReactElement } from 'react';

import type { Bounds } from '@/domain/geometry/bounds';
import type { GeoPoint } from '@/domain/geometry/point';
import type { Polyline } from '@/domain/geometry/polyline';

/** `zoom` is the Web Mercator level: the equator is 256 × 2^zoom points long. */
export type MapCamera =
  { kind: 'center'; center: GeoPoint; zoom: number } | { kind: 'fit'; bounds: Bounds };

export interface MapLine {
  key: string;
  polyline: Polyline;
  color: string;
  width: number;
  zIndex: number;
  isDashed?: boolean;
}

export interface MapCircle {
  key: string;
  center: GeoPoint;
  radiusMeters: number;
  color: string;
}

export interface MapMarker {
  /** A native map draws `content` once, so the key must change whenever the content does. */
  key: string;
  point: GeoPoint;
  content: ReactElement;
  /** The part of `content` that lies on `point`. */
  anchor: 'center' | 'bottom';
  rotationDegrees?: number;
}

export interface MapViewProps {
  /** The view moves whenever the camera's values change. */
  camera: MapCamera;
  /** While true, `camera` is ignored and the view stays where the user dragged it. */
  isCameraReleased?: boolean;
  isInteractive?: boolean;
  /** The height that other views cover; the camera centres in the rest. */
  padding?: { top: number; bottom: number };
  lines: MapLine[];
  circles: MapCircle[];
  markers: MapMarker[];
  /** Reports the visible area at the start and after each movement. */
  onBoundsChange(bounds: Bounds): void;
  onDrag?(): void;
  onLongPress?(point: GeoPoint): void;
}
