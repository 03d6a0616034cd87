import { createSelector } from '@reduxjs/toolkit';

import {
  type County,
  type CountyActivity,
  type CountyPackage,
  type CountyState,
  getCountyState,
} from '@/domain/coverage/county';
import { getPositionTileKeys } from '@/domain/coverage/lookAhead';

import { selectReading } from '../slices/positionSlice';
import {
  selectCounties,
  selectCountyActivities,
  selectIsCatalogRestored,
  selectIsDiskFull,
  selectIsServerReachable,
  selectOfferedCountyNumber,
  selectRoadStorage,
  selectTileCountyNumber,
  selectUnavailableTileKeys,
} from '../slices/roadDataSlice';
import { selectHasAccess } from '../slices/sessionSlice';
import { selectIsConnected } from '../slices/systemSlice';
import type { RootState } from '../storeTypes';

export type DataStatus = 'online' | 'offlineCached' | 'noData';

export interface CountyStatus {
  county: County;
  state: CountyState;
  countyPackage: CountyPackage | undefined;
  activity: CountyActivity | undefined;
}

export function selectCanSyncRoads(state: RootState): boolean {
  return selectHasAccess(state) && selectIsCatalogRestored(state);
}

/** A connection that hangs or ends at a captive portal is offline. */
export function selectIsOnline(state: RootState): boolean {
  return selectIsConnected(state) && selectIsServerReachable(state);
}

/** Whether the roads at the position are missing and can be expected to arrive. */
export function selectIsLoadingRoads(state: RootState): boolean {
  const reading = selectReading(state);
  if (reading?.roadData !== 'missing' || !selectIsOnline(state) || selectIsDiskFull(state))
    return false;
  const tileKeys = getPositionTileKeys(reading.fix);
  return !tileKeys.some((tileKey) => selectUnavailableTileKeys(state).includes(tileKey));
}

/** Null while the app is offline and has no position to look up. */
export function selectDataStatus(state: RootState): DataStatus | null {
  const roadData = selectReading(state)?.roadData;
  if (roadData === 'missing' && !selectIsLoadingRoads(state)) return 'noData';
  if (selectIsOnline(state)) return 'online';
  return roadData === 'complete' ? 'offlineCached' : null;
}

export function selectCurrentCountyNumber(state: RootState): number | null {
  return selectReading(state)?.match?.link.county ?? selectTileCountyNumber(state);
}

export const selectCountyStatuses = createSelector(
  [selectCounties, selectRoadStorage, selectCountyActivities],
  (counties, { packages, readAtMs }, activities): CountyStatus[] =>
    counties.map((county) => {
      const countyPackage = packages.find(({ countyNumber }) => countyNumber === county.number);
      const activity = activities[county.number];
      const state = getCountyState(county, countyPackage, activity, readAtMs);
      return { county, state, countyPackage, activity };
    }),
);

export function selectCountyStatus(
  state: RootState,
  countyNumber: number | null,
): CountyStatus | undefined {
  return selectCountyStatuses(state).find(({ county }) => county.number === countyNumber);
}

export function selectOfferedCounty(state: RootState): CountyStatus | undefined {
  if (!selectIsOnline(state)) return undefined;
  return selectCountyStatus(state, selectOfferedCountyNumber(state));
}
