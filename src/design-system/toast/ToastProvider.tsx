import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast, type ToastProps } from './Toast';
import { FooterHeightContext, ToastContext } from './ToastContext';

const TOAST_DURATION_MS = 5000;
const TAB_BAR_HEIGHT = 60;

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

interface ToastProviderProps {
  /** Toasts whose lifetime follows stored state, such as undo entries and storage errors. */
  persistentToasts: ReactNode;
  children: ReactNode;
}

export function ToastProvider({ persistentToasts, children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
      <View
        className="absolute w-full max-w-lg gap-2 self-center px-4 pb-3"
        style={[styles.overlay, { bottom: Math.max(footerHeight, bottom + TAB_BAR_HEIGHT) }]}
      >
        {persistentToasts}
        {toast && (
          <Toast
            message={toast.message}
            action={toast.action && { ...toast.action, onPress: runAction }}
          />
        )}
      </View>
    </ToastContext>
  );
}
