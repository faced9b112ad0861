import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SurnameGrid } from '@/catalog/components/SurnameGrid';
import { getSurname } from '@/catalog/surnames';
import { getNameReading, getTitle } from '@/catalog/surnameText';
import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { PracticeGrid } from '@/design-system/components/PracticeGrid';
import { Touchable } from '@/design-system/components/Touchable';
import { useSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

const GRID_SIZE = 64;

export function MySurnameRow(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const preferences = useReadingPreferences();
  const surnameId = useSetting('mySurnameId');
  const surname = surnameId === null ? null : getSurname(surnameId);
  const valueText = surname ? getTitle(surname, preferences) : t('chooseMySurname');
  const reading = surname && getNameReading(surname, preferences);

  return (
    <Touchable
      aria-label={`${t('mySurname')}, ${valueText}`}
      onPress={() => navigation.navigate('SurnamePicker', { purpose: 'mySurname' })}
      className="flex-row items-center gap-4 rounded-lg bg-feature p-4"
    >
      {surname ? (
        <SurnameGrid surname={surname} size={GRID_SIZE} variant="feature" />
      ) : (
        <PracticeGrid size={GRID_SIZE} variant="feature">
          <Icon name="add" size="extraLarge" color="onFeatureMuted" />
        </PracticeGrid>
      )}
      <View className="flex-1 justify-center" style={{ minHeight: GRID_SIZE }}>
        <AppText variant="barCaption" color="onFeatureAccent">
          {t('mySurname')}
        </AppText>
        <AppText variant="barTitle" color="onFeature">
          {reading ?? valueText}
        </AppText>
      </View>
      <Icon name="chevron-forward" size="small" color="onFeatureMuted" />
    </Touchable>
  );
}
