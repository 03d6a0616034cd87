import { baseApi } from '../api/baseApi';
import { signedOut } from '../slices/sessionSlice';
import { selectIsConnected, selectIsForeground } from '../slices/systemSlice';
import type { StartListening } from '../storeTypes';

/** RTK Query's `setupListeners` subscribes to browser events, and only once per process. */
export function addApiListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsForeground(state) && !selectIsForeground(previousState),
    effect: (_action, { dispatch }) => void dispatch(baseApi.internalActions.onFocus()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsConnected(state) && !selectIsConnected(previousState),
    effect: (_action, { dispatch }) => void dispatch(baseApi.internalActions.onOnline()),
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => void dispatch(baseApi.util.resetApiState()),
  });
}
