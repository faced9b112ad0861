import { useEffect, useState } from 'react';

import { getStudyScope, listScopeSurnames } from '@/catalog/studyScope';
import type { AcademyMode } from '@/routes/academyModes';
import { useUserDataStore } from '@/user-data/hooks';
import { recordScore } from '@/user-data/scores';
import type { UserData } from '@/user-data/userData';

import { computeScore, createRetry, createRound, recordAnswer, type Round } from '../domain/round';
import { listEligibleSurnames, selectRoundSurnames } from '../domain/selectRoundSurnames';

export interface RoundController {
  round: Round;
  submitAnswer: (isCorrect: boolean) => void;
  advanceRound: () => void;
  retryMistakes: () => void;
  startNewRound: () => void;
}

function createRandomRound(mode: AcademyMode, data: UserData): Round {
  const eligibleSurnames = listEligibleSurnames(mode, listScopeSurnames(getStudyScope(data), data));
  const context = { progress: data.progress, now: Date.now(), random: Math.random };
  const surnames = selectRoundSurnames(mode, eligibleSurnames, context);
  return createRound({ mode, eligibleSurnames, surnames });
}

export function useRoundController(mode: AcademyMode): RoundController {
  const store = useUserDataStore();
  const [round, setRound] = useState(() => createRandomRound(mode, store.getState().data));

  // The last answer saves the score, so closing the round before its result loses nothing.
  const newBestScore = round.isNewBest ? computeScore(round) : null;
  useEffect(() => {
    if (newBestScore !== null)
      void store.getState().updateData((data, now) => recordScore(data, mode, newBestScore, now));
  }, [mode, newBestScore, store]);

  function submitAnswer(isCorrect: boolean): void {
    const { data } = store.getState();
    setRound((current) => recordAnswer(current, isCorrect, data));
  }

  return {
    round,
    submitAnswer,
    advanceRound: () =>
      setRound((current) => ({ ...current, questionIndex: current.results.length })),
    retryMistakes: () => setRound(createRetry(round)),
    startNewRound: () => setRound(createRandomRound(mode, store.getState().data)),
  };
}
