import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { listBuckets, type Bucket } from '@/catalog/buckets';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { WIDE_COLUMN_WIDTH } from '@/design-system/tokens/layout';
import type { BrowseDimension } from '@/routes/dimensions';
import { useOpenDetail } from '@/routes/useOpenDetail';

import { BucketCard } from './BucketCard';
import { DimensionFootnote } from './DimensionFootnote';

/** One list serves all dimensions, so that FlashList recycles its cards when `dimension` changes. */
export const BucketList = memo(function BucketList({
  dimension,
}: {
  dimension: BrowseDimension;
}): ReactElement {
  const { script } = useTheme();
  const { width, isWide } = useWindowLayout();
  const navigation = useNavigation();
  const openDetail = useOpenDetail(dimension);
  const buckets = useMemo(() => listBuckets(dimension, script), [dimension, script]);
  const listRef = useRef<FlashListRef<Bucket>>(null);
  const columnCount = isWide ? 2 : 1;

  useEffect(() => listRef.current?.scrollToTop(), [dimension]);

  return (
    <VirtualList
      key={columnCount}
      ref={listRef}
      isWide
      data={buckets}
      numColumns={columnCount}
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
  );
});
