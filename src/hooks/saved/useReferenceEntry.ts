import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseReference } from '@/domain/reference/parseReference';
import {
  getSnapshotPosition,
  type PositionSnapshot,
  type RecordedPosition,
} from '@/domain/saved/recordedPosition';
import { describeLookupFailure, describeReferenceError } from '@/formatters/describeReferenceError';
import { resolveEnteredReference } from '@/store/thunks/resolveEnteredReference';

import { useFailureReport } from './useFailureReport';
import { useAppDispatch } from '../common/useAppStore';

interface ReferenceEntry {
  suggestedText: string;
  hasSuggestion: boolean;
  /** Offered when there is no suggestion, or the entered reference was refused. */
  fallback: RecordedPosition | null;
  isEdited: boolean;
  isResolving: boolean;
  error: string | undefined;
  handleTextChange(text: string): void;
  handleSubmit(): void;
}

export function useReferenceEntry(
  snapshot: PositionSnapshot,
  onConfirm: (position: RecordedPosition) => void,
): ReferenceEntry {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { awaitOperation } = useFailureReport();
  const suggestion = getSnapshotPosition(snapshot);
  const suggestedText = suggestion?.road?.referenceText ?? '';
  const [text, setText] = useState(suggestedText);
  const [error, setError] = useState<string>();
  const [isResolving, setIsResolving] = useState(false);
  const isOpenRef = useRef(true);
  const isEdited = text !== suggestedText;
  const needsFallback = suggestion === null || error !== undefined;

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  async function confirmEnteredText(): Promise<void> {
    const parsed = parseReference(text);
    if ('error' in parsed) return setError(describeReferenceError(parsed.error, text, t));

    const resolution = await dispatch(resolveEnteredReference(parsed.reference, snapshot));
    if (!isOpenRef.current) return;
    if (resolution.status === 'found') return onConfirm(resolution.position);
    const { title, message } = describeLookupFailure(resolution, parsed.reference, t);
    setError(`${title}. ${message}`);
  }

  async function handleSubmit(): Promise<void> {
    if (isResolving) return;
    if (suggestion !== null && !isEdited) return onConfirm(suggestion);
    setIsResolving(true);
    await awaitOperation(confirmEnteredText(), t('saved.saveFailed'));
    setIsResolving(false);
  }

  function handleTextChange(value: string): void {
    setText(value);
    setError(undefined);
  }

  return {
    suggestedText,
    hasSuggestion: suggestion !== null,
    fallback: needsFallback && snapshot.status === 'unconfirmed' ? snapshot.fallback : null,
    isEdited,
    isResolving,
    error,
    handleTextChange,
    handleSubmit,
  };
}
