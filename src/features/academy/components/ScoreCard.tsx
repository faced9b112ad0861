import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';
import { useUserData } from '@/user-data/hooks';

import { ScoreRing } from './ScoreRing';
import { computeScore, type Round } from '../domain/round';

const GOOD_SCORE_RATIO = 0.7;

function getScoreTier(score: number, total: number): 'perfect' | 'good' | 'low' {
  if (score === total) return 'perfect';
  return score / total >= GOOD_SCORE_RATIO ? 'good' : 'low';
}

export function ScoreCard({ round }: { round: Round }): ReactElement {
  const { t } = useTranslation('academy');
  const bestScore = useUserData((data) => data.scores.get(round.mode)?.score);
  const score = computeScore(round);
  const total = round.surnames.length;

  function formatBestScore(): string {
    if (round.isRetry) return t('result.retryNote');
    if (round.isNewBest) return t('result.newBest');
    return bestScore === undefined ? t('noBestScore') : t('bestScore', { score: bestScore, total });
  }

  const bestScoreText = formatBestScore();
  useAnnouncement(`${t('result.score', { score, total })}. ${bestScoreText}`);

  return (
    <View className="items-center gap-3 rounded-lg bg-feature p-5">
      <ScoreRing score={score} total={total} />
      <View className="items-center gap-1">
        <AppText role="heading" variant="title" color="onFeature" className="text-center">
          {t(`result.tier.${getScoreTier(score, total)}`)}
        </AppText>
        <View className="flex-row items-center gap-1.5">
          {round.isNewBest && <Icon name="trophy" size="small" color="onFeatureAccent" />}
          <AppText
            variant={round.isNewBest ? 'labelStrong' : 'label'}
            color={round.isNewBest ? 'onFeatureAccent' : 'onFeatureMuted'}
            className="shrink text-center"
          >
            {bestScoreText}
          </AppText>
        </View>
      </View>
    </View>
  );
}
