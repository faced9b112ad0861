import { useEffect, useState } from 'react';

import type { StrokeGlyph } from '@/catalog/types';

import { getStrokeDurationMs } from '../domain/strokeAnimation';

const PAUSE_BETWEEN_STROKES_MS = 240;

interface PlaybackState {
  strokeIndex: number;
  status: 'playing' | 'paused' | 'ended';
}

interface StrokePlayback extends PlaybackState {
  playFromStroke: (strokeIndex: number) => void;
  pauseAtStroke: (strokeIndex: number) => void;
}

/** Advances through the strokes of a glyph, starting on mount. */
export function useStrokePlayback({ medians }: StrokeGlyph): StrokePlayback {
  const [state, setState] = useState<PlaybackState>({ strokeIndex: 0, status: 'playing' });

  useEffect(() => {
    const { strokeIndex, status } = state;
    if (status !== 'playing') return undefined;
    const nextState: PlaybackState =
      strokeIndex === medians.length - 1
        ? { strokeIndex, status: 'ended' }
        : { strokeIndex: strokeIndex + 1, status };
    const delayMs = getStrokeDurationMs(medians[strokeIndex]!) + PAUSE_BETWEEN_STROKES_MS;
    const timeoutId = setTimeout(() => setState(nextState), delayMs);
    return () => clearTimeout(timeoutId);
  }, [state, medians]);

  function playFromStroke(strokeIndex: number): void {
    setState({ strokeIndex, status: 'playing' });
  }

  function pauseAtStroke(strokeIndex: number): void {
    setState({ strokeIndex, status: 'paused' });
  }

  return { ...state, playFromStroke, pauseAtStroke };
}
