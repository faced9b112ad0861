import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import { AppText } from '@/design-system/components/AppText';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { SpokenHighlight } from './SpokenHighlight';
import { createSectionText, getFirstLanguage } from '../domain/paragraphs';
import type { SectionName } from '../domain/sections';
import { useTextActionProps } from '../hooks/useTextActionProps';

/** The heading is part of the entry, so it follows the reading mode and not the interface language. */
export function SectionHeading({ name }: { name: SectionName }): ReactElement {
  const { i18n } = useTranslation();
  const { mode, script, primaryLanguage } = useReadingPreferences();
  const text = createSectionText(i18n, name);
  const titles = { zh: getChineseText(text, script), en: text.en };
  const textActionProps = useTextActionProps(() => text, getFirstLanguage(mode));

  return (
    <Pressable
      android_disableSound
      role="heading"
      aria-level={2}
      aria-label={titles[primaryLanguage]}
      className="flex-row items-center gap-2"
      {...textActionProps}
    >
      <SpokenHighlight text={text} />
      <View className="h-4 w-[3px] rounded-full bg-accent" />
      <AppText variant="heading" className={clsx(mode === 'en' && 'shrink')}>
        {titles[getFirstLanguage(mode)]}
      </AppText>
      {mode === 'bilingual' && (
        <AppText variant="overline" color="foregroundSubtle" className="shrink">
          {titles.en}
        </AppText>
      )}
      <View className="h-px flex-1 bg-outline" />
    </Pressable>
  );
}
