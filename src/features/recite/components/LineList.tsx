import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CLASSIC_LINES } from '@/catalog/classicLines';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useSheetSelection } from '@/design-system/hooks/useSheetSelection';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

import type { ReciteController } from '../createReciteController';
import { CurrentLineButton } from './CurrentLineButton';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { useAutoScroller } from '../hooks/useAutoScroller';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 80, minimumViewTime: 0 };

export function LineList({ controller }: { controller: ReciteController }): ReactElement {
  const { listRef, scroller } = useAutoScroller(controller);
  const { isWide } = useWindowLayout();
  // The list opens one line above the current one, which gives the cue for it.
  const [initialIndex] = useState(() => controller.store.getState().lineNumber - 2);
  const { selection, isOpen, openSheet, closeSheet } = useSheetSelection<number>();

  return (
    <>
      <VirtualList
        ref={listRef}
        data={CLASSIC_LINES}
        // The lines rhyme in pairs, so a wide window shows one pair a row.
        isWide={isWide}
        numColumns={isWide ? 2 : 1}
        keyExtractor={({ lineNumber }) => String(lineNumber)}
        renderItem={({ item }) => (
          <View className={isWide ? 'px-3' : 'px-0'}>
            <LineRow
              lineNumber={item.lineNumber}
              controller={controller}
              onShowOptions={openSheet}
            />
          </View>
        )}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          scroller.setVisibleLines(viewableItems.map(({ item }) => item.lineNumber))
        }
        onScrollBeginDrag={() => scroller.setDragging(true)}
        onScrollEndDrag={() => scroller.setDragging(false)}
      />
      <CurrentLineButton scroller={scroller} />
      {selection !== null && (
        <LineSheet
          lineNumber={selection}
          isOpen={isOpen}
          onClose={closeSheet}
          onPlay={controller.playFromLine}
        />
      )}
    </>
  );
}
