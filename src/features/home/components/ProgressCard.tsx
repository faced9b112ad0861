import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { ProgressBar } from '@/design-system/components/ProgressBar';
import { TouchableCard } from '@/design-system/components/TouchableCard';
import type { LocalDate } from '@/platform/localDate';
import { useSetting, useUserData } from '@/user-data/hooks';
import { countKnownSurnames } from '@/user-data/progress';
import { SURNAME_COUNT } from '@/user-data/settings';
import { getCurrentStreakCount } from '@/user-data/streak';

export function ProgressCard({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const knownCount = countKnownSurnames(useUserData((data) => data.progress));
  const streakCount = getCurrentStreakCount(useSetting('streak'), today);
  const streakText = t('streak', { count: streakCount });

  return (
    <TouchableCard
      aria-label={`${t('known')} ${knownCount} / ${SURNAME_COUNT}, ${streakText}`}
      onPress={() => navigation.navigate('Progress')}
      className="grow justify-center gap-1 px-3 py-2"
    >
      <View className="flex-row flex-wrap items-baseline justify-between">
        <AppText variant="caption" color="foregroundSubtle">
          {t('known')}
        </AppText>
        <AppText variant="heading">
          {knownCount}
          <AppText variant="caption" color="foregroundSubtle">{` / ${SURNAME_COUNT}`}</AppText>
        </AppText>
      </View>
      <ProgressBar label={t('known')} value={knownCount} max={SURNAME_COUNT} />
      <View className="flex-row items-center gap-1">
        <Icon
          name={streakCount > 0 ? 'flame' : 'flame-outline'}
          size="small"
          color={streakCount > 0 ? 'accent' : 'foregroundSubtle'}
        />
        <AppText variant="caption" color="foregroundMuted" className="shrink">
          {streakText}
        </AppText>
      </View>
    </TouchableCard>
  );
}
