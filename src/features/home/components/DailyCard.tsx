import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SurnameGrid } from '@/catalog/components/SurnameGrid';
import { selectDailyPick } from '@/catalog/dailyPick';
import { getChineseText, getLocalizedText } from '@/catalog/localizedText';
import { createDetailQuery } from '@/catalog/queries';
import { formatRank, getNameReading, getSurnameLabel, getUniqueName } from '@/catalog/surnameText';
import { AppText } from '@/design-system/components/AppText';
import { FeatureCard } from '@/design-system/components/FeatureCard';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import type { LocalDate } from '@/platform/localDate';
import { useServices } from '@/platform/ServicesContext';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useReadingPreferences } from '@/user-data/readingPreferences';

const GRID_SIZES = { phone: 108, wide: 200 };
const READING_VARIANTS = { zh: 'readingChinese', en: 'readingEnglish' } as const;
/** Below this window width, the trivia does not fit beside the glyph. */
const SIDE_BY_SIDE_MIN_WIDTH = 360;

export function DailyCard({ date }: { date: LocalDate }): ReactElement {
  const { t, i18n } = useTranslation('home');
  const preferences = useReadingPreferences();
  const { mode, primaryLanguage, script } = preferences;
  const { width, isWide } = useWindowLayout();
  const { assets } = useServices();
  const openDetail = useOpenDetail();
  const { surname, occasion, solarTerm } = selectDailyPick(date);
  const detailQuery = useQuery({ ...createDetailQuery(assets, surname.id), enabled: !occasion });
  const isTriviaBelow = useIsCompact() || surname.isCompound || width < SIDE_BY_SIDE_MIN_WIDTH;

  const trivia = occasion?.trivia ?? detailQuery.data?.trivia;
  const fallbackText = detailQuery.isError ? formatRank(i18n, surname, script) : '';
  const triviaText = trivia ? getLocalizedText(trivia, primaryLanguage, script) : fallbackText;
  const seasonNote = getLocalizedText(solarTerm.note, primaryLanguage, script);
  const { name } = occasion ?? solarTerm;
  const tagLabel =
    mode === 'bilingual' && primaryLanguage === 'en' && !occasion
      ? `${getChineseText(name, script)} ${name.en}`
      : getLocalizedText(name, primaryLanguage, script);
  const triviaElement = (
    <AppText variant={isWide ? READING_VARIANTS[primaryLanguage] : 'label'} color="onFeatureMuted">
      {triviaText}
    </AppText>
  );

  return (
    <FeatureCard
      title={t('dailySurname')}
      tagLabel={tagLabel}
      footerText={seasonNote}
      aria-label={`${t('dailySurname')}, ${getSurnameLabel(surname, script)}`}
      accessibilityHint={`${triviaText} ${tagLabel}. ${seasonNote}`}
      onPress={() => openDetail(surname)}
      className={clsx('grow', isWide ? 'p-6' : 'p-4')}
    >
      <View className={clsx('flex-row items-center', isWide ? 'gap-6' : 'gap-4')}>
        <SurnameGrid
          surname={surname}
          size={isWide ? GRID_SIZES.wide : GRID_SIZES.phone}
          variant="feature"
        />
        <View className="flex-1 gap-0.5">
          <AppText
            variant={surname.isCompound ? 'barTitle' : 'display'}
            color="onFeature"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {getNameReading(surname, preferences) ?? getUniqueName(surname, script)}
          </AppText>
          {!isTriviaBelow && triviaElement}
        </View>
      </View>
      {isTriviaBelow && triviaElement}
    </FeatureCard>
  );
}
