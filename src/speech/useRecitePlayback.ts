import { useShallow } from 'zustand/react/shallow';

import { usePlayback } from './SpeechContext';

export interface RecitePlayback {
  lineNumber: number;
  isPlaying: boolean;
}

/** Returns the line that Recite is playing or paused at, or `null` once playback has ended. */
export function useRecitePlayback(): RecitePlayback | null {
  return usePlayback(
    useShallow(({ item, isPlaying }) =>
      item?.position.kind === 'line' ? { lineNumber: item.position.lineNumber, isPlaying } : null,
    ),
  );
}
