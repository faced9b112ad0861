import { useState } from 'react';

import type { Surname } from '@/catalog/types';
import type { AcademyMode } from '@/routes/academyModes';
import { useUserDataStore } from '@/user-data/hooks';
import { isNewBestScore, recordScore } from '@/user-data/scores';
import type { UserData } from '@/user-data/userData';

import {
  computeScore,
  createRound,
  isQuestionAnswered,
  listMistakes,
  type Round,
} from '../domain/round';
import { sampleItems } from '../domain/sampleItems';
import { selectRoundSurnames } from '../domain/selectRoundSurnames';

export interface RoundController {
  round: Round;
  submitAnswer: (isCorrect: boolean) => void;
  advanceRound: () => void;
  retryMistakes: () => void;
  startNewRound: () => void;
}

function createRandomRound(
  mode: AcademyMode,
  eligibleSurnames: readonly Surname[],
  { progress }: UserData,
): Round {
  const context = { progress, now: Date.now(), random: Math.random };
  return createRound(mode, selectRoundSurnames(mode, eligibleSurnames, context));
}

export function useRound(mode: AcademyMode, eligibleSurnames: readonly Surname[]): RoundController {
  const store = useUserDataStore();
  const createNewRound = (): Round =>
    createRandomRound(mode, eligibleSurnames, store.getState().data);
  const [round, setRound] = useState(createNewRound);

  /** The last answer saves the score, so closing the round before its result loses nothing. */
  function submitAnswer(isCorrect: boolean): void {
    if (isQuestionAnswered(round)) return;
    const { data, updateData } = store.getState();
    const results = [...round.results, isCorrect];
    const score = computeScore({ results });
    const isScored = results.length === round.surnames.length && !round.isRetry;
    const isNewBest = isScored && isNewBestScore(data, mode, score);
    if (isNewBest) void updateData((latestData, now) => recordScore(latestData, mode, score, now));
    setRound({ ...round, results, isNewBest });
  }

  function retryMistakes(): void {
    const mistakes = sampleItems(listMistakes(round), Math.random);
    setRound({ ...createRound(mode, mistakes), isRetry: true });
  }

  return {
    round,
    submitAnswer,
    advanceRound: () =>
      setRound((current) => ({ ...current, questionIndex: current.results.length })),
    retryMistakes,
    startNewRound: () => setRound(createNewRound()),
  };
}
