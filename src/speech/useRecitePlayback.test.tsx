import { renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { SpeechContext } from './SpeechContext';
import { useRecitePlayback } from './useRecitePlayback';

const LINE_ITEM = { position: { kind: 'line', lineNumber: 20 } };

test.each([
  ['a line plays', { item: LINE_ITEM, isPlaying: true }, { lineNumber: 20, isPlaying: true }],
  ['a line is paused', { item: LINE_ITEM, isPlaying: false }, { lineNumber: 20, isPlaying: false }],
  ['an entry plays', { item: { position: { kind: 'paragraph' } }, isPlaying: true }, null],
  ['playback has ended', { item: null, isPlaying: false }, null],
])('the recitation state when %s', (_description, state, expectedPlayback) => {
  const engine = { store: createStore(() => state) };

  const { result } = renderHook(useRecitePlayback, {
    wrapper: ({ children }) => <SpeechContext value={engine}>{children}</SpeechContext>,
  });

  expect(result.current).toEqual(expectedPlayback);
});
