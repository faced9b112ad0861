import { createContext } from 'react';

import { useRequiredContext } from '@/platform/useRequiredContext';

import type { ToastProps } from './Toast';

type ShowToast = (toast: ToastProps) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
