import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { formatSpellingUsage } from '@/catalog/surnameText';
import type { SurnameDetail } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';

export function SpellingList({ detail }: { detail: SurnameDetail }): ReactElement {
  const { t, i18n } = useTranslation('detail');
  const items = [
    ...detail.spellings.map((spelling) => ({
      text: spelling.text,
      usage: formatSpellingUsage(i18n, spelling),
    })),
    { text: detail.wadeGiles, usage: t('wadeGiles') },
    ...detail.variantForms.map((text) => ({ text, usage: t('variantForm') })),
  ];

  return (
    <ScrollView
      horizontal
      focusable
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {items.map(({ text, usage }, index) => (
        <View key={index} className="rounded-full border border-outline bg-card px-3 py-1">
          <AppText variant="label" color="foregroundMuted">
            <AppText variant="labelStrong">{text}</AppText>
            {` ${usage}`}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}
