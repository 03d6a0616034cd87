import type { GeoPoint } from '@/domain/geometry/point';
import { getPointAtFraction } from '@/domain/geometry/polyline';
import { orientBearing } from '@/domain/matching/directedLink';
import { isMoving } from '@/domain/position/fixTiming';
import type { Position } from '@/domain/position/position';
import { selectPosition } from '@/store/slices/positionSlice';

import { useVisibleSelector } from '../common/useVisibleSelector';

export interface MapPosition {
  point: GeoPoint;
  headingDegrees: number | null;
  accuracyMeters: number | null;
  /** False for an estimated or out-of-date position. */
  isMeasured: boolean;
}

function getMapPosition(position: Position): MapPosition | null {
  switch (position.status) {
    case 'waiting':
    case 'outsideNorway':
      return null;
    case 'lost':
      return {
        point: position.lastFix,
        headingDegrees: null,
        accuracyMeters: null,
        isMeasured: false,
      };
    case 'estimated': {
      const { link, fraction, direction } = position.match;
      const { point, bearingDegrees } = getPointAtFraction(link.geometry, fraction);
      const headingDegrees = orientBearing(bearingDegrees, direction ?? 'ascending');
      return { point, headingDegrees, accuracyMeters: null, isMeasured: false };
    }
    default: {
      const { fix } = position;
      return {
        point: fix,
        headingDegrees: isMoving(fix) ? fix.heading : null,
        accuracyMeters: fix.accuracy,
        isMeasured: true,
      };
    }
  }
}

/** Where a map draws the user. */
export function useMapPosition(): MapPosition | null {
  return getMapPosition(useVisibleSelector(selectPosition));
}
