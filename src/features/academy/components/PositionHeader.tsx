import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';

import { RoundHeader } from './RoundHeader';
import { useRound } from '../hooks/RoundContext';

/** The header of a round in progress. It announces the position of each question or flashcard. */
export function PositionHeader(): ReactElement {
  const { t } = useTranslation('academy');
  const { mode, questionIndex, surnames, isRetry } = useRound().round;
  const positionText = t(mode === 'flashcard' ? 'round.card' : 'round.question', {
    position: questionIndex + 1,
    total: surnames.length,
  });
  const subtitle = isRetry ? `${t('round.retry')} · ${positionText}` : positionText;
  useAnnouncement(subtitle);

  return <RoundHeader mode={mode} subtitle={subtitle} />;
}
