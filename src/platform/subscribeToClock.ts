import { subscribeToForeground } from './subscribeToForeground';

/**
 * Calls `listener` at each time that `getNextTime` returns, and when the app enters the foreground,
 * because timers do not run in the background. Returns the unsubscribe function.
 */
export function subscribeToClock(
  getNextTime: (now: number) => number,
  listener: () => void,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTimeout(): void {
    const now = Date.now();
    clearTimeout(timeoutId);
    timeoutId = setTimeout(notifyListener, getNextTime(now) - now);
  }

  function notifyListener(): void {
    listener();
    scheduleTimeout();
  }

  scheduleTimeout();
  const unsubscribeFromForeground = subscribeToForeground(notifyListener);
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromForeground();
  };
}
