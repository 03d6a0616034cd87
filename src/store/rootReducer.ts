import { combineSlices } from '@reduxjs/toolkit';

import { baseApi } from './api/baseApi';
import { navigationSlice } from './slices/navigationSlice';
import { positionSlice } from './slices/positionSlice';
import { roadDataSlice } from './slices/roadDataSlice';
import { savedSlice } from './slices/savedSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { systemSlice } from './slices/systemSlice';

export const rootReducer = combineSlices(
  baseApi,
  navigationSlice,
  positionSlice,
  roadDataSlice,
  savedSlice,
  sessionSlice,
  settingsSlice,
  systemSlice,
);
