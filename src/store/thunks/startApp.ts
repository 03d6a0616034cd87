import { advanceLicenseTime } from '@/domain/license/license';
import { resolveDeviceLanguage } from '@/i18n/language';
import { loadSession } from '@/storage/sessionStorage';
import { loadSettings } from '@/storage/settingsStorage';

import { sessionRestored } from '../slices/sessionSlice';
import { settingsRestored } from '../slices/settingsSlice';
import { connectionChanged, startupCompleted, startupFailed } from '../slices/systemSlice';
import type { AppThunk } from '../storeTypes';

/** Restores what the first screen needs. It never waits for the server. */
export function startApp(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const { clock, network, preferences, secureStore, system } = services;
    dispatch(settingsRestored({ language: resolveDeviceLanguage(system.getLanguageCode()) }));
    try {
      const [isConnected, settings, session] = await Promise.all([
        network.isConnected(),
        loadSettings(preferences),
        loadSession(secureStore),
      ]);
      dispatch(connectionChanged(isConnected));
      dispatch(settingsRestored(settings));
      if (session !== null) {
        const license = advanceLicenseTime(session.license, clock.getTimeMs());
        dispatch(sessionRestored({ ...session, license }));
      }
      dispatch(startupCompleted());
    } catch (error) {
      console.error(error);
      dispatch(startupFailed());
    }
  };
}
