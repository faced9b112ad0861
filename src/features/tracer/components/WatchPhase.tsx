import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/design-system/components/Button';
import { IconButton } from '@/design-system/components/IconButton';
import { DrawingCanvas } from '@/design-system/drawing/DrawingCanvas';
import { DrawingLayout } from '@/design-system/drawing/DrawingLayout';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';

import { AnimatedStroke } from './AnimatedStroke';
import { GlyphProgress } from './GlyphProgress';
import type { PhaseProps } from './phaseProps';
import { StartMarker } from './StartMarker';
import { StrokeHeading } from './StrokeHeading';
import { StrokeOrderDiagram } from './StrokeOrderDiagram';
import { useStrokePlayback } from '../hooks/useStrokePlayback';

export function WatchPhase({ character, glyph, dispatch }: PhaseProps): ReactElement {
  const { t } = useTranslation('tracer');
  const { strokeIndex, status, playFromStroke, pauseAtStroke } = useStrokePlayback(glyph);
  const strokeCount = glyph.strokes.length;
  const isLastStroke = strokeIndex === strokeCount - 1;
  const position = t('strokePosition', { number: strokeIndex + 1, count: strokeCount });
  useAnnouncement(status === 'paused' ? position : null);

  function renderCanvas(size: number): ReactElement {
    return (
      <DrawingCanvas label={t('animation', { character })} size={size}>
        {status === 'ended' ? (
          <GlyphProgress glyph={glyph} finishedStrokeCount={strokeCount} showOutline={false} />
        ) : (
          <GlyphProgress glyph={glyph} finishedStrokeCount={strokeIndex} showOutline>
            <AnimatedStroke key={strokeIndex} glyph={glyph} strokeIndex={strokeIndex} />
            <StartMarker median={glyph.medians[strokeIndex]!} />
          </GlyphProgress>
        )}
      </DrawingCanvas>
    );
  }

  function renderPlaybackButton(): ReactElement {
    if (status === 'playing') {
      return (
        <IconButton icon="pause" label={t('pause')} onPress={() => pauseAtStroke(strokeIndex)} />
      );
    }
    if (isLastStroke) {
      return <IconButton icon="refresh" label={t('replay')} onPress={() => playFromStroke(0)} />;
    }
    return (
      <IconButton icon="play" label={t('play')} onPress={() => playFromStroke(strokeIndex + 1)} />
    );
  }

  const actions = (
    <>
      {renderPlaybackButton()}
      <Button
        icon="brush-outline"
        label={t('start')}
        onPress={() => dispatch({ type: 'startTracing' })}
        className="flex-1"
      />
    </>
  );

  return (
    <DrawingLayout canvasPosition="top" renderCanvas={renderCanvas} actions={actions}>
      <View className="gap-3">
        <StrokeHeading title={position}>
          <IconButton
            icon="chevron-back"
            label={t('previousStroke')}
            disabled={strokeIndex === 0}
            onPress={() => pauseAtStroke(strokeIndex - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('nextStroke')}
            disabled={isLastStroke}
            onPress={() => pauseAtStroke(strokeIndex + 1)}
          />
        </StrokeHeading>
        <StrokeOrderDiagram glyph={glyph} strokeIndex={strokeIndex} onSelect={pauseAtStroke} />
      </View>
    </DrawingLayout>
  );
}
