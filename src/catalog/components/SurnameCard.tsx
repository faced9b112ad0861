import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Tag } from '@/design-system/components/Tag';
import { TouchableCard } from '@/design-system/components/TouchableCard';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { formatRank, getStrokeCount, getSurnameLabel } from '../surnameText';
import { SurnameGrid } from './SurnameGrid';
import { SurnameHeading } from './SurnameHeading';
import type { SurnameItemProps } from './surnameItem';

const GRID_SIZE = 80;

export function SurnameCard({ surname, onPress }: SurnameItemProps): ReactElement {
  const { t, i18n } = useTranslation(['catalog', 'vocabulary']);
  const { script, showGlosses } = useReadingPreferences();
  return (
    <TouchableCard
      aria-label={getSurnameLabel(surname, script)}
      onPress={() => onPress(surname)}
      className="grow gap-3 p-4"
    >
      <View className="flex-row items-center gap-4">
        <SurnameGrid surname={surname} size={GRID_SIZE} />
        <View className="flex-1 gap-0.5">
          <SurnameHeading surname={surname} />
          {showGlosses && surname.englishMeaning !== null && (
            <AppText variant="label" color="foregroundMuted">
              {surname.englishMeaning}
            </AppText>
          )}
          <AppText variant="caption" color="foregroundSubtle">
            {formatRank(i18n, surname, script)}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag
          label={t(`vocabulary:element.${surname.element}`)}
          color={surname.element}
          outlineColor={surname.element}
        />
        <Tag label={t('strokeCount', { count: getStrokeCount(surname, script) })} />
        <Tag label={t(`vocabulary:origin.${surname.originTag}`)} />
      </View>
    </TouchableCard>
  );
}
