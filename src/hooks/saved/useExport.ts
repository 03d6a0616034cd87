import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedReference } from '@/domain/saved/savedReference';
import { type ExportFormat, exportReferences } from '@/store/thunks/exportThunks';

import { useFailureReport } from './useFailureReport';
import { showToast } from '../common/showToast';
import { useAppDispatch } from '../common/useAppStore';

export interface ExportControl {
  /** Null while no export runs. */
  percent: number | null;
  startExport(references: SavedReference[], format: ExportFormat): Promise<void>;
  cancelExport(): void;
}

export function useExport(): ExportControl {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { awaitOperation } = useFailureReport();
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  async function shareExport(references: SavedReference[], format: ExportFormat): Promise<void> {
    controllerRef.current = new AbortController();
    const outcome = await dispatch(
      exportReferences(references, {
        format,
        signal: controllerRef.current.signal,
        onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
      }),
    );
    if (outcome === 'tooLarge' || outcome === 'noSpace') {
      showToast({ tone: 'danger', title: t('export.failed'), message: t(`export.${outcome}`) });
    }
  }

  async function startExport(references: SavedReference[], format: ExportFormat): Promise<void> {
    // Two exports would append to the same file.
    if (controllerRef.current !== null) return;
    setPercent(0);
    await awaitOperation(shareExport(references, format), t('export.failed'));
    controllerRef.current = null;
    setPercent(null);
  }

  return { percent, startExport, cancelExport: () => controllerRef.current?.abort() };
}
