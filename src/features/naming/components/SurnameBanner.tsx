import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SurnameGrid } from '@/catalog/components/SurnameGrid';
import { getNameReading, getSurnameLabel, getUniqueName } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Tag } from '@/design-system/components/Tag';
import { Touchable } from '@/design-system/components/Touchable';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useReadingPreferences } from '@/user-data/readingPreferences';

const GRID_SIZE = 68;

interface SurnameBannerProps {
  surname: Surname;
  onPress: () => void;
}

export function SurnameBanner({ surname, onPress }: SurnameBannerProps): ReactElement {
  const { t } = useTranslation('naming');
  const preferences = useReadingPreferences();
  const isCompact = useIsCompact();
  return (
    <Touchable
      aria-label={t('changeSurnameLabel', { name: getSurnameLabel(surname, preferences.script) })}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-lg bg-feature p-4"
    >
      <SurnameGrid surname={surname} size={GRID_SIZE} variant="feature" />
      <View className="flex-1">
        <View className="flex-row items-center justify-between gap-2">
          <AppText variant="overline" color="onFeatureAccent">
            {t('surname')}
          </AppText>
          {isCompact ? (
            <Icon name="chevron-forward" color="onFeatureMuted" />
          ) : (
            <Tag label={t('changeSurname')} color="onFeatureMuted" outlineColor="featureOutline" />
          )}
        </View>
        <AppText
          variant={surname.isCompound ? 'barTitle' : 'title'}
          color="onFeature"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {getNameReading(surname, preferences) ?? getUniqueName(surname, preferences.script)}
        </AppText>
      </View>
    </Touchable>
  );
}
