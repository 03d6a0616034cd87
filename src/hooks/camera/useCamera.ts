import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDistanceMeters } from '@/domain/geometry/point';
import { getApproximatePoint } from '@/domain/saved/recordedPosition';
import type { Observation, Photo, PhotoDraft, SavedReference } from '@/domain/saved/savedReference';
import type { CameraHandle, FlashMode } from '@/services/camera';
import { selectPhotoDraft, selectSavedReference } from '@/store/slices/savedSlice';
import { capturePhoto, discardDraft } from '@/store/thunks/photoThunks';
import { takeObservation } from '@/store/thunks/savedThunks';

import { useAppDispatch, useAppSelector } from '../common/useAppStore';
import { useFailureReport } from '../saved/useFailureReport';

/** A photo this near the previous photo's reference is attached to it too, by default. */
const SAME_SITE_METERS = 25;

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { auto: 'on', on: 'off', off: 'auto' };

type DraftInput = Pick<PhotoDraft, 'comment' | 'savedRefId'>;

export interface CameraSession {
  draft: PhotoDraft | null;
  /** The reference that received the last photo since the camera opened. */
  lastReference: SavedReference | null;
  flashMode: FlashMode;
  handleFlashToggle(): void;
  handleCapture(camera: CameraHandle): Promise<void>;
  handleRetake(draft: PhotoDraft): void;
  handleSaved(photo: Photo): void;
}

/** `referenceId` is the reference that the camera was opened for, if any. */
export function useCamera(referenceId: string | null): CameraSession {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { awaitOperation } = useFailureReport();
  const [flashMode, setFlashMode] = useState<FlashMode>('auto');
  const [lastReferenceId, setLastReferenceId] = useState<string | null>(null);
  const [retakenInput, setRetakenInput] = useState<DraftInput | null>(null);
  const draft = useAppSelector(selectPhotoDraft);
  const lastReference = useAppSelector((state) => selectSavedReference(state, lastReferenceId));

  function getDefaultInput({ snapshot }: Observation): DraftInput {
    const isSameSite =
      lastReference !== null &&
      getDistanceMeters(lastReference.position.point, getApproximatePoint(snapshot)) <=
        SAME_SITE_METERS;
    return { comment: '', savedRefId: isSameSite ? lastReference.id : referenceId };
  }

  async function handleCapture(camera: CameraHandle): Promise<void> {
    const observation = dispatch(takeObservation());
    if (observation === null) return;
    const content = { ...observation, ...(retakenInput ?? getDefaultInput(observation)) };
    await awaitOperation(dispatch(capturePhoto(camera, content)), t('camera.captureFailed'));
  }

  function handleRetake({ id, comment, savedRefId }: PhotoDraft): void {
    setRetakenInput({ comment, savedRefId });
    void awaitOperation(dispatch(discardDraft(id)), t('saved.deleteFailed'));
  }

  function handleSaved(photo: Photo): void {
    setRetakenInput(null);
    setLastReferenceId(photo.savedRefId);
  }

  return {
    draft,
    lastReference,
    flashMode,
    handleFlashToggle: () => setFlashMode(NEXT_FLASH_MODES[flashMode]),
    handleCapture,
    handleRetake,
    handleSaved,
  };
}
