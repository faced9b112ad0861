import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions } from 'react-native';

import { READING_COLUMN_WIDTH, SCREEN_PADDING, WIDE_COLUMN_WIDTH } from '../tokens/layout';

/** By default FlashList anchors the visible item, which misplaces a list whose data is replaced. */
const NO_ANCHORING = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Allows a multi-column layout to exceed the width of the reading column. */
  isWide?: boolean;
}

/** The virtualised counterpart of `ScrollContent`. */
export function VirtualList<Item>({
  isWide = false,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const { width } = useWindowDimensions();
  const columnWidth = isWide ? WIDE_COLUMN_WIDTH : READING_COLUMN_WIDTH;
  const paddingHorizontal = Math.max(SCREEN_PADDING, (width - columnWidth) / 2);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={{ paddingHorizontal, paddingVertical: SCREEN_PADDING }}
      {...listProps}
    />
  );
}
