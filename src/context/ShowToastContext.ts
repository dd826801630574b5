import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export type ToastKind = 'success' | 'error';
export type ShowToast = (message: string, kind?: ToastKind) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}
