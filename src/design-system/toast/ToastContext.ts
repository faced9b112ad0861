import { createContext } from 'react';

import { useRequiredContext } from '@/platform/useRequiredContext';

import type { ToastProps } from './Toast';

type ShowToast = (toast: ToastProps) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export const FooterHeightContext = createContext<(height: number) => void>(() => {});

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
