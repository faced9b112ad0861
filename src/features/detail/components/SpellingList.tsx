import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFamilySpelling } from '@/catalog/mySurname';
import { getSurname } from '@/catalog/surnames';
import { formatSpellingUsage } from '@/catalog/surnameText';
import type { SurnameDetail } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import type { UiLanguage } from '@/i18n/languages';

import { MessageView } from './MessageView';

interface SpellingListProps {
  surnameId: number;
  detail: SurnameDetail;
}

export const SpellingList = memo(function SpellingList({
  surnameId,
  detail,
}: SpellingListProps): ReactElement {
  const { t, i18n } = useTranslation('detail');
  const { isWide } = useWindowLayout();
  const familySpelling = useFamilySpelling(surnameId);
  const items = [
    ...detail.spellings.map((spelling) => ({
      text: spelling.text,
      formatUsage: (lng?: UiLanguage) => formatSpellingUsage(i18n, spelling, lng),
    })),
    { text: detail.wadeGiles, formatUsage: (lng?: UiLanguage) => t('wadeGiles', { lng }) },
    ...getSurname(detail.id).variantForms.map((text) => ({
      text,
      formatUsage: (lng?: UiLanguage) => t('variantForm', { lng }),
    })),
  ];
  const orderedItems = [
    ...items.filter(({ text }) => text === familySpelling),
    ...items.filter(({ text }) => text !== familySpelling),
  ];
  const chips = orderedItems.map(({ text, formatUsage }, index) => (
    <MessageView
      key={index}
      formatMessage={(lng) => `${text} ${formatUsage(lng)}`}
      className="rounded-lg border border-outline bg-card px-3 py-1"
    >
      <AppText variant="label" color="foregroundMuted">
        <AppText variant="labelStrong">{text}</AppText>
        {` ${formatUsage()}`}
      </AppText>
    </MessageView>
  ));

  if (isWide) return <View className="flex-row flex-wrap gap-2">{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {chips}
    </ScrollView>
  );
});
