import { createPositionSnapshot, type RecordedPosition } from '@/domain/saved/recordedPosition';
import {
  MAX_NAME_LENGTH,
  type Observation,
  type ReferenceText,
  type SavedReference,
} from '@/domain/saved/savedReference';
import { suggestName } from '@/domain/saved/suggestName';
import { EXPORT_DIRECTORY } from '@/storage/saved/exportFiles';

import { selectPosition } from '../slices/positionSlice';
import {
  referenceAdded,
  referenceEdited,
  referencesDeleted,
  savedLoadCompleted,
  savedLoadFailed,
  savedLoadStarted,
} from '../slices/savedSlice';
import { selectUserId } from '../slices/sessionSlice';
import { selectTranslator } from '../slices/settingsSlice';
import type { AppThunk } from '../storeTypes';

/** Replaces the records in the store with those of the signed-in user, if there is one. */
export function loadSavedRecords(): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const userId = selectUserId(getState());
    dispatch(savedLoadStarted(userId));
    if (userId === null) return;
    try {
      const records = await storage.saved.loadRecords(userId);
      if (selectUserId(getState()) === userId) dispatch(savedLoadCompleted(records));
    } catch (error) {
      console.error(error);
      dispatch(savedLoadFailed());
    }
  };
}

/** Freezes the current position and time. Null when there is no position to record. */
export function takeObservation(): AppThunk<Observation | null> {
  return (_dispatch, getState, { services }) => {
    const nowMs = services.clock.getTimeMs();
    const userId = selectUserId(getState());
    const snapshot = createPositionSnapshot(selectPosition(getState()), nowMs);
    if (userId === null || snapshot === null) return null;
    return { userId, takenAt: new Date(nowMs).toISOString(), snapshot };
  };
}

/** A named reference that is not yet stored. */
export function createReference(
  { userId, takenAt }: Observation,
  position: RecordedPosition,
  comment = '',
): AppThunk<SavedReference> {
  return (_dispatch, getState, { services }) => ({
    id: services.createId(),
    userId,
    name: suggestName(position, comment) ?? selectTranslator(getState())('saved.defaultName'),
    // The name holds only the start of a long comment, and a KML file has no photo to show it.
    note: comment.length > MAX_NAME_LENGTH ? comment : '',
    createdAt: takenAt,
    updatedAt: takenAt,
    position,
    photos: [],
  });
}

export function addReference(reference: SavedReference): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    await storage.saved.addReference(reference);
    dispatch(referenceAdded(reference));
  };
}

export function editReference(id: string, text: ReferenceText): AppThunk {
  return async (dispatch, _getState, { services, storage }) => {
    const updatedAt = new Date(services.clock.getTimeMs()).toISOString();
    await storage.saved.editReference(id, text, updatedAt);
    dispatch(referenceEdited({ id, ...text, updatedAt }));
  };
}

export function deleteReferences(ids: string[]): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    await storage.saved.deleteReferences(ids);
    dispatch(referencesDeleted(ids));
  };
}

/** Deletes the references, photos, unsaved capture and exported copies of `userId`. */
export function deleteAllSavedData(userId: string): AppThunk {
  return async (dispatch, _getState, { services, storage }) => {
    const { references, draft } = await storage.saved.loadRecords(userId);
    await storage.saved.deleteReferences(references.map(({ id }) => id));
    if (draft !== null) await storage.saved.discardDraft(draft.id);
    await storage.saved.deleteObsoleteFiles();
    await services.files.deleteDirectory(EXPORT_DIRECTORY);
    await dispatch(loadSavedRecords());
  };
}
