import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { CHINESE_LANGUAGES } from '@/i18n/languages';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import type { SectionName } from '../domain/sections';

/** The heading is part of the entry, so it follows the reading mode and not the interface language. */
export function SectionHeading({ name }: { name: SectionName }): ReactElement {
  const { t } = useTranslation('detail');
  const { mode, script, primaryLanguage } = useReadingPreferences();
  const titles = {
    zh: t(`section.${name}`, { lng: CHINESE_LANGUAGES[script] }),
    en: t(`section.${name}`, { lng: 'en' }),
  };

  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={titles[primaryLanguage]}
      className="flex-row items-center gap-2"
    >
      <View className="h-4 w-[3px] rounded-full bg-accent" />
      <AppText variant="heading">{mode === 'en' ? titles.en : titles.zh}</AppText>
      {mode === 'bilingual' && (
        <AppText variant="overline" color="foregroundSubtle">
          {titles.en}
        </AppText>
      )}
      <View className="h-px flex-1 bg-outline" />
    </View>
  );
}
