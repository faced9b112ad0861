import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { convertToCanvasPoints } from '@/catalog/glyphGeometry';
import { Button } from '@/design-system/components/Button';
import { DrawingCanvas } from '@/design-system/drawing/DrawingCanvas';
import { DrawingLayout } from '@/design-system/drawing/DrawingLayout';
import type { Point } from '@/design-system/drawing/geometry';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useServices } from '@/platform/ServicesContext';

import { AnimatedStroke } from './AnimatedStroke';
import { GlyphProgress } from './GlyphProgress';
import type { PhaseProps } from './phaseProps';
import { StrokeStatus } from './StrokeStatus';
import { createStrokeShape, matchStroke } from '../domain/matchStroke';
import { HINT_MISS_COUNT } from '../domain/tracerState';

const START_MARKER_PROPS = { r: 30, strokeWidth: 14 };
const FEEDBACK_COLORS = {
  none: 'foregroundMuted',
  correct: 'positive',
  incorrect: 'negative',
  reversed: 'negative',
  hint: 'accent',
} as const;

export function TracePhase({ character, glyph, state, dispatch }: PhaseProps): ReactElement {
  const { t } = useTranslation('tracer');
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const references = useMemo(
    () => glyph.medians.map(convertToCanvasPoints).map(createStrokeShape),
    [glyph],
  );
  const { strokeIndex, missCount, lastMatchResult, showOutline } = state;
  const strokeCount = references.length;
  const showHint = missCount >= HINT_MISS_COUNT;
  const feedback =
    showHint && lastMatchResult === 'incorrect' ? 'hint' : (lastMatchResult ?? 'none');
  const [startX, startY] = glyph.medians[strokeIndex]![0]!;

  function attemptStroke(stroke: Point[]): void {
    const matchResult = matchStroke(stroke, references, strokeIndex);
    playHaptic(matchResult === 'correct' ? 'selection' : 'error');
    dispatch({ type: 'attemptStroke', matchResult, strokeCount });
  }

  function renderCanvas(size: number): ReactElement {
    return (
      <DrawingCanvas label={t('canvas', { character })} size={size} onStrokeEnd={attemptStroke}>
        <GlyphProgress glyph={glyph} finishedStrokeCount={strokeIndex} showOutline={showOutline}>
          {showHint && <AnimatedStroke key={missCount} glyph={glyph} strokeIndex={strokeIndex} />}
          {(showHint || lastMatchResult === 'reversed') && (
            <Circle
              cx={startX}
              cy={startY}
              fill={colors.card}
              stroke={colors.accent}
              {...START_MARKER_PROPS}
            />
          )}
        </GlyphProgress>
      </DrawingCanvas>
    );
  }

  return (
    <DrawingLayout canvasPosition="top" renderCanvas={renderCanvas}>
      <StrokeStatus
        strokeIndex={strokeIndex}
        strokeCount={strokeCount}
        message={t(`feedback.${feedback}`)}
        messageColor={FEEDBACK_COLORS[feedback]}
      >
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            icon="eye-outline"
            label={t('watch')}
            onPress={() => dispatch({ type: 'setPhase', phase: 'watch' })}
            className="grow"
          />
          <Button
            variant="secondary"
            icon="play-skip-forward-outline"
            label={t('skip')}
            onPress={() => dispatch({ type: 'skipStroke', strokeCount })}
            className="grow"
          />
        </View>
      </StrokeStatus>
    </DrawingLayout>
  );
}
