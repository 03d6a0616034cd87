import { connectionChanged, startupCompleted, startupFailed } from '../slices/systemSlice';
import type { AppThunk } from '../storeTypes';

/** Restores what the first screen needs. It never waits for the server. */
export function startApp(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      dispatch(connectionChanged(await services.network.isConnected()));
      dispatch(startupCompleted());
    } catch (error) {
      console.error(error);
      dispatch(startupFailed());
    }
  };
}
