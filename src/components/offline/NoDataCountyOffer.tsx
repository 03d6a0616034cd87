import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/common/useAppStore';
import { selectOfferedCounty } from '@/store/selectors/roadDataSelectors';
import { closeCountyOffer } from '@/store/thunks/catalogThunks';

import { CountyOffer } from './CountyOffer';

/** Once the app is online again, offers the county in which it had no data. */
export function NoDataCountyOffer(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectOfferedCounty);
  if (!status) return null;
  return (
    <CountyOffer
      status={status}
      message={t('countyOffer.noDataMessage')}
      onDismiss={() => dispatch(closeCountyOffer())}
    />
  );
}
