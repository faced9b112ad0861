import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TransportControls } from '@/speech/components/TransportControls';
import { usePlayback, useSpeechEngine } from '@/speech/SpeechContext';
import { CLASSIC_LINE_COUNT } from '@/user-data/settings';

import type { ReciteController } from '../createReciteController';

const WHOLE_TEXT = { first: 1, last: CLASSIC_LINE_COUNT };

/** Previous and Next stop at the bounds of the range, because a seek outside it would end the loop. */
export function LineTransport({
  controller: { ownerId, store, startPlayback, seekToLine },
}: {
  controller: ReciteController;
}): ReactElement {
  const { pausePlayback } = useSpeechEngine();
  const lineNumber = useStore(store, (state) => state.lineNumber);
  const { first, last } = useStore(store, (state) => state.range ?? WHOLE_TEXT);
  const isPlaying = usePlayback((state) => state.isPlaying && state.item?.ownerId === ownerId);

  return (
    <TransportControls
      unit="line"
      size="large"
      index={lineNumber - first}
      count={last - first + 1}
      isPlaying={isPlaying}
      onPlay={startPlayback}
      onPause={pausePlayback}
      onSeek={(index) => seekToLine(first + index)}
    />
  );
}
