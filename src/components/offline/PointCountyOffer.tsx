import type { ReactElement } from 'react';

import { getTileKey } from '@/domain/coverage/tile';
import type { GeoPoint } from '@/domain/geometry/point';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useListCountiesQuery } from '@/store/api/generatedApi';
import { selectCountyStatus } from '@/store/selectors/roadDataSelectors';

import { CountyOffer } from './CountyOffer';

interface PointCountyOfferProps {
  point: GeoPoint;
  /** Why the county is offered. */
  message: string;
}

/** Offers the county that contains `point`, once the server has named it. */
export function PointCountyOffer({ point, message }: PointCountyOfferProps): ReactElement | null {
  const { data } = useListCountiesQuery({ tile: getTileKey(point) });
  const status = useAppSelector((state) => selectCountyStatus(state, data?.tileCounty ?? null));
  return status ? <CountyOffer status={status} message={message} /> : null;
}
