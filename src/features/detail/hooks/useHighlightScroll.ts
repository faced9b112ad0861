import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** After a drag, automatic scrolling is suspended for this duration. */
const DRAG_COOLDOWN_MS = 8000;
const SCROLL_MARGIN = 48;

interface HighlightScroll {
  viewportRef: RefObject<View | null>;
  /** For the first view of the scrolling content. */
  contentStartRef: RefObject<View | null>;
  handleDragStart: () => void;
  handleDragEnd: () => void;
  scrollIntoView: (view: View) => Promise<void>;
}

function measureEdges(view: View): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

export function useHighlightScroll(scrollViewRef: RefObject<ScrollView | null>): HighlightScroll {
  const viewportRef = useRef<View>(null);
  const contentStartRef = useRef<View>(null);
  const resumeTimeRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  async function scrollIntoView(view: View): Promise<void> {
    if (!viewportRef.current || !contentStartRef.current || Date.now() < resumeTimeRef.current)
      return;
    const [target, viewport, contentStart] = await Promise.all([
      measureEdges(view),
      measureEdges(viewportRef.current),
      measureEdges(contentStartRef.current),
    ]);
    if (target.top >= viewport.top && target.bottom <= viewport.bottom) return;
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, target.top - contentStart.top - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }

  return {
    viewportRef,
    contentStartRef,
    scrollIntoView,
    handleDragStart: () => {
      resumeTimeRef.current = Infinity;
    },
    handleDragEnd: () => {
      resumeTimeRef.current = Date.now() + DRAG_COOLDOWN_MS;
    },
  };
}
