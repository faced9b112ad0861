import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { createInkPath } from './createInkPath';
import { CANVAS_VIEW_BOX, type Point } from './geometry';
import { useInkGesture } from './useInkGesture';
import { PracticeGrid } from '../components/PracticeGrid';
import { useTheme } from '../theme/ThemeContext';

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

export function DrawingCanvas({
  label,
  size,
  strokes,
  onStrokeEnd,
  children,
}: DrawingCanvasProps): ReactElement {
  const { colors } = useTheme();
  const { gesture, pendingPath } = useInkGesture(size, onStrokeEnd);
  const finishedPath = strokes?.map(createInkPath).join('');
  const pendingPathProps = useAnimatedProps(() => ({
    // An empty path would leave the previous native path in place.
    d: pendingPath.get() || 'M-100 -100',
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false}>
        <PracticeGrid size={size}>
          <Svg width={size} height={size} viewBox={CANVAS_VIEW_BOX}>
            {children}
            {finishedPath ? (
              <Path d={finishedPath} stroke={colors.foreground} {...INK_PROPS} />
            ) : null}
          </Svg>
          {/* A separate Svg, because each change redraws all the elements of its Svg. */}
          <Svg width={size} height={size} viewBox={CANVAS_VIEW_BOX} style={StyleSheet.absoluteFill}>
            <AnimatedPath
              animatedProps={pendingPathProps}
              stroke={colors.foreground}
              {...INK_PROPS}
            />
          </Svg>
        </PracticeGrid>
      </View>
    </GestureDetector>
  );
}
