import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import {
  type CountyStatus,
  selectCountyStatuses,
  selectCurrentCountyNumber,
  selectIsOnline,
} from '@/store/selectors/roadDataSelectors';
import { selectRoadStorage } from '@/store/slices/roadDataSlice';
import { refreshCatalog } from '@/store/thunks/catalogThunks';

import { useAppDispatch, useAppSelector } from '../common/useAppStore';

interface OfflineScreenState {
  storedCounties: CountyStatus[];
  /** Starts with the county that the user is in. */
  availableCounties: CountyStatus[];
  usedBytes: number;
  freeBytes: number;
  isOnline: boolean;
  isRefreshing: boolean;
  handleRefresh(): Promise<void>;
}

export function useOfflineScreen(): OfflineScreenState {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const statuses = useAppSelector(selectCountyStatuses);
  const currentCountyNumber = useAppSelector(selectCurrentCountyNumber);
  const { usedBytes, freeBytes } = useAppSelector(selectRoadStorage);
  const isOnline = useAppSelector(selectIsOnline);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (isFocused) void dispatch(refreshCatalog());
  }, [dispatch, isFocused]);

  const availableCounties = statuses.filter(({ state }) => state === 'none');
  return {
    storedCounties: statuses.filter(({ state }) => state !== 'none'),
    availableCounties: [
      ...availableCounties.filter(({ county }) => county.number === currentCountyNumber),
      ...availableCounties.filter(({ county }) => county.number !== currentCountyNumber),
    ],
    usedBytes,
    freeBytes,
    isOnline,
    isRefreshing,
    async handleRefresh() {
      setIsRefreshing(true);
      await dispatch(refreshCatalog());
      setIsRefreshing(false);
    },
  };
}
