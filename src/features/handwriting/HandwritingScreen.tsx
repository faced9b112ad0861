import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchButton } from '@/catalog/components/SearchButton';
import { Button } from '@/design-system/components/Button';
import { QueryContent } from '@/design-system/components/QueryContent';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { DrawingCanvas } from '@/design-system/drawing/DrawingCanvas';
import { DrawingLayout } from '@/design-system/drawing/DrawingLayout';

import { CandidateList } from './components/CandidateList';
import { DrawingTips } from './components/DrawingTips';
import { useRecognizerModel } from './hooks/useRecognizerModel';
import { useStrokeHistory } from './hooks/useStrokeHistory';

export function HandwritingScreen(): ReactElement {
  const { t } = useTranslation('handwriting');
  const modelQuery = useRecognizerModel();
  const { strokes, canUndo, addStroke, clearStrokes, undoChange } = useStrokeHistory();
  // Recognition runs in a deferred render, after the finished stroke is on screen.
  const deferredStrokes = useDeferredValue(strokes);
  const candidates = (
    <QueryContent query={modelQuery} errorTitle={t('unavailable')}>
      {(model) => <CandidateList model={model} strokes={deferredStrokes} />}
    </QueryContent>
  );
  const actions = (
    <>
      <Button
        variant="secondary"
        icon="arrow-undo-outline"
        label={t('undo')}
        disabled={!canUndo}
        onPress={undoChange}
        className="flex-1"
      />
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('clear')}
        disabled={strokes.length === 0}
        onPress={clearStrokes}
        className="flex-1"
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('title')} subtitle={t('subtitle')} actions={<SearchButton />} />
      }
    >
      {modelQuery.isError ? (
        <ScrollContent>{candidates}</ScrollContent>
      ) : (
        <DrawingLayout
          canvasPosition="bottom"
          renderCanvas={(size) => (
            <DrawingCanvas
              label={t('canvas')}
              size={size}
              strokes={strokes}
              onStrokeEnd={addStroke}
            />
          )}
          actions={actions}
        >
          {deferredStrokes.length === 0 ? <DrawingTips /> : candidates}
        </DrawingLayout>
      )}
    </Screen>
  );
}
