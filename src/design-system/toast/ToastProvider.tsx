import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast, type ToastProps } from './Toast';
import { ToastContext } from './ToastContext';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and the Detail action bar. */
const BOTTOM_OFFSET = 72;

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

interface ToastProviderProps {
  /** Toasts whose lifetime follows stored state, such as undo entries and storage errors. */
  persistentToasts: ReactNode;
  children: ReactNode;
}

export function ToastProvider({ persistentToasts, children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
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
      {children}
      <View
        className="absolute w-full max-w-lg gap-2 self-center px-4"
        style={[styles.overlay, { bottom: bottom + BOTTOM_OFFSET }]}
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
