import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

import { I18N_INSTANCES } from '@/i18n/i18n';
import type { Settings } from '@/storage/settingsStorage';

const initialState: Settings = {
  coordinateFormat: 'decimal',
  unitSystem: 'metric',
  lookAheadKilometers: 5,
  isScreenOffLookAheadEnabled: false,
  isKeepAwakeEnabled: true,
  themeMode: 'system',
  language: 'en',
};

function mergeSettings(state: Settings, { payload }: PayloadAction<Partial<Settings>>): Settings {
  return { ...state, ...payload };
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsRestored: mergeSettings,
    /** A choice by the user, which a listener stores. */
    settingsChanged: mergeSettings,
  },
  selectors: {
    selectSettings: (state) => state,
    selectLanguage: (state) => state.language,
    /** For text that is produced outside React. */
    selectTranslator: (state): TFunction => I18N_INSTANCES[state.language].t,
  },
});

export const { settingsRestored, settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectLanguage, selectTranslator } = settingsSlice.selectors;
