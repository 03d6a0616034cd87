import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ReferencePoint } from '@/domain/reference/resolveReference';
import type { RoadReference } from '@/domain/reference/roadReference';
import { createReferenceTarget } from '@/domain/routing/target';
import {
  describeLookupFailure,
  type LookupFailureMessage,
} from '@/formatters/describeReferenceError';
import { lookUpReference, type ReferenceLookup } from '@/store/thunks/lookUpReference';
import { reportUnexpectedError } from '@/store/thunks/reportUnexpectedError';

import { useStartGuidance } from './useStartGuidance';
import { useAppDispatch } from '../common/useAppStore';

interface ReferenceLookupState {
  failure: LookupFailureMessage | null;
  isUnavailable: boolean;
  isChoosing: boolean;
  points: ReferencePoint[];
  handleLookUp(reference: RoadReference): Promise<void>;
  handleChoose(point: ReferencePoint): void;
  handleDismissChoice(): void;
  handleClear(): void;
}

/** Starts guidance to a reference that has one point, and otherwise says why not. */
export function useReferenceLookup(): ReferenceLookupState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const startGuidance = useStartGuidance();
  const [result, setResult] = useState<{
    reference: RoadReference;
    lookup: ReferenceLookup;
  } | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);

  function handleChoose(point: ReferencePoint): void {
    setIsChoosing(false);
    startGuidance(createReferenceTarget(point));
  }

  function showLookup(reference: RoadReference, lookup: ReferenceLookup): void {
    setResult({ reference, lookup });
    // A slow answer must not pull the user away from another tab.
    if (lookup.status !== 'found' || !navigation.isFocused()) return;
    if (lookup.points.length === 1) handleChoose(lookup.points[0]);
    else setIsChoosing(true);
  }

  return {
    failure:
      result && result.lookup.status !== 'found'
        ? describeLookupFailure(result.lookup, result.reference, t)
        : null,
    isUnavailable: result?.lookup.status === 'unavailable',
    isChoosing,
    points: result?.lookup.status === 'found' ? result.lookup.points : [],
    handleLookUp(reference) {
      Keyboard.dismiss();
      setResult(null);
      return dispatch(lookUpReference(reference)).then(
        (lookup) => showLookup(reference, lookup),
        (error) => dispatch(reportUnexpectedError(error)),
      );
    },
    handleChoose,
    handleDismissChoice: () => setIsChoosing(false),
    handleClear: () => setResult(null),
  };
}
