import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createInkPath } from './createInkPath';
import { CANVAS_EXTENT, type Point, type Vector } from './geometry';

interface InkGesture {
  gesture: PanGesture;
  /** The SVG path of the strokes that `onStrokeEnd` has not handled yet. */
  pendingPath: DerivedValue<string>;
}

/**
 * Records strokes on the UI thread. A finished stroke stays in `pendingPath` until React has
 * committed the result of `onStrokeEnd`, so a busy JavaScript thread neither delays nor hides ink.
 */
export function useInkGesture(size: number, onStrokeEnd?: (stroke: Point[]) => void): InkGesture {
  const activePoints = useSharedValue<Point[]>([]);
  const finishedPaths = useSharedValue<string[]>([]);
  const [handledStrokeCount, setHandledStrokeCount] = useState(0);
  const pendingPath = useDerivedValue(
    () =>
      finishedPaths.get().slice(handledStrokeCount).join('') + createInkPath(activePoints.get()),
  );

  function handleStroke(stroke: Point[]): void {
    onStrokeEnd?.(stroke);
    setHandledStrokeCount((count) => count + 1);
  }

  function addPoint({ x, y }: Vector): void {
    'worklet';
    const scale = CANVAS_EXTENT / size;
    activePoints.set([...activePoints.get(), [Math.round(x * scale), Math.round(y * scale)]]);
  }

  function finishStroke(): void {
    'worklet';
    const stroke = activePoints.get();
    if (stroke.length === 0) return;
    finishedPaths.set([...finishedPaths.get(), createInkPath(stroke)]);
    activePoints.set([]);
    scheduleOnRN(handleStroke, stroke);
  }

  // A tap never activates the gesture, so a stroke runs from onBegin to onFinalize.
  const gesture = Gesture.Pan()
    .withTestId('drawing')
    .enabled(onStrokeEnd !== undefined)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onStart(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);

  return { gesture, pendingPath };
}
