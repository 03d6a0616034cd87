import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { reportUnexpectedError } from '@/store/thunks/reportUnexpectedError';

import { showToast } from './showToast';
import { useAppDispatch } from './useAppStore';

/** A function that passes the clipboard's text to `onText`. */
export function usePaste(onText: (text: string) => void): () => void {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();

  function deliverText(text: string): void {
    if (text.trim() === '') showToast({ tone: 'warning', title: t('navigate.emptyClipboard') });
    else onText(text);
  }

  return () => {
    system.readClipboardText().then(deliverText, (error) => dispatch(reportUnexpectedError(error)));
  };
}
