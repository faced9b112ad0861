import { createAutoScroller } from './createAutoScroller';

function setUpScroller() {
  let lineNumber = 1;
  const scroller = createAutoScroller(() => lineNumber);
  scroller.setVisibleLines([1, 2, 3, 4]);

  function advanceToLine(nextLineNumber) {
    lineNumber = nextLineNumber;
    scroller.handleAdvance();
  }

  return { scroller, advanceToLine, getState: scroller.store.getState };
}

test('a line that is already in view causes no scroll', () => {
  const { advanceToLine, getState } = setUpScroller();

  advanceToLine(2);

  expect(getState().scrollRequestCount).toBe(0);
});

test('reaching the last visible line scrolls', () => {
  const { advanceToLine, getState } = setUpScroller();

  advanceToLine(4);

  expect(getState().scrollRequestCount).toBe(1);
});

test('the list does not scroll during a drag', () => {
  const { scroller, advanceToLine, getState } = setUpScroller();
  scroller.setDragging(true);

  advanceToLine(4);

  expect(getState().scrollRequestCount).toBe(0);
});

test('the list stays where the user scrolled it', () => {
  const { scroller, advanceToLine, getState } = setUpScroller();
  scroller.setVisibleLines([50, 51, 52]);

  advanceToLine(2);

  expect(getState()).toEqual({ isFollowing: false, scrollRequestCount: 0 });
});

test('following resumes when playback reaches the visible lines', () => {
  const { scroller, advanceToLine, getState } = setUpScroller();
  scroller.setVisibleLines([50, 51, 52]);

  advanceToLine(50);

  expect(getState().isFollowing).toBe(true);
});

test('the lines that an automatic scroll passes do not end following', () => {
  const { scroller, advanceToLine, getState } = setUpScroller();
  advanceToLine(50);

  scroller.setVisibleLines([20, 21, 22]);

  expect(getState().isFollowing).toBe(true);
});
