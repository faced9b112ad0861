import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SurnameTile } from '@/catalog/components/SurnameTile';
import { getSurname } from '@/catalog/surnames';
import { AppText } from '@/design-system/components/AppText';
import { Overline } from '@/design-system/components/Overline';
import { Touchable } from '@/design-system/components/Touchable';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useUserData } from '@/user-data/hooks';
import { listRecentSurnameIds } from '@/user-data/reads';

const RECENT_READ_LIMIT = 10;

export function RecentReads(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const openDetail = useOpenDetail();
  const reads = useUserData((data) => data.reads);
  const surnameIds = useMemo(() => listRecentSurnameIds(reads, RECENT_READ_LIMIT), [reads]);

  if (surnameIds.length === 0) {
    return (
      <View className="gap-2">
        <Overline title={t('recentReads')} />
        <AppText variant="label" color="foregroundMuted" className="px-1">
          {t('noRecentReads')}
        </AppText>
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4 -mt-1"
        contentContainerClassName="gap-2 px-4"
      >
        {surnameIds.map((surnameId) => (
          <View key={surnameId} className="min-w-16">
            <SurnameTile surname={getSurname(surnameId)} onPress={openDetail} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
