import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CLASSIC_LINES } from '@/catalog/classicLines';
import { VirtualList } from '@/design-system/components/VirtualList';
import { useSheetSelection } from '@/design-system/hooks/useSheetSelection';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

import type { ReciteController } from '../createReciteController';
import { CurrentLineButton } from './CurrentLineButton';
import { LineRow } from './LineRow';
import { LineScaleProvider } from './LineScaleProvider';
import { LineSheet } from './LineSheet';
import { useAutoScroller } from '../hooks/useAutoScroller';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 80, minimumViewTime: 0 };

export function LineList({ controller }: { controller: ReciteController }): ReactElement {
  const { listRef, scroller } = useAutoScroller(controller);
  const { isWide } = useWindowLayout();
  // The lines rhyme in pairs, so a wide window shows one pair a row.
  const linesPerRow = isWide ? 2 : 1;
  // The list opens one row above the current line, so that the preceding line is visible.
  const [initialIndex] = useState(() => controller.store.getState().lineNumber - 1 - linesPerRow);
  const { selection, isOpen, openSheet, closeSheet } = useSheetSelection<number>();

  return (
    <>
      <LineScaleProvider linesPerRow={linesPerRow}>
        <VirtualList
          ref={listRef}
          data={CLASSIC_LINES}
          isWide={isWide}
          numColumns={linesPerRow}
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
          initialScrollIndex={initialIndex >= linesPerRow ? initialIndex : undefined}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems }) =>
            scroller.setVisibleLines(viewableItems.map(({ item }) => item.lineNumber))
          }
          onScrollBeginDrag={() => scroller.setDragging(true)}
          onScrollEndDrag={() => scroller.setDragging(false)}
          // The last line can scroll clear of CurrentLineButton.
          ListFooterComponent={<View className="h-14" />}
        />
      </LineScaleProvider>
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
