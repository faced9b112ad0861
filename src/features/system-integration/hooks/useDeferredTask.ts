import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useShowToast } from '@/design-system/toast/ToastContext';

import { useTaskQueue } from './useTaskQueue';

/** Keeps the task off the start-up path, and merges a burst of changes into one run. */
export const TASK_DELAY_MS = 2000;

/**
 * Runs `task` once after each change of its identity: after a delay, or when the app leaves the
 * foreground, where timers stop. Runs never overlap. A failure shows `errorMessage` with Retry.
 */
export function useDeferredTask(task: () => Promise<void>, errorMessage: string): void {
  const { t } = useTranslation('common');
  const showToast = useShowToast();
  const enqueueTask = useTaskQueue();
  const [retryCount, setRetryCount] = useState(0);
  const reportFailure = useEffectEvent(() =>
    showToast({
      message: errorMessage,
      action: { label: t('retry'), onPress: () => setRetryCount(retryCount + 1) },
    }),
  );

  useEffect(() => {
    const timeoutId = setTimeout(flushTask, TASK_DELAY_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') flushTask();
    });

    function cancelTask(): void {
      clearTimeout(timeoutId);
      subscription.remove();
    }

    function flushTask(): void {
      cancelTask();
      enqueueTask(task).catch(() => reportFailure());
    }

    return cancelTask;
  }, [task, enqueueTask, retryCount]);
}
