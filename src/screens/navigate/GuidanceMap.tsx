import type { ComponentProps, ReactElement } from 'react';

import type { StyledLine } from '@/components/map/mapLines';
import { RoadMap } from '@/components/map/RoadMap';
import { type GeoPoint, getDistanceMeters } from '@/domain/geometry/point';
import { type Polyline, toVertex } from '@/domain/geometry/polyline';
import { getRemainingStepPolyline } from '@/domain/routing/progress';
import type { Route } from '@/domain/routing/route';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useMapPosition } from '@/hooks/map/useMapPosition';
import { selectNavigation } from '@/store/slices/navigationSlice';

/** A shorter gap between a point and the road is within the marker. */
const MIN_DASHED_METERS = 15;

/** Only this many steps are sent to the native map on every fix; the rest of the line is kept. */
const NEAR_STEP_COUNT = 50;

interface GuidanceMapProps extends Pick<
  ComponentProps<typeof RoadMap>,
  'camera' | 'isCameraReleased' | 'padding' | 'onDrag'
> {
  target: GeoPoint;
}

function joinSteps(route: Route | null, startIndex: number, endIndex?: number): Polyline {
  return route?.steps.slice(startIndex, endIndex).flatMap((step) => step.polyline) ?? [];
}

function getDashedLines(id: string, from: GeoPoint | undefined, to: GeoPoint): StyledLine[] {
  if (from === undefined || getDistanceMeters(from, to) < MIN_DASHED_METERS) return [];
  return [{ id, polyline: [toVertex(from), toVertex(to)], style: 'offRoad' }];
}

/** A hook, so that React Compiler keeps the result until an argument changes. */
function useFarPolyline(startIndex: number): Polyline {
  return joinSteps(
    useAppSelector((state) => selectNavigation(state).route),
    startIndex,
  );
}

function useRouteLines(target: GeoPoint, userPoint: GeoPoint | undefined): StyledLine[] {
  const { route, progress, isOffRoute, origin, arrival } = useAppSelector(selectNavigation);
  const farIndex = (Math.floor((progress?.stepIndex ?? 0) / NEAR_STEP_COUNT) + 1) * NEAR_STEP_COUNT;
  const farPolyline = useFarPolyline(farIndex);
  if (arrival === 'atTarget') return [];
  if (route === null || progress === null) return getDashedLines('straight', userPoint, target);

  const isOnRoute = origin !== null && !isOffRoute;
  const style = isOnRoute ? 'highlight' : 'inactive';
  const nearPolyline = [
    ...getRemainingStepPolyline(route, progress),
    ...joinSteps(route, progress.stepIndex + 1, farIndex),
  ];
  const routeLines: StyledLine[] = [
    { id: 'route/near', polyline: nearPolyline, style },
    { id: 'route/far', polyline: farPolyline, style },
  ];
  return [
    ...routeLines.filter(({ polyline }) => polyline.length > 0),
    ...(isOnRoute ? getDashedLines('access', userPoint, progress.point) : []),
    ...getDashedLines('remainder', route.endPoint, target),
  ];
}

export function GuidanceMap({ target, ...mapProps }: GuidanceMapProps): ReactElement {
  const position = useMapPosition();
  const lines = useRouteLines(target, position?.point);
  return <RoadMap isInteractive lines={lines} position={position} pin={target} {...mapProps} />;
}
