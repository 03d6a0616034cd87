import type {
  ListenerEffectAPI,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/services';
import type { AppStorage } from '@/storage/appStorage';

import type { rootReducer } from './rootReducer';

/** The extra argument of thunks, listeners and the base query. */
export interface StoreDependencies {
  services: Services;
  storage: AppStorage;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>;
