import type { ReactElement } from 'react';

import type { Surname } from '@/catalog/types';
import type { AcademyMode } from '@/routes/academyModes';

import { FlashcardStep } from './FlashcardStep';
import { QuizLoader } from './QuizLoader';
import { RoundResult } from './RoundResult';
import { useRound } from '../hooks/useRound';

interface ActiveRoundProps {
  mode: AcademyMode;
  eligibleSurnames: readonly Surname[];
}

export function ActiveRound({ mode, eligibleSurnames }: ActiveRoundProps): ReactElement {
  const controller = useRound(mode, eligibleSurnames);
  const surname = controller.round.surnames[controller.round.questionIndex];

  if (!surname) return <RoundResult controller={controller} />;
  return mode === 'flashcard' ? (
    <FlashcardStep key={surname.id} surname={surname} controller={controller} />
  ) : (
    <QuizLoader key={surname.id} mode={mode} surname={surname} controller={controller} />
  );
}
