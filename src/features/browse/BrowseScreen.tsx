import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listBuckets } from '@/catalog/buckets';
import { SearchButton } from '@/catalog/components/SearchButton';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { WIDE_COLUMN_WIDTH } from '@/design-system/tokens/layout';
import { BROWSE_DIMENSIONS } from '@/routes/dimensions';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useSettingControl } from '@/user-data/hooks';
import { SURNAME_COUNT } from '@/user-data/settings';

import { BucketCard } from './components/BucketCard';
import { DimensionFootnote } from './components/DimensionFootnote';

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation(['browse', 'catalog', 'common']);
  const { script } = useTheme();
  const { width, isWide } = useWindowLayout();
  const navigation = useNavigation();
  const dimensionControl = useSettingControl('browseDimension');
  const dimension = dimensionControl.value;
  const openDetail = useOpenDetail(dimension);
  const buckets = useMemo(() => listBuckets(dimension, script), [dimension, script]);
  const columnCount = isWide ? 2 : 1;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common:tabs.Browse')}
          subtitle={t('catalog:surnameCount', { count: SURNAME_COUNT })}
          leading={null}
          actions={<SearchButton />}
        />
      }
    >
      <View className="pt-2">
        <ChipGroup
          isScrollable
          label={t('dimensionLabel')}
          options={BROWSE_DIMENSIONS.map((value) => ({
            value,
            label: t(`catalog:dimension.${value}`),
          }))}
          {...dimensionControl}
        />
      </View>
      <VirtualList
        key={`${dimension}-${columnCount}`}
        isWide
        data={buckets}
        numColumns={columnCount}
        keyExtractor={({ bucketKey }) => bucketKey}
        ListHeaderComponent={<DimensionFootnote dimension={dimension} />}
        renderItem={({ item: bucket, index }) => (
          <View className={clsx('flex-1 pb-2', isWide && (index % 2 === 0 ? 'pr-1' : 'pl-1'))}>
            <BucketCard
              bucket={bucket}
              columnWidth={Math.min(width, WIDE_COLUMN_WIDTH) / columnCount}
              onOpenBucket={() =>
                navigation.navigate('Bucket', { dimension, bucketKey: bucket.bucketKey })
              }
              onOpenSurname={openDetail}
            />
          </View>
        )}
      />
    </Screen>
  );
}
