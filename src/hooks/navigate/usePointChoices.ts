import { useTranslation } from 'react-i18next';

import { getCompassDirection } from '@/domain/geometry/bearing';
import { getDistanceMeters } from '@/domain/geometry/point';
import { getPointAtFraction } from '@/domain/geometry/polyline';
import { getTrafficDirection, orientBearing } from '@/domain/matching/directedLink';
import { formatMunicipality } from '@/domain/reference/municipalitySearch';
import type { ReferencePoint } from '@/domain/reference/resolveReference';
import { joinDetails } from '@/domain/text/joinDetails';
import { getRoadName, getRoadTypeLabels } from '@/formatters/describeRoad';
import { selectMunicipalities } from '@/store/slices/roadDataSlice';

import { useAppSelector } from '../common/useAppStore';
import { useFormatters } from '../common/useFormatters';
import { useMapPosition } from '../map/useMapPosition';

interface PointChoice {
  point: ReferencePoint;
  title: string;
  details: string;
  distance: string | null;
}

/** Describes the points of one reference by what sets them apart. */
export function usePointChoices(points: ReferencePoint[]): PointChoice[] {
  const { t } = useTranslation();
  const { formatCoordinates, formatDistance } = useFormatters();
  const municipalities = useAppSelector(selectMunicipalities);
  const position = useMapPosition();
  const isOneMunicipality = new Set(points.map(({ link }) => link.municipalityNumber)).size === 1;
  const getMeters = ({ point }: ReferencePoint): number =>
    position ? getDistanceMeters(position.point, point) : 0;

  function describeCarriageway({ link, fraction, point }: ReferencePoint): string[] {
    const direction = getTrafficDirection(link);
    if (direction === null) return isOneMunicipality ? [formatCoordinates(point)] : [];
    const bearingDegrees = orientBearing(
      getPointAtFraction(link.geometry, fraction).bearingDegrees,
      direction,
    );
    return [
      t(`override.${getCompassDirection(bearingDegrees)}`),
      t(`referenceLookup.${direction}`),
    ];
  }

  function createChoice(point: ReferencePoint): PointChoice {
    const municipality = formatMunicipality(point.link.municipalityNumber, municipalities);
    const road = [
      ...describeCarriageway(point),
      ...getRoadTypeLabels(point.link, t),
      getRoadName(point.link, t),
    ];
    const [title, ...details] = isOneMunicipality ? road : [municipality, ...road];
    return {
      point,
      title,
      details: joinDetails(details),
      distance: position && formatDistance(getMeters(point)),
    };
  }

  // Two carriageways are about equally far away, and would swap places under the user's finger.
  const sortedPoints = [...points].sort((a, b) =>
    isOneMunicipality
      ? b.link.travelDirection.localeCompare(a.link.travelDirection)
      : getMeters(a) - getMeters(b),
  );
  return sortedPoints.map(createChoice);
}
