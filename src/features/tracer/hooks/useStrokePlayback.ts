import { useEffect, useState } from 'react';

import type { StrokeGlyph } from '@/catalog/types';

import { getStrokeDurationMs } from '../domain/strokeAnimation';

const PAUSE_BETWEEN_STROKES_MS = 240;

interface StrokePlayback {
  strokeIndex: number;
  /** Changes whenever the animation of the current stroke must start again. */
  animationKey: string;
  replayStrokes: () => void;
  showStroke: (strokeIndex: number) => void;
}

/** Advances through the strokes of `glyph` until the last, or until the user selects one. */
export function useStrokePlayback({ medians }: StrokeGlyph): StrokePlayback {
  const [strokeIndex, setStrokeIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(true);
  const [replayCount, setReplayCount] = useState(0);

  useEffect(() => {
    if (!isPlaying || strokeIndex === medians.length - 1) return undefined;
    const delayMs = getStrokeDurationMs(medians[strokeIndex]!) + PAUSE_BETWEEN_STROKES_MS;
    const timeoutId = setTimeout(() => setStrokeIndex(strokeIndex + 1), delayMs);
    return () => clearTimeout(timeoutId);
  }, [isPlaying, strokeIndex, medians, replayCount]);

  return {
    strokeIndex,
    animationKey: `${replayCount}:${strokeIndex}`,
    replayStrokes: () => {
      setStrokeIndex(0);
      setIsPlaying(true);
      setReplayCount(replayCount + 1);
    },
    showStroke: (index) => {
      setStrokeIndex(index);
      setIsPlaying(false);
    },
  };
}
