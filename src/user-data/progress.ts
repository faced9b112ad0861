import type { UserData } from './userData';

/** Counts the surnames that are known or mastered. */
export function countKnownSurnames(progress: UserData['progress']): number {
  return [...progress.values()].filter(({ state }) => state !== 'new').length;
}
