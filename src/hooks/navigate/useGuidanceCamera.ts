import { useState } from 'react';

import { type Bounds, getDiagonalMeters, scaleBounds } from '@/domain/geometry/bounds';
import { type GeoPoint, getDistanceMeters } from '@/domain/geometry/point';
import { getPolylineBounds, toVertex } from '@/domain/geometry/polyline';
import type { Route } from '@/domain/routing/route';
import type { MapCamera } from '@/services/map';
import { selectNavigation } from '@/store/slices/navigationSlice';

import { useAppSelector } from '../common/useAppStore';

const FOLLOW_ZOOM = 16;

/** The opening overview gives way to following once the user has gone this far. */
const OVERVIEW_END_METERS = 75;

/** A smaller overview would be closer than the following view. */
const MIN_OVERVIEW_METERS = 200;

/** Keeps the markers at both ends clear of the map's buttons. */
const OVERVIEW_SCALE = 1.6;

type CameraMode = 'overview' | 'following' | 'released';

interface GuidanceCamera {
  camera: MapCamera;
  mode: CameraMode;
  setMode(mode: CameraMode): void;
}

function getRouteBounds(route: Route | null, target: GeoPoint): Bounds {
  const stepEnds = route?.steps.map(({ polyline }) => polyline[polyline.length - 1]) ?? [];
  return getPolylineBounds([...stepEnds, toVertex(target)]);
}

export function useGuidanceCamera(target: GeoPoint, userPoint: GeoPoint | null): GuidanceCamera {
  const route = useAppSelector((state) => selectNavigation(state).route);
  const [chosenMode, setMode] = useState<CameraMode | null>(null);
  const [startPoint, setStartPoint] = useState(userPoint);
  if (startPoint === null && userPoint !== null) setStartPoint(userPoint);

  const hasLeftStart =
    startPoint !== null &&
    userPoint !== null &&
    getDistanceMeters(startPoint, userPoint) > OVERVIEW_END_METERS;
  const mode = chosenMode ?? (hasLeftStart ? 'following' : 'overview');
  const center = userPoint ?? target;
  const { south, west, north, east } = getRouteBounds(route, target);
  const bounds = getPolylineBounds([[south, west], [north, east], toVertex(center)]);
  const isFitted = mode === 'overview' && getDiagonalMeters(bounds) > MIN_OVERVIEW_METERS;
  return {
    camera: isFitted
      ? { kind: 'fit', bounds: scaleBounds(bounds, OVERVIEW_SCALE) }
      : { kind: 'center', center, zoom: FOLLOW_ZOOM },
    mode,
    setMode,
  };
}
