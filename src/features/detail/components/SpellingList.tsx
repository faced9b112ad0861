import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFamilySpelling } from '@/catalog/mySurname';
import type { SurnameDetail } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { MessageView } from './MessageView';
import { listSpellings } from '../domain/listSpellings';

export function SpellingList({ detail }: { detail: SurnameDetail }): ReactElement {
  const { i18n } = useTranslation();
  const { uiLanguage } = useReadingPreferences();
  const { isWide } = useWindowLayout();
  const familySpelling = useFamilySpelling(detail.id);
  const chips = (
    <MessageView
      formatMessage={(lng) =>
        listSpellings(i18n, detail, familySpelling, lng)
          .map(({ text, usage }) => `${text} ${usage}`)
          .join('\n')
      }
      className={clsx('flex-row gap-2', isWide && 'flex-wrap')}
    >
      {listSpellings(i18n, detail, familySpelling, uiLanguage).map(({ text, usage }) => (
        <View
          key={text}
          className={clsx(
            'rounded-lg border bg-card px-3 py-1',
            isWide && 'max-w-full',
            text === familySpelling ? 'border-accent' : 'border-outline',
          )}
        >
          <AppText variant="label" color="foregroundMuted">
            <AppText
              variant="labelStrong"
              color={text === familySpelling ? 'accent' : 'foreground'}
            >
              {text}
            </AppText>
            {` ${usage}`}
          </AppText>
        </View>
      ))}
    </MessageView>
  );

  if (isWide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="px-4"
    >
      {chips}
    </ScrollView>
  );
}
