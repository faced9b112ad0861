import type { Records } from './records';
import { putRecords, type UserData } from './userData';

export type Progress = Omit<Records['progress'], 'updatedAt'>;

/** A surname without a record is new. */
export function getProgress(progress: UserData['progress'], surnameId: number): Progress {
  return progress.get(String(surnameId)) ?? { surnameId, state: 'new', review: null };
}

/** Counts the surnames that are known or mastered. */
export function countKnownSurnames(progress: UserData['progress']): number {
  return [...progress.values()].filter(({ state }) => state !== 'new').length;
}

/** A mastered surname is never due. */
export function isDue({ state, review }: Progress, now: number): boolean {
  return state !== 'mastered' && review !== null && review.dueAt <= now;
}

/** The only transition into or out of `mastered`. Removing the mark leaves the surname known. */
export function toggleMastered(data: UserData, surnameId: number, now: number): UserData {
  const { state, review } = getProgress(data.progress, surnameId);
  const nextState = state === 'mastered' ? 'known' : 'mastered';
  return putRecords(data, 'progress', [{ surnameId, state: nextState, review }], now);
}
