import { type GeoPoint, getDistanceMeters } from '@/domain/geometry/point';
import { type Arrival, ARRIVAL_RADIUS_METERS } from '@/domain/routing/arrival';
import {
  getNextInstruction,
  getRemainingMeters,
  type Instruction,
} from '@/domain/routing/progress';
import type { NavigationTarget } from '@/domain/routing/target';
import type { RouteFailure } from '@/storage/routePlanning';
import { selectNavigation } from '@/store/slices/navigationSlice';
import { selectReading } from '@/store/slices/positionSlice';

import { useAppSelector } from '../common/useAppStore';
import { useMapPosition } from '../map/useMapPosition';

export interface Guidance {
  target: NavigationTarget;
  userPoint: GeoPoint | null;
  /** False while the distances rest on an estimated or out-of-date position. */
  isMeasured: boolean;
  straightMeters: number | null;
  /** Null unless the user is on a route. */
  roadMeters: number | null;
  /** From the end of the route to a target that lies beyond the arrival radius. */
  offRoadMeters: number | null;
  instruction: Instruction | null;
  isRerouting: boolean;
  failure: RouteFailure | null;
  arrival: Arrival | null;
}

export function useGuidance(target: NavigationTarget): Guidance {
  const { arrival, origin, originFailure, route, progress, isOffRoute, failure } =
    useAppSelector(selectNavigation);
  const position = useMapPosition();
  const fix = useAppSelector((state) => selectReading(state)?.fix ?? null);
  const userPoint = position?.point ?? fix;
  const hasRoute = origin !== null && route !== null && progress !== null;
  const endGapMeters = route === null ? 0 : getDistanceMeters(route.endPoint, target);

  return {
    target,
    userPoint,
    isMeasured: position?.isMeasured ?? true,
    straightMeters: userPoint && getDistanceMeters(userPoint, target),
    roadMeters: hasRoute && !isOffRoute ? getRemainingMeters(route, progress) : null,
    offRoadMeters: endGapMeters > ARRIVAL_RADIUS_METERS ? endGapMeters : null,
    // A driver who has not turned yet leaves each new route at once, and must still be told to turn.
    instruction:
      hasRoute && (!isOffRoute || progress.isReversed) ? getNextInstruction(route, progress) : null,
    isRerouting: isOffRoute,
    failure: originFailure ?? failure,
    arrival,
  };
}
