import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StrokeGlyph } from '@/catalog/types';
import { DeferredMount } from '@/design-system/components/DeferredMount';

import { StrokeStep } from './StrokeStep';

interface StrokeOrderDiagramProps {
  glyph: StrokeGlyph;
  strokeIndex: number;
  /** Shows only the numbers of the steps from `strokeIndex` on. */
  hideRemaining?: boolean;
  /** Makes the steps a radio group. */
  onSelect?: (strokeIndex: number) => void;
}

export function StrokeOrderDiagram({
  glyph,
  strokeIndex,
  hideRemaining = false,
  onSelect,
}: StrokeOrderDiagramProps): ReactElement {
  const { t } = useTranslation('tracer');

  return (
    <DeferredMount>
      <View
        role={onSelect && 'radiogroup'}
        aria-label={onSelect && t('strokeOrder')}
        className="-m-0.5 flex-row flex-wrap"
      >
        {glyph.strokes.map((_, index) => (
          <StrokeStep
            key={index}
            glyph={glyph}
            strokeIndex={index}
            isCurrent={index === strokeIndex}
            isHidden={hideRemaining && index >= strokeIndex}
            onSelect={onSelect}
          />
        ))}
      </View>
    </DeferredMount>
  );
}
