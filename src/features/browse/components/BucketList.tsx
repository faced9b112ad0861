import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { listBuckets, type Bucket } from '@/catalog/buckets';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { WIDE_COLUMN_WIDTH } from '@/design-system/tokens/layout';
import type { BrowseDimension } from '@/routes/dimensions';

import { BucketCard } from './BucketCard';
import { DimensionFootnote } from './DimensionFootnote';

/** The approximate height of the header, the chips, the footnote and the tab bar. */
const BARS_HEIGHT = 220;
/** About one card, because a change of dimension also renders each card outside the viewport. */
const DRAW_DISTANCE = 130;

/** One list serves all dimensions, so that FlashList recycles its cards when `dimension` changes. */
export function BucketList({ dimension }: { dimension: BrowseDimension }): ReactElement {
  const { script } = useTheme();
  const { width, height, isWide } = useWindowLayout();
  const listRef = useRef<FlashListRef<Bucket>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [dimension]);

  const buckets = listBuckets(dimension, script);
  const columnCount = isWide ? 2 : 1;
  // The cards share the window, so a dimension with few buckets previews more surnames of each.
  const cardArea = {
    width: Math.min(width, WIDE_COLUMN_WIDTH) / columnCount,
    height: (height - BARS_HEIGHT) / Math.ceil(buckets.length / columnCount),
  };

  return (
    <VirtualList
      key={columnCount}
      ref={listRef}
      isWide
      data={buckets}
      drawDistance={DRAW_DISTANCE}
      numColumns={columnCount}
      ListHeaderComponent={<DimensionFootnote dimension={dimension} />}
      renderItem={({ item: bucket, index }) => (
        <View className={clsx('flex-1 pb-2', isWide && (index % 2 === 0 ? 'pr-1' : 'pl-1'))}>
          <BucketCard bucket={bucket} area={cardArea} />
        </View>
      )}
    />
  );
}
