import type { ReactElement } from 'react';

import type { AcademyMode } from '@/routes/academyModes';
import { ROUND_LENGTH } from '@/user-data/records';

import { FlashcardRound } from './FlashcardRound';
import { QuizRound } from './QuizRound';
import { RoundResult } from './RoundResult';
import { ScopeTooSmall } from './ScopeTooSmall';
import { RoundContext } from '../hooks/RoundContext';
import { useRoundController } from '../hooks/useRoundController';

export function ActiveRound({ mode }: { mode: AcademyMode }): ReactElement {
  const controller = useRoundController(mode);
  const { eligibleSurnames, surnames, questionIndex } = controller.round;

  if (eligibleSurnames.length < ROUND_LENGTH)
    return <ScopeTooSmall mode={mode} eligibleCount={eligibleSurnames.length} />;
  if (questionIndex === surnames.length) return <RoundResult controller={controller} />;
  return (
    <RoundContext value={controller}>
      {mode === 'flashcard' ? <FlashcardRound /> : <QuizRound mode={mode} />}
    </RoundContext>
  );
}
