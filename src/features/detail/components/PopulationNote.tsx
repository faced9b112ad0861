import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SurnameDetail } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { formatPopulation } from '../domain/formatPopulation';
import { useFormatSource } from '../hooks/useFormatSource';

interface PopulationNoteProps {
  population: NonNullable<SurnameDetail['population']>;
}

export function PopulationNote({
  population: { count, year, topProvince, source },
}: PopulationNoteProps): ReactElement {
  const { t } = useTranslation(['detail', 'provinces']);
  const { uiLanguage } = useReadingPreferences();
  const formatSource = useFormatSource();
  return (
    <View className="gap-0.5 border-t border-outline pt-3">
      <AppText variant="label">
        {t('map.population', { population: formatPopulation(count, uiLanguage), year }) +
          (topProvince ? t('map.topProvince', { province: t(`provinces:${topProvince}`) }) : '')}
      </AppText>
      <AppText variant="caption" color="foregroundSubtle">
        {t('map.source', { source: formatSource(source) }).trim()}
      </AppText>
    </View>
  );
}
