import { useTranslation } from 'react-i18next';

import { formatCoordinates, formatWgs84 } from '@/domain/geometry/formatCoordinates';
import { isMoving } from '@/domain/position/fixTiming';
import { convertSpeed } from '@/domain/text/units';
import { selectPositionStatus, selectReading } from '@/store/slices/positionSlice';
import { selectSettings } from '@/store/slices/settingsSlice';

import { useAppSelector } from '../common/useAppStore';
import { useVisibleSelector } from '../common/useVisibleSelector';

interface Measurements {
  speed: number | null;
  speedUnit: string;
  wgs84: string | null;
  utm33: string | null;
  /** False when the values are those of the last fix before the signal was lost. */
  isCurrent: boolean;
}

export function useMeasurements(): Measurements {
  const { t } = useTranslation();
  const { coordinateFormat, unitSystem } = useAppSelector(selectSettings);
  const status = useAppSelector(selectPositionStatus);
  const fix = useVisibleSelector((state) => selectReading(state)?.fix ?? null);
  const isCurrent = fix !== null && status !== 'lost' && status !== 'estimated';
  return {
    speed:
      isCurrent && fix.speed !== null
        ? convertSpeed(isMoving(fix) ? fix.speed : 0, unitSystem)
        : null,
    speedUnit: t(`speedUnit.${unitSystem}`),
    wgs84: fix && formatWgs84(fix, coordinateFormat),
    utm33: fix && formatCoordinates(fix, 'utm33'),
    isCurrent,
  };
}
