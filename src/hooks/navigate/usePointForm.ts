import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isInNorway } from '@/domain/geometry/norway';
import { parseCoordinates } from '@/domain/geometry/parseCoordinates';
import type { GeoPoint } from '@/domain/geometry/point';
import {
  createPointTarget,
  createSavedTarget,
  type NavigationTarget,
} from '@/domain/routing/target';
import type { SavedReference } from '@/domain/saved/savedReference';
import { MAX_INPUT_LENGTH } from '@/domain/text/normalizeInput';

import { useStartGuidance } from './useStartGuidance';
import { useFormatters } from '../common/useFormatters';

interface PointEntry {
  text: string;
  target: NavigationTarget | null;
  /** False while typing, since unfinished coordinates are not a mistake. */
  isFinished: boolean;
}

interface PointForm extends Pick<PointEntry, 'text' | 'target'> {
  error: string | undefined;
  isCameraReleased: boolean;
  handleTextChange(text: string, isPasted: boolean): void;
  handleLongPress(point: GeoPoint): void;
  handleCameraChange(isReleased: boolean): void;
  handleChooseSaved(reference: SavedReference): void;
  handleSubmit(): void;
}

export function usePointForm(): PointForm {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const startGuidance = useStartGuidance();
  const [{ text, target, isFinished }, setEntry] = useState<PointEntry>({
    text: '',
    target: null,
    isFinished: false,
  });
  const [isCameraReleased, setIsCameraReleased] = useState(false);

  function describeError(): string {
    if (text.trim() === '') return t('pointForm.required');
    if (text.length > MAX_INPUT_LENGTH) return t('navigate.tooLong');
    const result = parseCoordinates(text);
    // A long press just across the border can round to coordinates just inside it.
    return t(`coordinateError.${'error' in result ? result.error : 'outside_norway'}`);
  }

  return {
    text,
    target,
    error: isFinished && target === null ? describeError() : undefined,
    isCameraReleased,
    handleTextChange(newText, isPasted) {
      const result = parseCoordinates(newText);
      const newTarget = 'point' in result ? createPointTarget(result.point) : null;
      setEntry({ text: newText, target: newTarget, isFinished: isPasted });
      if (newTarget !== null) setIsCameraReleased(false);
    },
    handleLongPress(point) {
      const newTarget = isInNorway(point) ? createPointTarget(point) : null;
      setEntry({ text: formatCoordinates(point), target: newTarget, isFinished: true });
      setIsCameraReleased(true);
    },
    handleCameraChange: setIsCameraReleased,
    handleChooseSaved(reference) {
      const newTarget = createSavedTarget(reference);
      setEntry({ text: formatCoordinates(newTarget), target: newTarget, isFinished: true });
      setIsCameraReleased(false);
    },
    handleSubmit() {
      if (target === null) setEntry({ text, target, isFinished: true });
      else startGuidance(target);
    },
  };
}
