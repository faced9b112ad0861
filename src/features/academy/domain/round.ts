import type { Surname } from '@/catalog/types';
import type { AcademyMode } from '@/routes/academyModes';

export interface Round {
  mode: AcademyMode;
  surnames: readonly Surname[];
  /** Equals the length of `surnames` once the round is complete. */
  questionIndex: number;
  /** For each answered question, whether the answer was correct. */
  results: readonly boolean[];
  /** A retry of mistakes does not count toward the best score. */
  isRetry: boolean;
  isNewBest: boolean;
}

export function createRound(mode: AcademyMode, surnames: readonly Surname[]): Round {
  return { mode, surnames, questionIndex: 0, results: [], isRetry: false, isNewBest: false };
}

export function isQuestionAnswered({ results, questionIndex }: Round): boolean {
  return results.length > questionIndex;
}

export function computeScore({ results }: Pick<Round, 'results'>): number {
  return results.filter(Boolean).length;
}

export function listMistakes({ surnames, results }: Round): Surname[] {
  return surnames.filter((_, index) => results[index] === false);
}
