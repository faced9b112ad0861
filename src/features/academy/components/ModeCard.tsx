import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import type { ChineseText, Surname } from '@/catalog/types';
import { ActivityCard } from '@/design-system/components/ActivityCard';
import { AppText } from '@/design-system/components/AppText';
import { useTheme } from '@/design-system/theme/ThemeContext';
import type { Accent } from '@/design-system/tokens/colors';
import type { AcademyMode } from '@/routes/academyModes';
import { useUserData } from '@/user-data/hooks';
import { ROUND_LENGTH } from '@/user-data/records';

import { listEligibleSurnames } from '../domain/selectRoundSurnames';

const MODE_ICONS: Record<AcademyMode, ChineseText & { tint: Accent }> = {
  recognition: { hans: '认', hant: '認', tint: 'red' },
  pinyin: { hans: '音', hant: '音', tint: 'indigo' },
  flashcard: { hans: '记', hant: '記', tint: 'teal' },
  chain: { hans: '接', hant: '接', tint: 'gold' },
  origin: { hans: '源', hant: '源', tint: 'red' },
};

interface ModeCardProps {
  mode: AcademyMode;
  /** The surnames in the study scope. */
  surnames: readonly Surname[];
  dueCount?: number;
}

export function ModeCard({ mode, surnames, dueCount = 0 }: ModeCardProps): ReactElement {
  const { t } = useTranslation('academy');
  const { script } = useTheme();
  const navigation = useNavigation();
  const score = useUserData((data) => data.scores.get(mode)?.score);
  const eligibleCount = listEligibleSurnames(mode, surnames).length;
  // `ScopeCard` warns of a scope that is too small for every mode.
  const isTooSmall = eligibleCount < ROUND_LENGTH && surnames.length >= ROUND_LENGTH;
  const dueStatus = dueCount > 0 ? t('dueCount', { count: dueCount }) : undefined;

  return (
    <ActivityCard
      character={getChineseText(MODE_ICONS[mode], script)}
      tint={MODE_ICONS[mode].tint}
      title={t(`mode.${mode}`)}
      description={t(`modeDescription.${mode}`)}
      status={
        isTooSmall ? t('tooSmall.status', { count: eligibleCount, total: ROUND_LENGTH }) : dueStatus
      }
      statusColor={isTooSmall ? 'negative' : undefined}
      trailing={{
        label:
          score === undefined ? t('noBestScore') : t('bestScore', { score, total: ROUND_LENGTH }),
        content: (
          <View className="items-end">
            <AppText variant="caption" color="foregroundSubtle">
              {t('best')}
            </AppText>
            <AppText variant="heading" color={score === ROUND_LENGTH ? 'gold' : 'foreground'}>
              {score ?? '–'}
              <AppText variant="caption" color="foregroundSubtle">{` / ${ROUND_LENGTH}`}</AppText>
            </AppText>
          </View>
        ),
      }}
      onPress={() => navigation.navigate('Round', { mode })}
    />
  );
}
