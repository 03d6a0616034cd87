import { saveSettings } from '@/storage/settingsStorage';

import { createChangePredicate } from './createChangePredicate';
import { selectHasAccess } from '../slices/sessionSlice';
import { selectSettings, settingsChanged } from '../slices/settingsSlice';
import { selectIsForeground } from '../slices/systemSlice';
import type { RootState, StartListening } from '../storeTypes';

/** On Android the flag belongs to the activity, which a background launch does not have. */
function selectShouldKeepAwake(state: RootState): boolean {
  return (
    selectSettings(state).isKeepAwakeEnabled && selectHasAccess(state) && selectIsForeground(state)
  );
}

export function addSettingsListeners(startListening: StartListening): void {
  startListening({
    actionCreator: settingsChanged,
    effect: ({ payload }, { extra }) => saveSettings(extra.services.preferences, payload),
  });

  startListening({
    predicate: createChangePredicate(selectShouldKeepAwake),
    effect: (_action, { extra, getState }) =>
      extra.services.system.setKeepAwake(selectShouldKeepAwake(getState())),
  });
}
