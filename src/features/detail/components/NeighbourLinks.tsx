import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSurnameLabel, getTitle } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { TouchableCard } from '@/design-system/components/TouchableCard';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import type { Neighbours } from '../domain/findNeighbours';

interface NeighbourLinksProps {
  neighbours: Neighbours;
  onSelect: (surname: Surname) => void;
}

export const NeighbourLinks = memo(function NeighbourLinks({
  neighbours,
  onSelect,
}: NeighbourLinksProps): ReactElement {
  const { t } = useTranslation('detail');
  const preferences = useReadingPreferences();

  return (
    <View className="flex-row gap-2">
      {(['previous', 'next'] as const).map((direction) => {
        const surname = neighbours[direction];
        const isNext = direction === 'next';
        if (!surname) return null;
        return (
          <TouchableCard
            key={direction}
            aria-label={`${t(direction)}, ${getSurnameLabel(surname, preferences.script)}`}
            onPress={() => onSelect(surname)}
            className={clsx(
              'flex-1 items-center gap-2 p-3',
              isNext ? 'flex-row-reverse' : 'flex-row',
            )}
          >
            <Icon
              name={isNext ? 'chevron-forward' : 'chevron-back'}
              size="small"
              color="foregroundMuted"
            />
            <View className="flex-1">
              <AppText
                variant="barCaption"
                color="foregroundSubtle"
                className={clsx(isNext && 'text-right')}
              >
                {t(direction)}
              </AppText>
              <AppText variant="heading" className={clsx(isNext && 'text-right')}>
                {getTitle(surname, preferences)}
              </AppText>
            </View>
          </TouchableCard>
        );
      })}
    </View>
  );
});
