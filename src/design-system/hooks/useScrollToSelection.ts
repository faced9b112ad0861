import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps part of the preceding item visible, which shows that the row scrolls. */
const LEADING_MARGIN = 96;

interface ScrollToSelection<Key> {
  scrollViewRef: RefObject<ScrollView | null>;
  recordItemLayout: (key: Key, event: LayoutChangeEvent) => void;
}

function scrollToItem(scrollView: ScrollView | null, itemX: number, animated: boolean): void {
  scrollView?.scrollTo({ x: Math.max(0, itemX - LEADING_MARGIN), animated });
}

/** Keeps the item with `selectedKey` visible in a horizontal ScrollView. */
export function useScrollToSelection<Key>(selectedKey: Key): ScrollToSelection<Key> {
  const scrollViewRef = useRef<ScrollView>(null);
  const itemOffsets = useRef(new Map<Key, number>());
  // A ref keeps `recordItemLayout` stable, so that memoised items skip a change of selection.
  const selectedKeyRef = useRef(selectedKey);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    selectedKeyRef.current = selectedKey;
    const itemX = itemOffsets.current.get(selectedKey);
    if (itemX !== undefined) scrollToItem(scrollViewRef.current, itemX, !isMotionReduced);
  }, [selectedKey, isMotionReduced]);

  function recordItemLayout(key: Key, { nativeEvent }: LayoutChangeEvent): void {
    itemOffsets.current.set(key, nativeEvent.layout.x);
    if (key === selectedKeyRef.current)
      scrollToItem(scrollViewRef.current, nativeEvent.layout.x, false);
  }

  return { scrollViewRef, recordItemLayout };
}
