import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { GLYPH_TRANSFORM } from '@/catalog/glyphGeometry';
import type { StrokeGlyph } from '@/catalog/types';
import { useTheme } from '@/design-system/theme/ThemeContext';

const OUTLINE_OPACITY = 0.75;

interface GlyphProgressProps {
  glyph: StrokeGlyph;
  finishedStrokeCount: number;
  showOutline: boolean;
  /** SVG elements in glyph coordinates. */
  children?: ReactNode;
}

export function GlyphProgress({
  glyph,
  finishedStrokeCount,
  showOutline,
  children,
}: GlyphProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={GLYPH_TRANSFORM}>
      {showOutline && (
        <Path
          testID="outline"
          d={glyph.strokes.join('')}
          fill={colors.outlineStrong}
          fillOpacity={OUTLINE_OPACITY}
        />
      )}
      {finishedStrokeCount > 0 && (
        <Path d={glyph.strokes.slice(0, finishedStrokeCount).join('')} fill={colors.foreground} />
      )}
      {children}
    </G>
  );
}
