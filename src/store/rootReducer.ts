import { combineSlices } from '@reduxjs/toolkit';

import { baseApi } from './api/baseApi';
import { positionSlice } from './slices/positionSlice';
import { savedSlice } from './slices/savedSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { systemSlice } from './slices/systemSlice';

export const rootReducer = combineSlices(
  baseApi,
  positionSlice,
  savedSlice,
  sessionSlice,
  settingsSlice,
  systemSlice,
);
