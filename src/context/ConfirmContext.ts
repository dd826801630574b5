import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Shows a dialog, and resolves to whether the user confirmed. */
export type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
