import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type ReferenceText,
  type SavedReference,
} from '@/domain/saved/savedReference';
import { editReference } from '@/store/thunks/savedThunks';

import { useFailureReport } from './useFailureReport';
import { showToast } from '../common/showToast';
import { useAppDispatch } from '../common/useAppStore';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';

interface SavedReferenceForm {
  control: Control<ReferenceText>;
  isDirty: boolean;
  handleSave(): void;
}

function createSchema(t: TFunction): z.ZodType<ReferenceText, ReferenceText> {
  const createTextSchema = (maxLength: number): z.ZodString =>
    z
      .string()
      .trim()
      .max(maxLength, t('validation.tooLong', { max: maxLength }));
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH).min(1, t('savedDetail.nameRequired')),
    note: createTextSchema(MAX_NOTE_LENGTH),
  });
}

export function useSavedReferenceForm({ id, name, note }: SavedReference): SavedReferenceForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { awaitOperation } = useFailureReport();
  const { control, formState, handleSubmit, reset } = useForm<ReferenceText>({
    defaultValues: { name, note },
    resolver: zodResolver(createSchema(t)),
  });

  useLeaveConfirmation(formState.isDirty, {
    icon: 'create-outline',
    tone: 'danger',
    title: t('savedDetail.discardTitle'),
    message: t('savedDetail.discardMessage'),
    confirmLabel: t('savedDetail.discard'),
    cancelLabel: t('savedDetail.keepEditing'),
  });

  async function saveText(text: ReferenceText): Promise<void> {
    const isSaved = await awaitOperation(
      dispatch(editReference(id, text)),
      t('savedDetail.editFailed'),
    );
    if (!isSaved) return;
    reset(text);
    Keyboard.dismiss();
    showToast({ tone: 'success', title: t('savedDetail.changesSaved') });
  }

  return { control, isDirty: formState.isDirty, handleSave: handleSubmit(saveText) };
}
