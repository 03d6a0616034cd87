import { isAnyOf } from '@reduxjs/toolkit';

import { EXPORT_DIRECTORY } from '@/storage/saved/exportFiles';

import { createChangePredicate } from './createChangePredicate';
import {
  draftDiscarded,
  photoAdded,
  photoDeleted,
  referencesDeleted,
  savedLoadCompleted,
  selectPhotoDraft,
} from '../slices/savedSlice';
import { selectUserId } from '../slices/sessionSlice';
import { selectIsForeground, startupCompleted } from '../slices/systemSlice';
import type { StartListening } from '../storeTypes';
import { loadSavedRecords } from '../thunks/savedThunks';

export function addSavedListeners(startListening: StartListening): void {
  startListening({
    predicate: createChangePredicate(selectUserId),
    effect: (_action, { dispatch }) => dispatch(loadSavedRecords()),
  });
  startListening({
    matcher: isAnyOf(
      savedLoadCompleted,
      referencesDeleted,
      photoAdded,
      photoDeleted,
      draftDiscarded,
    ),
    effect: (_action, { extra }) => extra.storage.saved.deleteObsoleteFiles(),
  });
  startListening({
    // At the shutter, and with its comment before the system can end the app in the background.
    predicate: createChangePredicate((state) => selectPhotoDraft(state)?.id, selectIsForeground),
    async effect(_action, { extra, getState }) {
      const draft = selectPhotoDraft(getState());
      if (draft !== null) await extra.storage.saved.storeDraft(draft);
    },
  });
  startListening({
    actionCreator: startupCompleted,
    effect: (_action, { extra }) => extra.services.files.deleteDirectory(EXPORT_DIRECTORY),
  });
}
