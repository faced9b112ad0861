import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/design-system/components/Button';
import { IconButton } from '@/design-system/components/IconButton';
import { DrawingCanvas } from '@/design-system/drawing/DrawingCanvas';
import { DrawingLayout } from '@/design-system/drawing/DrawingLayout';

import { AnimatedStroke } from './AnimatedStroke';
import { GlyphProgress } from './GlyphProgress';
import type { PhaseProps } from './phaseProps';
import { StrokeStatus } from './StrokeStatus';
import { useStrokePlayback } from '../hooks/useStrokePlayback';

export function WatchPhase({ character, glyph, dispatch }: PhaseProps): ReactElement {
  const { t } = useTranslation('tracer');
  const { strokeIndex, animationKey, replayStrokes, showStroke } = useStrokePlayback(glyph);
  const strokeCount = glyph.strokes.length;

  function renderCanvas(size: number): ReactElement {
    return (
      <DrawingCanvas label={t('animation', { character })} size={size}>
        <GlyphProgress glyph={glyph} finishedStrokeCount={strokeIndex} showOutline>
          <AnimatedStroke key={animationKey} glyph={glyph} strokeIndex={strokeIndex} />
        </GlyphProgress>
      </DrawingCanvas>
    );
  }

  return (
    <DrawingLayout canvasPosition="top" renderCanvas={renderCanvas}>
      <StrokeStatus strokeIndex={strokeIndex} strokeCount={strokeCount} message={t('watchHint')}>
        <View className="flex-row items-center justify-center gap-3">
          <IconButton
            icon="play-skip-back"
            label={t('previousStroke')}
            disabled={strokeIndex === 0}
            onPress={() => showStroke(strokeIndex - 1)}
          />
          <Button variant="secondary" icon="refresh" label={t('replay')} onPress={replayStrokes} />
          <IconButton
            icon="play-skip-forward"
            label={t('nextStroke')}
            disabled={strokeIndex === strokeCount - 1}
            onPress={() => showStroke(strokeIndex + 1)}
          />
        </View>
        <Button
          icon="brush-outline"
          label={t('start')}
          onPress={() => dispatch({ type: 'setPhase', phase: 'trace' })}
        />
      </StrokeStatus>
    </DrawingLayout>
  );
}
