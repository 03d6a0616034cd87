import type Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, use } from 'react';

export interface ConfirmRequest {
  icon: keyof typeof Ionicons.glyphMap;
  tone: 'primary' | 'warning' | 'danger';
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Resolves to false when the user cancels, taps the scrim or presses Back. */
type RequestConfirmation = (request: ConfirmRequest) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useConfirm(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (requestConfirmation === null) throw new Error('useConfirm requires a ConfirmProvider');
  return requestConfirmation;
}
