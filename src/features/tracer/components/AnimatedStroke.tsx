import { useEffect, useId, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { StrokeGlyph } from '@/catalog/types';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { getStrokeDurationMs, measureMedianLength } from '../domain/strokeAnimation';

/** Wider than any stroke, so that the line along the median fills the clipping outline. */
const BRUSH_WIDTH = 200;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedStrokeProps {
  glyph: StrokeGlyph;
  strokeIndex: number;
}

/** Draws one stroke from its start to its end, once, on mount. */
export function AnimatedStroke({ glyph, strokeIndex }: AnimatedStrokeProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useId();
  const median = glyph.medians[strokeIndex]!;
  const length = measureMedianLength(median);
  const remainingLength = useSharedValue(length);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: remainingLength.get() }));

  useEffect(() => {
    remainingLength.set(withTiming(0, { duration: getStrokeDurationMs(median) }));
  }, [median, remainingLength]);

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={glyph.strokes[strokeIndex]} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <AnimatedPath
          animatedProps={animatedProps}
          d={`M${median.join('L')}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={BRUSH_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={[length, length]}
        />
      </G>
    </>
  );
}
