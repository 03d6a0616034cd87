import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { isDatabaseFullError } from '@/storage/database';

import { showToast } from '../common/showToast';

/** File errors have no portable code for a full disk, so less free space than this counts as one. */
const MIN_FREE_BYTES = 20e6;

interface FailureReport {
  /** Logs `error` and returns what to tell the user about its cause. */
  explainFailure(error: unknown): string;
  /** Resolves to whether `operation` succeeded. A failure is shown in a toast. */
  awaitOperation(operation: Promise<unknown>, failureTitle: string): Promise<boolean>;
}

export function useFailureReport(): FailureReport {
  const { t } = useTranslation();
  const { files } = useServices();

  function explainFailure(error: unknown): string {
    console.error(error);
    const isDiskFull = isDatabaseFullError(error) || files.getFreeBytes() < MIN_FREE_BYTES;
    return t(isDiskFull ? 'saved.diskFull' : 'saved.failureMessage');
  }

  async function awaitOperation(
    operation: Promise<unknown>,
    failureTitle: string,
  ): Promise<boolean> {
    try {
      await operation;
      return true;
    } catch (error) {
      showToast({ tone: 'danger', title: failureTitle, message: explainFailure(error) });
      return false;
    }
  }

  return { explainFailure, awaitOperation };
}
