import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { listFavouriteSurnameIds } from '@/user-data/favourites';
import { useUserData, useUserDataStore } from '@/user-data/hooks';
import { countKnownSurnames } from '@/user-data/progress';

export function DataOverviewCard(): ReactElement {
  const { t, i18n } = useTranslation('dataHub');
  const isCompact = useIsCompact();
  const isPersistent = useStore(useUserDataStore(), (state) => state.isPersistent);
  const favourites = useUserData((data) => data.favourites);
  const favouriteCount = listFavouriteSurnameIds(favourites.values()).length;
  const noteCount = useUserData((data) => data.notes.size);
  const progress = useUserData((data) => data.progress);
  const readCount = useUserData((data) => data.reads.size);
  const totals = [
    { label: t('collection.favourites'), count: favouriteCount },
    { label: t('collection.notes'), count: noteCount },
    { label: t('overview.known'), count: countKnownSurnames(progress) },
    { label: t('collection.reads'), count: readCount },
  ];

  return (
    <View className="gap-3 rounded-lg bg-feature p-4">
      <AppText role="heading" variant="overline" color="onFeatureAccent">
        {t('overview.title')}
      </AppText>
      <View className="flex-row flex-wrap gap-y-3">
        {totals.map(({ label, count }) => (
          <View key={label} accessible className={clsx('pr-2', isCompact ? 'w-1/2' : 'grow')}>
            <AppText variant="title" color="onFeature">
              {count.toLocaleString(i18n.language)}
            </AppText>
            <AppText variant="caption" color="onFeatureMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View className="flex-row items-center gap-2 border-t border-featureOutline pt-3">
        <Icon
          name={isPersistent ? 'lock-closed-outline' : 'warning-outline'}
          size="small"
          color="onFeatureMuted"
        />
        <AppText variant="label" color="onFeatureMuted" className="flex-1">
          {t(isPersistent ? 'overview.privacy' : 'overview.savingDisabled')}
        </AppText>
      </View>
    </View>
  );
}
