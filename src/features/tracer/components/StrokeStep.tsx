import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { GLYPH_VIEW_BOX } from '@/catalog/glyphGeometry';
import type { StrokeGlyph } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { GlyphProgress } from './GlyphProgress';

/** Slightly under a sixth, so that rounding cannot wrap the last cell of a row. */
const CELL_CLASS_NAME = 'w-[16.66%] p-0.5';

interface StrokeStepProps {
  glyph: StrokeGlyph;
  strokeIndex: number;
  isCurrent: boolean;
  /** Shows the stroke number instead of the strokes. */
  isHidden: boolean;
  onSelect?: (strokeIndex: number) => void;
}

/** One cell of a stroke order diagram: the character up to `strokeIndex`. */
export const StrokeStep = memo(function StrokeStep({
  glyph,
  strokeIndex,
  isCurrent,
  isHidden,
  onSelect,
}: StrokeStepProps): ReactElement {
  const { t } = useTranslation('tracer');
  const { colors } = useTheme();
  const diagram = (
    <View
      className={clsx(
        'aspect-square items-center justify-center rounded-sm border bg-card',
        isCurrent ? 'border-accent' : 'border-outline',
      )}
    >
      {isHidden ? (
        <AppText aria-hidden variant="label" color={isCurrent ? 'accent' : 'foregroundSubtle'}>
          {strokeIndex + 1}
        </AppText>
      ) : (
        <Svg width="100%" height="100%" viewBox={GLYPH_VIEW_BOX} style={StyleSheet.absoluteFill}>
          <GlyphProgress glyph={glyph} finishedStrokeCount={strokeIndex} showOutline={false}>
            <Path d={glyph.strokes[strokeIndex]} fill={colors.accent} />
          </GlyphProgress>
        </Svg>
      )}
    </View>
  );

  if (!onSelect) return <View className={CELL_CLASS_NAME}>{diagram}</View>;
  return (
    <Touchable
      role="radio"
      aria-label={t('strokeNumber', { number: strokeIndex + 1 })}
      aria-checked={isCurrent}
      onPress={() => onSelect(strokeIndex)}
      className={CELL_CLASS_NAME}
    >
      {diagram}
    </Touchable>
  );
});
