import { subscribeToForeground } from '@/platform/subscribeToForeground';
import type { UserDataStore } from '@/user-data/userDataStore';

export const EDIT_DEBOUNCE_MS = 3000;

/**
 * Calls `requestSync` when the app enters the foreground, and after edits once none of them can be
 * undone. Returns the unsubscribe function.
 */
export function subscribeToSyncTriggers(store: UserDataStore, requestSync: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  const unsubscribeFromStore = store.subscribe(({ data }, previousState) => {
    if (data === previousState.data) return;
    clearTimeout(timeoutId);
    if (data.undoEntries.size === 0) timeoutId = setTimeout(requestSync, EDIT_DEBOUNCE_MS);
  });
  const unsubscribeFromForeground = subscribeToForeground(requestSync);

  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
