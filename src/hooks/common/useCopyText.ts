import { useServices } from '@/services/ServicesContext';

import { showToast } from './showToast';

/** Returns a function that copies `text` and confirms it in a toast titled `confirmation`. */
export function useCopyText(): (text: string, confirmation: string) => Promise<void> {
  const { system } = useServices();
  return async (text, confirmation) => {
    await system.copyText(text);
    showToast({ tone: 'success', title: confirmation, message: text });
  };
}
