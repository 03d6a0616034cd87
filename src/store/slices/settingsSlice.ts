import { createSlice } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

import type { CoordinateFormat } from '@/domain/geometry/formatCoordinates';
import type { UnitSystem } from '@/domain/settings/units';
import { I18N_INSTANCES } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import type { ColorScheme } from '@/theme/palettes';

interface Settings {
  coordinateFormat: CoordinateFormat;
  unitSystem: UnitSystem;
  lookAheadKilometers: number;
  isScreenOffLookAheadEnabled: boolean;
  themeMode: ColorScheme | 'system';
  language: Language;
}

const initialState: Settings = {
  coordinateFormat: 'decimal',
  unitSystem: 'metric',
  lookAheadKilometers: 5,
  isScreenOffLookAheadEnabled: false,
  themeMode: 'system',
  language: 'en',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: { payload: Partial<Settings> }) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectSettings: (state) => state,
    selectLanguage: (state) => state.language,
    /** For text that is produced outside React. */
    selectTranslator: (state): TFunction => I18N_INSTANCES[state.language].t,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectLanguage, selectTranslator } = settingsSlice.selectors;
