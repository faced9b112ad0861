import type { Surname } from '@/catalog/types';
import type { AcademyMode } from '@/routes/academyModes';
import { isNewBestScore } from '@/user-data/scores';
import type { UserData } from '@/user-data/userData';

export interface Round {
  mode: AcademyMode;
  /** A snapshot of the study scope, so that removing a favourite does not end the round. */
  eligibleSurnames: readonly Surname[];
  surnames: readonly Surname[];
  /** Equals the length of `surnames` once the round is complete. */
  questionIndex: number;
  /** For each answered question, whether the answer was correct. */
  results: readonly boolean[];
  /** A retry of mistakes does not count toward the best score. */
  isRetry: boolean;
  isNewBest: boolean;
}

export function createRound(
  selection: Pick<Round, 'mode' | 'eligibleSurnames' | 'surnames'>,
): Round {
  return { ...selection, questionIndex: 0, results: [], isRetry: false, isNewBest: false };
}

export function isQuestionAnswered({ results, questionIndex }: Round): boolean {
  return results.length > questionIndex;
}

export function computeScore({ results }: Pick<Round, 'results'>): number {
  return results.filter(Boolean).length;
}

/** Ignores a second answer to the same question. `data` supplies the best score. */
export function recordAnswer(round: Round, isCorrect: boolean, data: UserData): Round {
  if (isQuestionAnswered(round)) return round;
  const results = [...round.results, isCorrect];
  const isScored = results.length === round.surnames.length && !round.isRetry;
  const isNewBest = isScored && isNewBestScore(data, round.mode, computeScore({ results }));
  return { ...round, results, isNewBest };
}

export function listMistakes({ surnames, results }: Round): Surname[] {
  return surnames.filter((_, index) => results[index] === false);
}

export function createRetry(round: Round): Round {
  return { ...createRound({ ...round, surnames: listMistakes(round) }), isRetry: true };
}
