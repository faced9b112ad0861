import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SurnameCard } from '@/catalog/components/SurnameCard';
import { SurnameTile } from '@/catalog/components/SurnameTile';
import { getSurname } from '@/catalog/surnames';
import { AppText } from '@/design-system/components/AppText';
import { Columns } from '@/design-system/components/Columns';
import { Icon } from '@/design-system/components/Icon';
import { Overline } from '@/design-system/components/Overline';
import { Touchable } from '@/design-system/components/Touchable';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useUserData } from '@/user-data/hooks';
import { listRecentSurnameIds } from '@/user-data/reads';

const RECENT_READ_LIMIT = 10;

export function RecentReads(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const openDetail = useOpenDetail();
  const reads = useUserData((data) => data.reads);
  const surnames = listRecentSurnameIds(reads, RECENT_READ_LIMIT).map(getSurname);
  const { isWide, isLandscape } = useWindowLayout();

  if (surnames.length === 0) {
    return (
      <View className="gap-2">
        <Overline title={t('recentReads')} />
        <View className="flex-row items-center gap-3 rounded-md border border-dashed border-outlineStrong p-4">
          <Icon name="time-outline" size="large" color="foregroundSubtle" />
          <AppText variant="label" color="foregroundMuted" className="flex-1">
            {t('noRecentReads')}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <View className="-mt-3">
      <Overline
        title={t('recentReads')}
        trailing={
          <Touchable
            onPress={() => navigation.navigate('History')}
            className="items-end justify-center"
          >
            <AppText variant="caption" color="foregroundMuted">
              {t('common:seeAll')}
            </AppText>
          </Touchable>
        }
      />
      {isWide ? (
        <Columns columnCount={isLandscape ? 3 : 2}>
          {surnames.map((surname) => (
            <SurnameCard key={surname.id} surname={surname} onPress={openDetail} />
          ))}
        </Columns>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4 -mt-1"
          contentContainerClassName="gap-2 px-4"
        >
          {surnames.map((surname) => (
            <View key={surname.id} className="min-w-16">
              <SurnameTile surname={surname} onPress={openDetail} />
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
