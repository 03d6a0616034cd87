import type { RecordedPosition } from '@/domain/saved/recordedPosition';
import { getPhotoPaths, type Photo, type PhotoDraft } from '@/domain/saved/savedReference';
import { getStampLines, normalizeComment } from '@/domain/stamp/stampLines';
import type { CameraHandle } from '@/services/camera';

import { createReference } from './savedThunks';
import { selectPositionWording } from '../selectors/savedSelectors';
import {
  draftChanged,
  draftDiscarded,
  photoAdded,
  photoDeleted,
  referenceAdded,
  selectSavedReference,
} from '../slices/savedSlice';
import type { AppThunk } from '../storeTypes';

export function capturePhoto(camera: CameraHandle, content: Omit<PhotoDraft, 'id'>): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const id = services.createId();
    await camera.capturePhoto(`documents/${getPhotoPaths(id).capturePath}`);
    dispatch(draftChanged({ ...content, id }));
  };
}

/** Stamps and stores `draft`. If any step fails, the draft remains for another attempt. */
export function savePhoto(draft: PhotoDraft, position: RecordedPosition): AppThunk<Promise<Photo>> {
  return async (dispatch, getState, { services, storage }) => {
    const confirmedDraft: PhotoDraft = { ...draft, snapshot: { status: 'recorded', position } };
    dispatch(draftChanged(confirmedDraft));
    await storage.saved.storeDraft(confirmedDraft);

    const { capturePath, filePath, thumbnailPath } = getPhotoPaths(draft.id);
    const content = { position, comment: normalizeComment(draft.comment), takenAt: draft.takenAt };
    const lines = getStampLines(content, selectPositionWording(getState()));
    const capture = await services.files.readBytes(`documents/${capturePath}`);
    const images = await services.photoStamp.stampPhoto(capture, lines);

    const existingReference = selectSavedReference(getState(), draft.savedRefId);
    const reference =
      existingReference ?? dispatch(createReference(draft, position, content.comment));
    const photo: Photo = {
      ...content,
      id: draft.id,
      savedRefId: reference.id,
      filePath,
      thumbnailPath,
      sizeBytes: images.photo.length,
      stampedText: lines.map((line) => line.text).join('\n'),
    };
    await storage.saved.addPhoto(photo, images, existingReference === null ? reference : null);
    if (existingReference === null) dispatch(referenceAdded(reference));
    dispatch(photoAdded(photo));
    return photo;
  };
}

export function discardDraft(id: string): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    await storage.saved.discardDraft(id);
    dispatch(draftDiscarded());
  };
}

export function deletePhoto(photo: Photo): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    await storage.saved.deletePhoto(photo.id);
    dispatch(photoDeleted(photo));
  };
}
