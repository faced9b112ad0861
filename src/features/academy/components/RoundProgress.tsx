import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { READING_COLUMN_WIDTH, WIDE_COLUMN_WIDTH } from '@/design-system/tokens/layout';

import { ProgressSegment, type SegmentStatus } from './ProgressSegment';
import { computeScore, type Round } from '../domain/round';
import { useRound } from '../hooks/RoundContext';

function getSegmentStatus({ results, questionIndex }: Round, index: number): SegmentStatus {
  if (index < results.length) return results[index] ? 'correct' : 'incorrect';
  return index === questionIndex ? 'current' : 'pending';
}

/** One segment for each question, coloured by its result. */
export function RoundProgress(): ReactElement {
  const { t } = useTranslation('academy');
  const { round } = useRound();
  const isSplit = useWindowLayout().isLandscape && round.mode !== 'flashcard';
  return (
    <View className="items-center px-4 pb-2 pt-4">
      <View
        accessible
        role="progressbar"
        aria-label={t('round.scoreSoFar', { score: computeScore(round) })}
        aria-valuemin={0}
        aria-valuemax={round.surnames.length}
        aria-valuenow={round.results.length}
        className="w-full flex-row gap-1"
        style={{ maxWidth: isSplit ? WIDE_COLUMN_WIDTH : READING_COLUMN_WIDTH }}
      >
        {round.surnames.map(({ id }, index) => (
          <ProgressSegment key={id} status={getSegmentStatus(round, index)} />
        ))}
      </View>
    </View>
  );
}
