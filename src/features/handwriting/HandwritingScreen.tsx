import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchButton } from '@/catalog/components/SearchButton';
import { Button } from '@/design-system/components/Button';
import { QueryContent } from '@/design-system/components/QueryContent';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { DrawingCanvas } from '@/design-system/drawing/DrawingCanvas';
import { DrawingLayout } from '@/design-system/drawing/DrawingLayout';
import type { Point } from '@/design-system/drawing/geometry';

import { CandidateList } from './components/CandidateList';
import { useRecognizerModel } from './hooks/useRecognizerModel';

export function HandwritingScreen(): ReactElement {
  const { t } = useTranslation('handwriting');
  const modelQuery = useRecognizerModel();
  const [strokes, setStrokes] = useState<Point[][]>([]);
  // Recognition runs in a deferred render, after the finished stroke is on screen.
  const recognizedStrokes = useDeferredValue(strokes);
  const buttonProps = {
    variant: 'secondary',
    disabled: strokes.length === 0,
    className: 'flex-1',
  } as const;

  function renderCanvas(size: number): ReactElement {
    return (
      <>
        <DrawingCanvas
          label={t('canvas')}
          size={size}
          strokes={strokes}
          onStrokeEnd={(stroke) => setStrokes((previous) => [...previous, stroke])}
        />
        <View className="flex-row gap-2">
          <Button
            {...buttonProps}
            icon="arrow-undo-outline"
            label={t('undo')}
            onPress={() => setStrokes((previous) => previous.slice(0, -1))}
          />
          <Button
            {...buttonProps}
            icon="trash-outline"
            label={t('clear')}
            onPress={() => setStrokes([])}
          />
        </View>
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} subtitle={t('subtitle')} actions={<SearchButton />} />
      }
    >
      <DrawingLayout canvasPosition="bottom" renderCanvas={renderCanvas}>
        <QueryContent query={modelQuery} errorTitle={t('unavailable')}>
          {(model) => <CandidateList model={model} strokes={recognizedStrokes} />}
        </QueryContent>
      </DrawingLayout>
    </Screen>
  );
}
