import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMunicipality } from '@/domain/reference/municipalitySearch';
import { parseReference } from '@/domain/reference/parseReference';
import {
  getReference,
  type PartialReference,
  type RoadReference,
} from '@/domain/reference/roadReference';
import type { ReferencePartKind, RoadCategory } from '@/domain/road/roadLink';
import { describeReferenceError } from '@/formatters/describeReferenceError';
import { selectShownMatch } from '@/store/slices/positionSlice';
import { selectMunicipalities } from '@/store/slices/roadDataSlice';

import { useAppSelector } from '../common/useAppStore';
import {
  createReferenceSchema,
  type NumberFieldName,
  type ReferenceFormValues,
  toFormValues,
} from '../forms/referenceSchema';

interface ReferenceFormOptions {
  onChange(): void;
  onSubmit(reference: RoadReference): Promise<void>;
}

export interface ReferenceFields {
  control: Control<ReferenceFormValues, unknown, RoadReference>;
  canUseCurrentRoad: boolean;
  handleFieldChange(name: NumberFieldName | 'municipality', text: string): void;
  handleCategoryChange(roadCategory: RoadCategory): void;
  handlePartKindChange(partKind: ReferencePartKind | null): void;
  handleUseCurrentRoad(): void;
  focusField(name: NumberFieldName): void;
  handleSubmit(): void;
}

interface ReferenceForm {
  text: string;
  textError: string | undefined;
  fields: ReferenceFields;
  isSubmitting: boolean;
  handleTextChange(text: string, isPasted: boolean): void;
}

/** `unreadable` and `refused` text blocks submitting, since the fields show something else. */
type TextStatus = 'applied' | 'unreadable' | 'refused' | 'ignored';

/** The fields of a reference, and the free text that fills them. */
export function useReferenceForm({ onChange, onSubmit }: ReferenceFormOptions): ReferenceForm {
  const { t } = useTranslation();
  const municipalities = useAppSelector(selectMunicipalities);
  const currentLink = useAppSelector((state) => selectShownMatch(state)?.link ?? null);
  const [{ text, status }, setEntry] = useState({ text: '', status: 'ignored' as TextStatus });
  const { clearErrors, control, getValues, handleSubmit, reset, setFocus, setValue } = useForm({
    resolver: zodResolver(createReferenceSchema(t, municipalities)),
    defaultValues: toFormValues({}, []),
  });
  const { isSubmitted, isSubmitting } = useFormState({ control });

  function fillFields(reference: Partial<PartialReference>): void {
    const municipalityNumber = reference.municipalityNumber ?? currentLink?.municipalityNumber;
    reset(toFormValues({ ...reference, municipalityNumber }, municipalities), {
      keepFieldsRef: true,
    });
  }

  function handleTextChange(newText: string, isPasted: boolean): void {
    onChange();
    clearErrors();
    const result = parseReference(newText);
    if ('reference' in result) fillFields(result.reference);
    const errorStatus = newText.trim() === '' ? 'ignored' : isPasted ? 'refused' : 'unreadable';
    setEntry({ text: newText, status: 'reference' in result ? 'applied' : errorStatus });
  }

  /** Text that filled the fields is now out of date. Other text stays, to be copied from. */
  function supersedeText(): void {
    onChange();
    setEntry({ text: status === 'applied' ? '' : text, status: 'ignored' });
  }

  function submitForm(): void {
    if (status === 'unreadable' || status === 'refused') setEntry({ text, status: 'refused' });
    else if (!isSubmitting) void handleSubmit(onSubmit)();
  }

  const fields: ReferenceFields = {
    control,
    canUseCurrentRoad: currentLink !== null && currentLink.subsection !== null,
    handleFieldChange(name, fieldText) {
      supersedeText();
      setValue(name, fieldText, { shouldValidate: isSubmitted });
    },
    handleCategoryChange(roadCategory) {
      supersedeText();
      setValue('roadCategory', roadCategory);
      setValue('phase', 'V');
      if (getValues('municipality') === '' && currentLink !== null) {
        setValue(
          'municipality',
          formatMunicipality(currentLink.municipalityNumber, municipalities),
        );
      }
    },
    handlePartKindChange(partKind) {
      supersedeText();
      setValue('partKind', partKind);
    },
    handleUseCurrentRoad() {
      if (currentLink === null) return;
      supersedeText();
      fillFields({
        ...getReference({ link: currentLink, fraction: 0 }),
        meter: null,
        referencePart: null,
      });
      setFocus('meter');
    },
    focusField: setFocus,
    handleSubmit: submitForm,
  };

  const refusal = status === 'refused' ? parseReference(text) : null;
  return {
    text,
    textError:
      refusal && 'error' in refusal ? describeReferenceError(refusal.error, text, t) : undefined,
    fields,
    isSubmitting,
    handleTextChange,
  };
}
