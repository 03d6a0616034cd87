import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CountyActivity, CountyPackage } from '@/domain/coverage/county';
import type { TileKey } from '@/domain/coverage/tile';
import { type Catalog, EMPTY_CATALOG } from '@/storage/roads/catalog';

interface StorageSummary {
  packages: CountyPackage[];
  usedBytes: number;
  freeBytes: number;
  /** The time against which the age of the packages is judged. */
  readAtMs: number;
}

/** Road data belongs to the phone, not to a user, so signing out keeps this state. */
interface RoadDataState {
  catalog: Catalog;
  isCatalogRestored: boolean;
  /** They rarely change, so they are fetched once per launch. */
  areMunicipalitiesCurrent: boolean;
  storage: StorageSummary;
  activities: Partial<Record<number, CountyActivity>>;
  /** Whether the last request for road data succeeded. */
  isServerReachable: boolean;
  /** Whether a write has failed on a full disk since tiles were last stored. */
  isDiskFull: boolean;
  /** Tiles of counties that the server has not imported yet. */
  unavailableTileKeys: TileKey[];
  /** The county of the tile that the user is in. */
  tileCountyNumber: number | null;
  /** The county of `catalog.noDataTileKey`, once the server has named it. */
  offeredCountyNumber: number | null;
}

const initialState: RoadDataState = {
  catalog: EMPTY_CATALOG,
  isCatalogRestored: false,
  areMunicipalitiesCurrent: false,
  storage: { packages: [], usedBytes: 0, freeBytes: 0, readAtMs: 0 },
  activities: {},
  isServerReachable: true,
  isDiskFull: false,
  unavailableTileKeys: [],
  tileCountyNumber: null,
  offeredCountyNumber: null,
};

/** Downloads, resumes or updates the county with this number. */
export const countySyncRequested = createAction<number>('roadData/countySyncRequested');
export const countySyncCancelled = createAction<number>('roadData/countySyncCancelled');
export const countyDeletionRequested = createAction<number>('roadData/countyDeletionRequested');

export const roadDataSlice = createSlice({
  name: 'roadData',
  initialState,
  reducers: {
    catalogRestored(state, { payload }: PayloadAction<Catalog>) {
      state.catalog = payload;
      state.isCatalogRestored = true;
    },
    catalogChanged(state, { payload }: PayloadAction<Partial<Catalog>>) {
      Object.assign(state.catalog, payload);
      if ('noDataTileKey' in payload) state.offeredCountyNumber = null;
    },
    municipalitiesRefreshed(state) {
      state.areMunicipalitiesCurrent = true;
    },
    storageRead(state, { payload }: PayloadAction<StorageSummary>) {
      state.storage = payload;
    },
    countyActivityChanged(
      state,
      { payload }: PayloadAction<{ countyNumber: number; activity: CountyActivity }>,
    ) {
      state.activities[payload.countyNumber] = payload.activity;
    },
    countyActivityEnded(state, { payload: countyNumber }: PayloadAction<number>) {
      delete state.activities[countyNumber];
    },
    reachabilityObserved(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    tilesStored(state, { payload }: PayloadAction<{ unavailableTileKeys: TileKey[] }>) {
      state.unavailableTileKeys.push(...payload.unavailableTileKeys);
      state.isDiskFull = false;
    },
    diskFoundFull(state) {
      state.isDiskFull = true;
    },
    unavailableTilesExpired(state) {
      state.unavailableTileKeys = [];
    },
    tileCountyFound(state, { payload }: PayloadAction<number | null>) {
      state.tileCountyNumber = payload;
    },
    countyOffered(state, { payload }: PayloadAction<number>) {
      state.offeredCountyNumber = payload;
    },
  },
  selectors: {
    selectIsCatalogRestored: (state) => state.isCatalogRestored,
    selectCounties: (state) => state.catalog.counties,
    selectCountyName: (state, countyNumber: number) =>
      state.catalog.counties.find(({ number }) => number === countyNumber)?.name ??
      String(countyNumber),
    selectMunicipalities: (state) => state.catalog.municipalities,
    selectMunicipalityName: (state, municipalityNumber: number | null) =>
      state.catalog.municipalities.find(({ number }) => number === municipalityNumber)?.name ??
      null,
    selectAreMunicipalitiesCurrent: (state) => state.areMunicipalitiesCurrent,
    selectNoDataTileKey: (state) => state.catalog.noDataTileKey,
    selectRoadStorage: (state) => state.storage,
    selectCountyPackage: (state, countyNumber: number) =>
      state.storage.packages.find((countyPackage) => countyPackage.countyNumber === countyNumber),
    selectCountyActivities: (state) => state.activities,
    selectIsServerReachable: (state) => state.isServerReachable,
    selectIsDiskFull: (state) => state.isDiskFull,
    selectUnavailableTileKeys: (state) => state.unavailableTileKeys,
    selectTileCountyNumber: (state) => state.tileCountyNumber,
    selectOfferedCountyNumber: (state) => state.offeredCountyNumber,
  },
});

export const {
  catalogRestored,
  catalogChanged,
  municipalitiesRefreshed,
  storageRead,
  countyActivityChanged,
  countyActivityEnded,
  reachabilityObserved,
  tilesStored,
  diskFoundFull,
  unavailableTilesExpired,
  tileCountyFound,
  countyOffered,
} = roadDataSlice.actions;
export const {
  selectIsCatalogRestored,
  selectCounties,
  selectCountyName,
  selectMunicipalities,
  selectMunicipalityName,
  selectAreMunicipalitiesCurrent,
  selectNoDataTileKey,
  selectRoadStorage,
  selectCountyPackage,
  selectCountyActivities,
  selectIsServerReachable,
  selectIsDiskFull,
  selectUnavailableTileKeys,
  selectTileCountyNumber,
  selectOfferedCountyNumber,
} = roadDataSlice.selectors;
