import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/design-system/components/BottomBar';
import { Button } from '@/design-system/components/Button';
import { Screen } from '@/design-system/components/Screen';

import { RoundHeader } from './RoundHeader';
import { RoundProgress } from './RoundProgress';
import { isQuestionAnswered } from '../domain/round';
import type { RoundController } from '../hooks/useRound';

interface RoundFrameProps {
  controller: RoundController;
  /** Replaces the Next button until the question is answered. */
  answerButtons?: ReactElement;
  children: ReactNode;
}

/** The screen around one question or flashcard. */
export function RoundFrame({
  controller: { round, advanceRound },
  answerButtons,
  children,
}: RoundFrameProps): ReactElement {
  const { t } = useTranslation('academy');
  const isAnswered = isQuestionAnswered(round);
  const total = round.surnames.length;
  const position = round.questionIndex + 1;
  const positionText = t(round.mode === 'flashcard' ? 'round.card' : 'round.question', {
    position,
    total,
  });
  const subtitle = round.isRetry ? `${t('round.retry')} · ${positionText}` : positionText;

  return (
    <Screen
      header={<RoundHeader mode={round.mode} subtitle={subtitle} />}
      footer={
        <BottomBar className="px-4 py-3">
          {answerButtons && !isAnswered ? (
            answerButtons
          ) : (
            <Button
              label={t(position === total ? 'round.finish' : 'round.next')}
              disabled={!isAnswered}
              onPress={advanceRound}
            />
          )}
        </BottomBar>
      }
    >
      <RoundProgress round={round} />
      {children}
    </Screen>
  );
}
