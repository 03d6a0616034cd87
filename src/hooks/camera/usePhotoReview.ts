import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getSnapshotPosition, type RecordedPosition } from '@/domain/saved/recordedPosition';
import { MAX_COMMENT_LENGTH, type Photo, type PhotoDraft } from '@/domain/saved/savedReference';
import { getStampLines, type StampLine } from '@/domain/stamp/stampLines';
import { useServices } from '@/services/ServicesContext';
import { selectPositionWording } from '@/store/selectors/savedSelectors';
import { draftChanged } from '@/store/slices/savedSlice';
import { discardDraft, savePhoto } from '@/store/thunks/photoThunks';

import { useAppDispatch, useAppSelector } from '../common/useAppStore';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { useFailureReport } from '../saved/useFailureReport';

interface PhotoReview {
  status: 'editing' | 'confirmingReference' | 'saving';
  stampLines: StampLine[];
  commentError: string | undefined;
  failureMessage: string | null;
  handleChange(changes: Partial<Pick<PhotoDraft, 'comment' | 'savedRefId'>>): void;
  handleSave(): void;
  handleConfirm(position: RecordedPosition): void;
  handleCancel(): void;
}

export function usePhotoReview(draft: PhotoDraft, onSaved: (photo: Photo) => void): PhotoReview {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const { explainFailure, awaitOperation } = useFailureReport();
  const wording = useAppSelector(selectPositionWording);
  const [status, setStatus] = useState<PhotoReview['status']>('editing');
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const shownPosition = getSnapshotPosition(draft.snapshot);
  const shownComment = draft.comment.slice(0, MAX_COMMENT_LENGTH);
  const isCommentTooLong = draft.comment.length > MAX_COMMENT_LENGTH;

  // Once the user has asked to save, leaving keeps the draft: they may leave to free some space.
  useLeaveConfirmation(
    status !== 'saving' && failureMessage === null,
    {
      icon: 'trash-outline',
      tone: 'danger',
      title: t('camera.discardTitle'),
      message: t('camera.discardMessage'),
      confirmLabel: t('savedDetail.discard'),
      cancelLabel: t('camera.keep'),
    },
    () => awaitOperation(dispatch(discardDraft(draft.id)), t('saved.deleteFailed')),
  );

  async function saveAtPosition(position: RecordedPosition): Promise<void> {
    setStatus('saving');
    try {
      onSaved(await dispatch(savePhoto(draft, position)));
      void system.playVibration('confirmation');
    } catch (error) {
      setFailureMessage(explainFailure(error));
      setStatus('editing');
    }
  }

  function handleSave(): void {
    Keyboard.dismiss();
    if (draft.snapshot.status === 'recorded') void saveAtPosition(draft.snapshot.position);
    else setStatus('confirmingReference');
  }

  return {
    status,
    stampLines: shownPosition
      ? getStampLines({ ...draft, position: shownPosition, comment: shownComment }, wording)
      : [{ kind: 'marks', text: t('camera.confirmLater') }],
    commentError: isCommentTooLong
      ? t('validation.tooLong', { max: MAX_COMMENT_LENGTH })
      : undefined,
    failureMessage,
    handleChange: (changes) => dispatch(draftChanged({ ...draft, ...changes })),
    handleSave,
    handleConfirm: saveAtPosition,
    handleCancel: () => setStatus('editing'),
  };
}
