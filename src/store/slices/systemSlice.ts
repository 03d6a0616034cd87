import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SystemState {
  startupStatus: 'pending' | 'completed' | 'failed';
  isForeground: boolean;
  /** As the operating system reports it; the server can still be unreachable. */
  isConnected: boolean;
}

const initialState: SystemState = {
  startupStatus: 'pending',
  isForeground: true,
  isConnected: true,
};

export const storedRoadsChanged = createAction('system/storedRoadsChanged');

export const systemSlice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    startupCompleted(state) {
      state.startupStatus = 'completed';
    },
    startupFailed(state) {
      state.startupStatus = 'failed';
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
  },
  selectors: {
    selectStartupStatus: (state) => state.startupStatus,
    selectIsForeground: (state) => state.isForeground,
    selectIsConnected: (state) => state.isConnected,
  },
});

export const { startupCompleted, startupFailed, foregroundChanged, connectionChanged } =
  systemSlice.actions;
export const { selectStartupStatus, selectIsForeground, selectIsConnected } = systemSlice.selectors;
