import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { convertToCanvasPoints } from '@/catalog/glyphGeometry';
import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { IconButton } from '@/design-system/components/IconButton';
import { DrawingCanvas } from '@/design-system/drawing/DrawingCanvas';
import { DrawingLayout } from '@/design-system/drawing/DrawingLayout';
import type { Point } from '@/design-system/drawing/geometry';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';
import { useServices } from '@/platform/ServicesContext';

import { AnimatedStroke } from './AnimatedStroke';
import { GlyphProgress } from './GlyphProgress';
import type { PhaseProps } from './phaseProps';
import { StartMarker } from './StartMarker';
import { StrokeHeading } from './StrokeHeading';
import { StrokeOrderDiagram } from './StrokeOrderDiagram';
import { createStrokeShape, matchStroke } from '../domain/matchStroke';
import { getCurrentProgress, getFeedback, HINT_MISS_COUNT } from '../domain/tracerState';

const FEEDBACK_COLORS = {
  none: 'foregroundMuted',
  correct: 'positive',
  incorrect: 'negative',
  reversed: 'negative',
  beforeHint: 'negative',
  hint: 'accent',
} as const;

export function TracePhase({ character, glyph, state, dispatch }: PhaseProps): ReactElement {
  const { t } = useTranslation(['tracer', 'common']);
  const { playHaptic } = useServices();
  const { characterIndex, missCount, showOutline } = state;
  const strokeIndex = getCurrentProgress(state).outcomes.length;
  const strokeCount = glyph.strokes.length;
  const showHint = missCount >= HINT_MISS_COUNT;
  const feedback = getFeedback(state);
  const position = t('strokePosition', { number: strokeIndex + 1, count: strokeCount });
  const message = t(`feedback.${feedback}`);
  useAnnouncement(`${message} ${position}`);

  function attemptStroke(stroke: Point[]): void {
    const references = glyph.medians.map(convertToCanvasPoints).map(createStrokeShape);
    const matchResult = matchStroke(stroke, references, strokeIndex);
    playHaptic(matchResult === 'correct' ? 'selection' : 'error');
    dispatch({ type: 'attemptStroke', matchResult, strokeCount });
  }

  function renderCanvas(size: number): ReactElement {
    return (
      <DrawingCanvas label={t('canvas', { character })} size={size} onStrokeEnd={attemptStroke}>
        <GlyphProgress glyph={glyph} finishedStrokeCount={strokeIndex} showOutline={showOutline}>
          {showHint && <AnimatedStroke key={missCount} glyph={glyph} strokeIndex={strokeIndex} />}
          {(showHint || feedback === 'reversed') && (
            <StartMarker median={glyph.medians[strokeIndex]!} />
          )}
        </GlyphProgress>
      </DrawingCanvas>
    );
  }

  const actions = (
    <>
      <IconButton
        icon={showOutline ? 'eye-off-outline' : 'eye-outline'}
        label={t(showOutline ? 'hideOutline' : 'showOutline')}
        onPress={() => dispatch({ type: 'toggleOutline' })}
      />
      <Button
        variant="secondary"
        icon="play-outline"
        label={t('watch')}
        onPress={() => dispatch({ type: 'watchCharacter', characterIndex })}
        className="flex-1"
      />
    </>
  );

  return (
    <DrawingLayout canvasPosition="top" renderCanvas={renderCanvas} actions={actions}>
      <View>
        <StrokeHeading title={position}>
          <Button
            variant="text"
            icon="play-skip-forward-outline"
            label={t('common:skip')}
            aria-label={t('skip')}
            onPress={() => dispatch({ type: 'skipStroke', strokeCount })}
          />
        </StrokeHeading>
        <AppText color={FEEDBACK_COLORS[feedback]}>{message}</AppText>
      </View>
      <StrokeOrderDiagram glyph={glyph} strokeIndex={strokeIndex} hideRemaining />
    </DrawingLayout>
  );
}
