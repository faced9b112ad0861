import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ClassicLine } from '@/catalog/types';
import { subscribeToForeground } from '@/platform/subscribeToForeground';

import { createAutoScroller, type AutoScroller } from '../createAutoScroller';
import type { ReciteController } from '../createReciteController';

/** The fraction of the free height of the viewport that is above the current line after a scroll. */
const VIEW_POSITION = 0.2;

interface AutoScroll {
  listRef: RefObject<FlashListRef<ClassicLine> | null>;
  scroller: AutoScroller;
}

/** Subscribes outside rendering, so that a line change does not re-render the list. */
export function useAutoScroller({ store }: ReciteController): AutoScroll {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ClassicLine>>(null);
  const [scroller] = useState(() => createAutoScroller(() => store.getState().lineNumber));

  useEffect(
    () =>
      scroller.store.subscribe((state, previous) => {
        if (state.scrollRequestCount === previous.scrollRequestCount) return;
        // In the background FlashList would record an offset that its scroll view never reaches.
        if (AppState.currentState === 'background') return;
        void listRef.current?.scrollToIndex({
          index: store.getState().lineNumber - 1,
          viewPosition: VIEW_POSITION,
          animated: !isMotionReduced,
        });
      }),
    [store, scroller, isMotionReduced],
  );

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.seekCount !== previous.seekCount) scroller.followCurrentLine();
        else if (state.lineNumber !== previous.lineNumber) scroller.handleAdvance();
      }),
    [store, scroller],
  );

  useEffect(() => subscribeToForeground(scroller.handleAdvance), [scroller]);

  return { listRef, scroller };
}
