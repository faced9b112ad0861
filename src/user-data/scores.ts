import type { AcademyMode } from '@/routes/academyModes';

import { putRecords, type UserData } from './userData';

export function isNewBestScore({ scores }: UserData, mode: AcademyMode, score: number): boolean {
  return score > (scores.get(mode)?.score ?? 0);
}

/** Stores `score` only if it is higher than the best score of `mode`. */
export function recordScore(
  data: UserData,
  mode: AcademyMode,
  score: number,
  now: number,
): UserData {
  if (!isNewBestScore(data, mode, score)) return data;
  return putRecords(data, 'scores', [{ mode, score, at: now }], now);
}
