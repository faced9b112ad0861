import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeScore, type Round } from '../domain/round';

function getSegmentClassName({ results, questionIndex }: Round, index: number): string {
  if (index < results.length) return results[index] ? 'bg-positive' : 'bg-negative';
  return index === questionIndex ? 'bg-foregroundSubtle' : 'bg-outline';
}

/** One segment for each question, coloured by its result. */
export function RoundProgress({ round }: { round: Round }): ReactElement {
  const { t } = useTranslation('academy');
  return (
    <View className="items-center px-4 pb-2 pt-4">
      <View
        accessible
        role="progressbar"
        aria-label={t('round.scoreSoFar', { score: computeScore(round) })}
        aria-valuemin={0}
        aria-valuemax={round.surnames.length}
        aria-valuenow={round.results.length}
        className="w-full max-w-reading flex-row gap-1"
      >
        {round.surnames.map(({ id }, index) => (
          <View
            key={id}
            className={clsx('h-1.5 flex-1 rounded-full', getSegmentClassName(round, index))}
          />
        ))}
      </View>
    </View>
  );
}
