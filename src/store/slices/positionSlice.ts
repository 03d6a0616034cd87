import {
  createAction,
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { RoadOption } from '@/domain/matching/roadMatch';
import {
  getPosition,
  getShownMatch,
  type PositionReading,
  type SignalLoss,
} from '@/domain/position/position';
import type { PositionFix } from '@/domain/position/positionFix';
import type { RoadLink } from '@/domain/road/roadLink';
import type { LocationAccess } from '@/services/location';

interface PositionState {
  access: LocationAccess;
  reading: PositionReading | null;
  signalLoss: SignalLoss | null;
  isChoosingRoad: boolean;
  /** Updated only while `isChoosingRoad`. */
  roadOptions: RoadOption[];
}

const initialState: PositionState = {
  access: 'undetermined',
  reading: null,
  signalLoss: null,
  isChoosingRoad: false,
  roadOptions: [],
};

/** A fix as the provider delivered it. `positionUpdated` follows unless the matcher rejects it. */
export const fixReceived = createAction<PositionFix>('position/fixReceived');
export const roadOptionsRequested = createAction('position/roadOptionsRequested');
export const roadOptionsDismissed = createAction('position/roadOptionsDismissed');
export const roadPinned = createAction<RoadLink>('position/roadPinned');
export const roadReleased = createAction('position/roadReleased');

const selectStatePosition = createSelector(
  [(state: PositionState) => state.reading, (state: PositionState) => state.signalLoss],
  getPosition,
);

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    locationAccessChecked(state, { payload }: PayloadAction<LocationAccess>) {
      state.access = payload;
    },
    /** A new fix, or the last one matched again after a pin, a release or new road data. */
    positionUpdated(state, { payload }: PayloadAction<PositionReading>) {
      if (payload.fix.time !== state.reading?.fix.time) state.signalLoss = null;
      state.reading = payload;
    },
    signalLossUpdated(state, { payload }: PayloadAction<SignalLoss>) {
      state.signalLoss = payload;
    },
    positionCleared: (state) => ({ ...initialState, access: state.access }),
    roadOptionsUpdated(state, { payload }: PayloadAction<RoadOption[]>) {
      state.isChoosingRoad = true;
      state.roadOptions = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(roadOptionsDismissed, roadPinned, roadReleased), (state) => {
      state.isChoosingRoad = false;
    }),
  selectors: {
    selectLocationAccess: (state) => state.access,
    selectReading: (state) => state.reading,
    selectIsChoosingRoad: (state) => state.isChoosingRoad,
    selectRoadPolyline: ({ signalLoss, reading }) =>
      (signalLoss?.estimate ?? reading)?.roadPolyline ?? null,
    selectRoadOptions: (state) => state.roadOptions,
    selectPosition: selectStatePosition,
    selectPositionStatus: (state) => selectStatePosition(state).status,
    /** The match that the user sees, which can be an estimate or out of date. */
    selectShownMatch: (state) => getShownMatch(selectStatePosition(state)),
  },
});

export const {
  locationAccessChecked,
  positionUpdated,
  signalLossUpdated,
  positionCleared,
  roadOptionsUpdated,
} = positionSlice.actions;
export const {
  selectLocationAccess,
  selectReading,
  selectIsChoosingRoad,
  selectRoadPolyline,
  selectRoadOptions,
  selectPosition,
  selectPositionStatus,
  selectShownMatch,
} = positionSlice.selectors;
