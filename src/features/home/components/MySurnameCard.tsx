import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SurnameGlyph } from '@/catalog/components/SurnameGlyph';
import { useFamilySpelling } from '@/catalog/mySurname';
import { getSurname } from '@/catalog/surnames';
import { getNameReading, getSurnameLabel, getUniqueName } from '@/catalog/surnameText';
import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { TouchableCard } from '@/design-system/components/TouchableCard';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

const GLYPH_SIZE = 44;

export function MySurnameCard(): ReactElement {
  const { t } = useTranslation('home');
  const preferences = useReadingPreferences();
  const navigation = useNavigation();
  const openDetail = useOpenDetail();
  const surnameId = useSetting('mySurnameId');
  const surname = surnameId === null ? null : getSurname(surnameId);
  const familySpelling = useFamilySpelling(surnameId);
  const surnameLabel = surname
    ? getSurnameLabel(surname, preferences.script)
    : t('chooseMySurname');

  return (
    <TouchableCard
      aria-label={[t('mySurname'), familySpelling, surnameLabel].filter(Boolean).join(', ')}
      onPress={() =>
        surname
          ? openDetail(surname)
          : navigation.navigate('SurnamePicker', { purpose: 'mySurname' })
      }
      className="grow flex-row items-center gap-2 p-3"
    >
      {surname ? (
        <SurnameGlyph surname={surname} size={GLYPH_SIZE} color="accent" />
      ) : (
        <Icon name="add-circle-outline" size="extraLarge" color="accent" />
      )}
      <View className="flex-1">
        <AppText variant="caption" color="foregroundSubtle">
          {t('mySurname')}
        </AppText>
        {surname ? (
          <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {familySpelling ??
              getNameReading(surname, preferences) ??
              getUniqueName(surname, preferences.script)}
          </AppText>
        ) : (
          <AppText variant="labelStrong">{t('chooseMySurname')}</AppText>
        )}
      </View>
    </TouchableCard>
  );
}
