import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSurnameLabel, getTitle } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { TouchableCard } from '@/design-system/components/TouchableCard';
import type { Dimension } from '@/routes/dimensions';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { findNeighbours } from '../domain/findNeighbours';

interface NeighbourLinksProps {
  surname: Surname;
  dimension: Dimension | undefined;
  onSelect: (surname: Surname) => void;
}

export function NeighbourLinks({
  surname,
  dimension,
  onSelect,
}: NeighbourLinksProps): ReactElement {
  const { t } = useTranslation('detail');
  const preferences = useReadingPreferences();
  const neighbours = findNeighbours(surname, dimension, preferences.script);

  return (
    <View className="flex-row gap-2">
      {(['previous', 'next'] as const).map((direction) => {
        const neighbour = neighbours[direction];
        const isNext = direction === 'next';
        if (!neighbour) return null;
        return (
          <TouchableCard
            key={direction}
            aria-label={`${t(direction)}, ${getSurnameLabel(neighbour, preferences.script)}`}
            onPress={() => onSelect(neighbour)}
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
                {getTitle(neighbour, preferences)}
              </AppText>
            </View>
          </TouchableCard>
        );
      })}
    </View>
  );
}
