import { formatCoordinates } from '@/domain/geometry/formatCoordinates';
import type { GeoPoint } from '@/domain/geometry/point';
import { formatDistance } from '@/domain/text/units';
import { selectLanguage, selectSettings } from '@/store/slices/settingsSlice';

import { useAppSelector } from './useAppStore';

interface Formatters {
  formatDistance(meters: number): string;
  formatCoordinates(point: GeoPoint): string;
}

/** Formatting in the user's units, coordinate format and language. */
export function useFormatters(): Formatters {
  const { coordinateFormat, unitSystem } = useAppSelector(selectSettings);
  const language = useAppSelector(selectLanguage);
  return {
    formatDistance: (meters) => formatDistance(meters, unitSystem, language),
    formatCoordinates: (point) => formatCoordinates(point, coordinateFormat),
  };
}
