import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Arrival } from '@/domain/routing/arrival';
import type { RouteOrigin } from '@/domain/routing/path';
import type { RouteProgress } from '@/domain/routing/progress';
import type { Route } from '@/domain/routing/route';
import type { NavigationTarget } from '@/domain/routing/target';
import type { RouteFailure } from '@/storage/routePlanning';

import { countyActivityEnded } from './roadDataSlice';
import { signedOut } from './sessionSlice';
import { storedRoadsChanged } from './systemSlice';

/** The user's position relative to the car network and the route. */
export interface RouteTracking {
  origin: RouteOrigin | null;
  /** Why a known position gives no `origin`. */
  originFailure: RouteFailure | null;
  /** Where the user was last seen on the route. */
  progress: RouteProgress | null;
  isOffRoute: boolean;
}

interface NavigationState extends RouteTracking {
  target: NavigationTarget | null;
  arrival: Arrival | null;
  /** The result of the last search: at most one of `route` and `failure` is set. */
  route: Route | null;
  failure: RouteFailure | null;
  isSearching: boolean;
  /** The link on which the last search started. */
  searchedLinkId: string | null;
  hasUnsearchedRoads: boolean;
  isGuidanceVisible: boolean;
}

const initialState: NavigationState = {
  target: null,
  arrival: null,
  origin: null,
  originFailure: null,
  progress: null,
  isOffRoute: false,
  route: null,
  failure: null,
  isSearching: false,
  searchedLinkId: null,
  hasUnsearchedRoads: false,
  isGuidanceVisible: false,
};

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    guidanceStarted: ({ isGuidanceVisible }, { payload }: PayloadAction<NavigationTarget>) => ({
      ...initialState,
      isGuidanceVisible,
      // A copy, so that listeners see a restart to the same target as a change.
      target: { ...payload },
    }),
    guidanceEnded: () => initialState,
    guidanceVisibilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isGuidanceVisible = payload;
    },
    arrivalChanged(state, { payload }: PayloadAction<Arrival | null>) {
      state.arrival = payload;
    },
    routeTrackingUpdated: (state, { payload }: PayloadAction<RouteTracking>) => ({
      ...state,
      ...payload,
    }),
    routeSearchStarted(state, { payload: origin }: PayloadAction<RouteOrigin>) {
      state.isSearching = true;
      state.searchedLinkId = origin.link.id;
      state.hasUnsearchedRoads = false;
    },
    routeFound(
      state,
      { payload }: PayloadAction<{ route: Route; progress: RouteProgress | null }>,
    ) {
      // Immer skips a frozen object, and would otherwise visit every vertex of the route.
      state.route = Object.freeze(payload.route);
      state.progress = payload.progress;
      state.isOffRoute = false;
      state.isSearching = false;
      state.failure = null;
    },
    routeSearchFailed(state, { payload }: PayloadAction<RouteFailure>) {
      state.route = null;
      state.progress = null;
      state.isOffRoute = false;
      state.isSearching = false;
      state.failure = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(storedRoadsChanged, (state) => {
        // Look-ahead stores tiles every few seconds, which is no reason to replace a route.
        if (state.route === null) state.hasUnsearchedRoads = true;
      })
      .addCase(countyActivityEnded, (state) => {
        state.hasUnsearchedRoads = true;
      }),
  selectors: {
    selectNavigation: (state) => state,
    selectTarget: (state) => state.target,
  },
});

export const {
  guidanceStarted,
  guidanceEnded,
  guidanceVisibilityChanged,
  arrivalChanged,
  routeTrackingUpdated,
  routeSearchStarted,
  routeFound,
  routeSearchFailed,
} = navigationSlice.actions;
export const { selectNavigation, selectTarget } = navigationSlice.selectors;
