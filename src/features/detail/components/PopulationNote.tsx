import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { Caption } from './Caption';
import { ParagraphView } from './ParagraphView';
import { formatPopulationNote, type Population } from '../domain/formatDistribution';
import { createPopulationText, formatSource } from '../domain/paragraphs';

export function PopulationNote({ population }: { population: Population }): ReactElement {
  const { t, i18n } = useTranslation('detail');
  const { uiLanguage } = useReadingPreferences();
  return (
    <View className="gap-0.5 border-t border-outline pt-3">
      <ParagraphView text={createPopulationText(i18n, population)}>
        <AppText variant="label">{formatPopulationNote(i18n, population, uiLanguage)}</AppText>
      </ParagraphView>
      <Caption
        formatMessage={(lng) =>
          t('map.source', { lng, source: formatSource(i18n, population.source, lng) }).trim()
        }
      />
    </View>
  );
}
