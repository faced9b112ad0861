import { createStore, type StoreApi } from 'zustand/vanilla';

interface AutoScrollState {
  /** False while the user has scrolled the current line out of view. */
  isFollowing: boolean;
  /** Increases each time that the list must scroll to the current line. */
  scrollRequestCount: number;
}

export interface AutoScroller {
  store: StoreApi<AutoScrollState>;
  setDragging: (isDragging: boolean) => void;
  /** `lineNumbers` is ascending. */
  setVisibleLines: (lineNumbers: readonly number[]) => void;
  /** Handles the advance of playback to another line. */
  handleAdvance: () => void;
  /** Brings the current line into view and follows it from then on. */
  followCurrentLine: () => void;
}

/** Decides when the list scrolls to the current line. It never overrides a scroll by the user. */
export function createAutoScroller(getCurrentLineNumber: () => number): AutoScroller {
  const store = createStore<AutoScrollState>(() => ({ isFollowing: true, scrollRequestCount: 0 }));
  let visibleLineNumbers: readonly number[] = [];
  let isDragging = false;
  // The list starts with a scroll to its initial line.
  let isScrollPending = true;

  const isCurrentLineVisible = (): boolean => visibleLineNumbers.includes(getCurrentLineNumber());

  function followCurrentLine(): void {
    store.setState({ isFollowing: true });
    isScrollPending = !isCurrentLineVisible();
    if (isScrollPending || getCurrentLineNumber() === visibleLineNumbers.at(-1))
      store.setState((state) => ({ scrollRequestCount: state.scrollRequestCount + 1 }));
  }

  function updateFollowing(): void {
    if (isCurrentLineVisible() || isDragging) isScrollPending = false;
    store.setState({ isFollowing: isCurrentLineVisible() || isScrollPending });
  }

  return {
    store,
    followCurrentLine,
    setDragging: (value) => {
      isDragging = value;
      updateFollowing();
    },
    setVisibleLines: (lineNumbers) => {
      visibleLineNumbers = lineNumbers;
      updateFollowing();
    },
    handleAdvance: () => {
      if (store.getState().isFollowing && !isDragging) followCurrentLine();
      else updateFollowing();
    },
  };
}
