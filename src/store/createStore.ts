import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';
import { createAppStorage } from '@/storage/appStorage';

import { baseApi } from './api/baseApi';
import { addApiListeners } from './listeners/apiListeners';
import { addCatalogListeners } from './listeners/catalogListeners';
import { addCountyListeners } from './listeners/countyListeners';
import { addLocationListeners } from './listeners/locationListeners';
import { addLookAheadListeners } from './listeners/lookAheadListeners';
import { addMatchingListeners } from './listeners/matchingListeners';
import { addNavigationListeners } from './listeners/navigationListeners';
import { addOverrideListeners } from './listeners/overrideListeners';
import { addRouteListeners } from './listeners/routeListeners';
import { addSavedListeners } from './listeners/savedListeners';
import { addScreenOffListeners } from './listeners/screenOffListeners';
import { addSessionListeners } from './listeners/sessionListeners';
import { addSettingsListeners } from './listeners/settingsListeners';
import { addSignalLossListeners } from './listeners/signalLossListeners';
import { rootReducer } from './rootReducer';
import { connectionChanged, foregroundChanged, storedRoadsChanged } from './slices/systemSlice';
import type { AppDispatch, RootState, StoreDependencies } from './storeTypes';
import { reportUnexpectedError } from './thunks/reportUnexpectedError';
import { startApp } from './thunks/startApp';

const LISTENER_GROUPS = [
  addApiListeners,
  addLocationListeners,
  addOverrideListeners,
  addMatchingListeners,
  addRouteListeners,
  addNavigationListeners,
  addCatalogListeners,
  addCountyListeners,
  addLookAheadListeners,
  addScreenOffListeners,
  addSavedListeners,
  addSessionListeners,
  addSettingsListeners,
  addSignalLossListeners,
];

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store and starts the app's logic, which runs with or without a mounted view. */
export function createStore(services: Services): AppStore {
  const dependencies = { services, storage: createAppStorage(services) };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
    onError: (error) => store.dispatch(reportUnexpectedError(error)),
  });
  LISTENER_GROUPS.forEach((addListeners) => addListeners(listeners.startListening));

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks would traverse the road geometry on every fix.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });

  services.system.watchForeground((isForeground) =>
    store.dispatch(foregroundChanged(isForeground)),
  );
  services.network.watchConnection((isConnected) => store.dispatch(connectionChanged(isConnected)));
  dependencies.storage.roads.subscribe(() => store.dispatch(storedRoadsChanged()));
  store.dispatch(foregroundChanged(services.system.isForeground()));
  void store.dispatch(startApp());
  return store;
}
