import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/components/Button';

import { isQuestionAnswered } from '../domain/round';
import { useRound } from '../hooks/RoundContext';

interface NextButtonProps {
  /** Defaults to advancing the round. */
  onPress?: () => void;
}

export function NextButton({ onPress }: NextButtonProps): ReactElement {
  const { t } = useTranslation('academy');
  const { round, advanceRound } = useRound();
  const isLast = round.questionIndex === round.surnames.length - 1;
  const nextKey = round.mode === 'flashcard' ? 'round.nextCard' : 'round.next';
  return (
    <Button
      label={t(isLast ? 'round.finish' : nextKey)}
      disabled={!isQuestionAnswered(round)}
      onPress={onPress ?? advanceRound}
    />
  );
}
