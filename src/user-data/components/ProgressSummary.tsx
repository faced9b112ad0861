import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { ProgressBar } from '@/design-system/components/ProgressBar';

import { useUserData } from '../hooks';
import { countKnownSurnames } from '../progress';
import { SURNAME_COUNT } from '../settings';

/** The Known count with its bar, as the content of a card. */
export function ProgressSummary(): ReactElement {
  const { t } = useTranslation('academy');
  const progress = useUserData((data) => data.progress);
  const knownCount = countKnownSurnames(progress);
  const masteredCount = [...progress.values()].filter(({ state }) => state === 'mastered').length;

  return (
    <View className="shrink grow gap-2">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="title">{knownCount}</AppText>
        <AppText variant="label" color="foregroundMuted" className="grow">
          {t('progress.knownOfTotal', { total: SURNAME_COUNT })}
        </AppText>
        <AppText variant="caption" color="foregroundSubtle">
          {t('progress.masteredCount', { count: masteredCount })}
        </AppText>
      </View>
      <ProgressBar label={t('state.known')} value={knownCount} max={SURNAME_COUNT} />
    </View>
  );
}
