import { isAwaitingConnection, isSyncOverdue } from '@/domain/coverage/county';
import type { Catalog } from '@/storage/roads/catalog';

import { reportRoadError } from './reportRoadError';
import { fetchCounties, fetchMunicipalities } from '../api/roadRequests';
import {
  catalogChanged,
  countyOffered,
  countySyncRequested,
  municipalitiesRefreshed,
  selectAreMunicipalitiesCurrent,
  selectCountyActivities,
  selectCountyPackage,
  selectNoDataTileKey,
  selectRoadStorage,
  storageRead,
  unavailableTilesExpired,
} from '../slices/roadDataSlice';
import type { AppThunk } from '../storeTypes';

export function readRoadStorage(): AppThunk {
  return async (dispatch, _getState, { services, storage }) => {
    dispatch(
      storageRead({
        usedBytes: await storage.roads.getUsedBytes(),
        packages: await storage.roads.getCountyPackages(),
        freeBytes: services.files.getFreeBytes(),
        readAtMs: services.clock.getTimeMs(),
      }),
    );
  };
}

/** Never rejects: after a failed write, `entries` still apply until the app is closed. */
export function saveCatalog(entries: Partial<Catalog>): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    dispatch(catalogChanged(entries));
    await storage.roads.updateCatalog(entries).catch((error) => dispatch(reportRoadError(error)));
  };
}

export function closeCountyOffer(): AppThunk {
  return saveCatalog({ noDataTileKey: null });
}

/** Starts the counties that are over 7 days old, and resumes those that lost the connection. */
function syncDueCounties(): AppThunk<void> {
  return (dispatch, getState) => {
    const { packages, readAtMs } = selectRoadStorage(getState());
    for (const countyPackage of packages) {
      const activity = selectCountyActivities(getState())[countyPackage.countyNumber];
      const isDue = activity
        ? isAwaitingConnection(activity)
        : isSyncOverdue(countyPackage, readAtMs);
      if (isDue) dispatch(countySyncRequested(countyPackage.countyNumber));
    }
  };
}

function refreshCounties(): AppThunk {
  return async (dispatch, getState) => {
    const noDataTileKey = selectNoDataTileKey(getState());
    const { counties, tileCounty } = await dispatch(fetchCounties(noDataTileKey));
    counties.sort((a, b) => a.name.localeCompare(b.name, 'nb'));
    await dispatch(saveCatalog({ counties }));
    dispatch(unavailableTilesExpired());

    if (noDataTileKey === null) return;
    if (tileCounty === null || selectCountyPackage(getState(), tileCounty)) {
      await dispatch(closeCountyOffer());
    } else {
      dispatch(countyOffered(tileCounty));
    }
  };
}

/** Learns what the server has, and whether it can be reached. Never rejects. */
export function refreshCatalog(): AppThunk {
  return async (dispatch, getState) => {
    try {
      await dispatch(readRoadStorage());
      await dispatch(refreshCounties());
      dispatch(syncDueCounties());
      if (!selectAreMunicipalitiesCurrent(getState())) {
        await dispatch(saveCatalog({ municipalities: await dispatch(fetchMunicipalities()) }));
        dispatch(municipalitiesRefreshed());
      }
    } catch (error) {
      dispatch(reportRoadError(error));
    }
  };
}
