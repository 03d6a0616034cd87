import type {
  Action,
  ListenerEffectAPI,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/services';
import type { AppStorage } from '@/storage/appStorage';

import type { rootReducer } from './rootReducer';

/** The extra argument of thunks, listeners and the base query. */
export interface StoreDependencies {
  services: Services;
  storage: AppStorage;
}

type AddListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = AddListenerDispatch &
  ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>;
