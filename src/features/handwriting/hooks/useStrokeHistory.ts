import { useState } from 'react';

import type { Point } from '@/design-system/drawing/geometry';

interface Snapshot {
  strokes: Point[][];
  previous: Snapshot | null;
}

interface StrokeHistory {
  strokes: Point[][];
  canUndo: boolean;
  addStroke: (stroke: Point[]) => void;
  clearStrokes: () => void;
  /** Reverts the last `addStroke` or `clearStrokes`. */
  undoChange: () => void;
}

export function useStrokeHistory(): StrokeHistory {
  const [snapshot, setSnapshot] = useState<Snapshot>({ strokes: [], previous: null });
  return {
    strokes: snapshot.strokes,
    canUndo: snapshot.previous !== null,
    addStroke: (stroke) =>
      setSnapshot((previous) => ({ strokes: [...previous.strokes, stroke], previous })),
    clearStrokes: () => setSnapshot((previous) => ({ strokes: [], previous })),
    undoChange: () => setSnapshot((current) => current.previous ?? current),
  };
}
