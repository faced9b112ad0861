import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { createInkPath } from './createInkPath';
import type { Point } from './geometry';
import { PracticeGrid } from '../components/PracticeGrid';
import { useTheme } from '../theme/ThemeContext';

/** Canvas coordinates run from 0 to this value, y down, at any size on screen. */
const CANVAS_EXTENT = 1024;
const VIEW_BOX = `0 0 ${CANVAS_EXTENT} ${CANVAS_EXTENT}`;
const INK_PROPS = {
  fill: 'none',
  strokeWidth: 28,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DrawingCanvasProps {
  label: string;
  size: number;
  /** The finished strokes that stay visible. */
  strokes?: readonly (readonly Point[])[];
  /** The canvas accepts no input without this callback. */
  onStrokeEnd?: (stroke: Point[]) => void;
  /** SVG elements in canvas coordinates, drawn under the ink. */
  children?: ReactNode;
}

/** The stroke in progress is drawn on the UI thread, so work in `onStrokeEnd` never delays ink. */
export function DrawingCanvas({
  label,
  size,
  strokes,
  onStrokeEnd,
  children,
}: DrawingCanvasProps): ReactElement {
  const { colors } = useTheme();
  const activePoints = useSharedValue<Point[]>([]);
  const isDrawing = useSharedValue(false);
  const finishedPath = useMemo(() => strokes?.map(createInkPath).join(''), [strokes]);
  const activePathProps = useAnimatedProps(() => ({
    // An empty path would leave the previous native path in place.
    d: createInkPath(activePoints.get()) || 'M-100 -100',
  }));

  function addPoint({ x, y }: { x: number; y: number }): void {
    'worklet';
    const scale = CANVAS_EXTENT / size;
    activePoints.set([...activePoints.get(), [Math.round(x * scale), Math.round(y * scale)]]);
  }

  function clearFinishedInk(): void {
    'worklet';
    if (!isDrawing.get()) activePoints.set([]);
  }

  function finishStroke(stroke: Point[]): void {
    onStrokeEnd?.(stroke);
    requestAnimationFrame(() => scheduleOnUI(clearFinishedInk));
  }

  const gesture = Gesture.Pan()
    .withTestId('drawing')
    .enabled(onStrokeEnd !== undefined)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      isDrawing.set(true);
      activePoints.set([]);
      addPoint(event);
    })
    .onStart(addPoint)
    .onUpdate(addPoint)
    .onFinalize(() => {
      if (!isDrawing.get()) return;
      isDrawing.set(false);
      scheduleOnRN(finishStroke, activePoints.get());
    });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false}>
        <PracticeGrid size={size}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            {children}
            {finishedPath ? (
              <Path d={finishedPath} stroke={colors.foreground} {...INK_PROPS} />
            ) : null}
          </Svg>
          {/* A separate Svg, because each change redraws all the elements of its Svg. */}
          <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
            <AnimatedPath
              animatedProps={activePathProps}
              stroke={colors.foreground}
              {...INK_PROPS}
            />
          </Svg>
        </PracticeGrid>
      </View>
    </GestureDetector>
  );
}
