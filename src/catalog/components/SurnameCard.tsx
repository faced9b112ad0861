import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Tag } from '@/design-system/components/Tag';
import { TouchableCard } from '@/design-system/components/TouchableCard';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { formatRank, getStrokeCount, getSurnameLabel } from '../surnameText';
import { SurnameGrid } from './SurnameGrid';
import { SurnameHeading } from './SurnameHeading';
import type { SurnameItemProps } from './surnameItem';

const GRID_SIZE = 80;

export function SurnameCard({ surname, onPress }: SurnameItemProps): ReactElement {
  const { t, i18n } = useTranslation(['catalog', 'vocabulary']);
  const { script, showGlosses } = useReadingPreferences();
  const isStacked = useIsCompact() && surname.isCompound;
  const meaning = showGlosses ? surname.englishMeaning : null;
  const rank = formatRank(i18n, surname, script);
  const element = t(`vocabulary:element.${surname.element}`);
  const strokeCount = t('strokeCount', { count: getStrokeCount(surname, script) });
  const origin = t(`vocabulary:origin.${surname.originTag}`);

  return (
    <TouchableCard
      aria-label={getSurnameLabel(surname, script)}
      accessibilityHint={[meaning, rank, element, strokeCount, origin].filter(Boolean).join(', ')}
      onPress={() => onPress(surname)}
      className="grow justify-between gap-3 p-4"
    >
      <View className={isStacked ? 'gap-2' : 'flex-row items-center gap-4'}>
        <SurnameGrid surname={surname} size={GRID_SIZE} />
        <View className={clsx('gap-0.5', !isStacked && 'flex-1')}>
          <SurnameHeading surname={surname} />
          {meaning !== null && (
            <AppText variant="label" color="foregroundMuted">
              {meaning}
            </AppText>
          )}
          <AppText variant="caption" color="foregroundSubtle">
            {rank}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label={element} color={surname.element} outlineColor={surname.element} />
        <Tag label={strokeCount} />
        <Tag label={origin} />
      </View>
    </TouchableCard>
  );
}
