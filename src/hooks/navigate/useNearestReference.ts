import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GeoPoint } from '@/domain/geometry/point';
import { formatReference } from '@/domain/reference/formatReference';
import { getReference } from '@/domain/reference/roadReference';
import { lookUpNearestRoad, type NearestRoadLookup } from '@/store/thunks/lookUpNearestRoad';
import { reportUnexpectedError } from '@/store/thunks/reportUnexpectedError';

import { useAppDispatch } from '../common/useAppStore';
import { useFormatters } from '../common/useFormatters';

/** About half the width of a road. */
const ON_ROAD_METERS = 5;

/** A line of text that names the reference nearest to `point`. */
export function useNearestReference(point: GeoPoint): string {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDistance } = useFormatters();
  const [result, setResult] = useState<{ point: GeoPoint; nearest: NearestRoadLookup } | null>(
    null,
  );

  useEffect(() => {
    const controller = new AbortController();
    dispatch(lookUpNearestRoad(point, controller.signal)).then(
      (nearest) => !controller.signal.aborted && setResult({ point, nearest }),
      (error) => dispatch(reportUnexpectedError(error)),
    );
    return () => controller.abort();
  }, [dispatch, point]);

  if (result?.point !== point) return t('pointForm.findingNearest');
  const { nearest } = result;
  if (typeof nearest === 'string') return t(`pointForm.${nearest}`);
  const reference = formatReference(getReference(nearest));
  return nearest.distanceMeters <= ON_ROAD_METERS
    ? t('pointForm.atReference', { reference })
    : t('pointForm.nearReference', { reference, distance: formatDistance(nearest.distanceMeters) });
}
