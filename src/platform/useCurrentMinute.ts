import { useSyncExternalStore } from 'react';

import { subscribeToClock } from './subscribeToClock';

const MINUTE_MS = 60_000;

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function subscribeToMinuteChange(listener: () => void): () => void {
  return subscribeToClock(() => getCurrentMinute() + MINUTE_MS, listener);
}

/** Returns the timestamp at which this minute began, updated each minute and on foreground. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToMinuteChange, getCurrentMinute);
}
