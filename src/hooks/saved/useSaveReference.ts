import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PositionSnapshot, RecordedPosition } from '@/domain/saved/recordedPosition';
import type { Observation, SavedReference } from '@/domain/saved/savedReference';
import { joinDetails } from '@/domain/text/joinDetails';
import { useServices } from '@/services/ServicesContext';
import {
  addReference,
  createReference,
  deleteReferences,
  takeObservation,
} from '@/store/thunks/savedThunks';

import { useDescribePosition } from './useDescribePosition';
import { useFailureReport } from './useFailureReport';
import { showToast } from '../common/showToast';
import { useAppDispatch } from '../common/useAppStore';

interface SaveReference {
  /** Set while the user is asked to confirm a reference that was not measured. */
  unconfirmedSnapshot: PositionSnapshot | null;
  handleSave(): void;
  handleConfirm(position: RecordedPosition): void;
  handleCancel(): void;
}

/** Outside the hook, because React Compiler skips a hook that contains a recursive function. */
function runWithManualRetry(
  operation: () => Promise<void>,
  onFailure: (error: unknown, retryOperation: () => void) => void,
): void {
  operation().catch((error) => onFailure(error, () => runWithManualRetry(operation, onFailure)));
}

export function useSaveReference(): SaveReference {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const describePosition = useDescribePosition();
  const { explainFailure, awaitOperation } = useFailureReport();
  const [unconfirmed, setUnconfirmed] = useState<Observation | null>(null);

  function announceSave({ id, name, position }: SavedReference): void {
    const { reference, marks } = describePosition(position);
    void system.playVibration('confirmation');
    showToast({
      tone: position.quality === 'uncertain' ? 'warning' : 'success',
      title: t('saved.savedAs', { name }),
      message: joinDetails([reference, ...marks]),
      actions: [
        {
          label: t('saved.undo'),
          onPress: () => awaitOperation(dispatch(deleteReferences([id])), t('saved.deleteFailed')),
        },
        {
          label: t('saved.edit'),
          onPress: () => navigation.navigate('SavedDetail', { referenceId: id, isRenaming: true }),
        },
      ],
    });
  }

  function showSaveFailure(error: unknown, retrySave: () => void): void {
    showToast({
      tone: 'danger',
      title: t('saved.saveFailed'),
      message: explainFailure(error),
      actions: [{ label: t('common.retry'), onPress: retrySave }],
    });
  }

  /** A retry stores the position of the first tap, since the vehicle can have moved on. */
  function storeReference(reference: SavedReference): void {
    runWithManualRetry(async () => {
      await dispatch(addReference(reference));
      announceSave(reference);
    }, showSaveFailure);
  }

  function handleSave(): void {
    const observation = dispatch(takeObservation());
    if (observation?.snapshot.status === 'recorded') {
      storeReference(dispatch(createReference(observation, observation.snapshot.position)));
    } else {
      setUnconfirmed(observation);
    }
  }

  function handleConfirm(position: RecordedPosition): void {
    if (unconfirmed !== null) storeReference(dispatch(createReference(unconfirmed, position)));
    setUnconfirmed(null);
  }

  return {
    unconfirmedSnapshot: unconfirmed?.snapshot ?? null,
    handleSave,
    handleConfirm,
    handleCancel: () => setUnconfirmed(null),
  };
}
