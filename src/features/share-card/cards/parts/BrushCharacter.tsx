import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { GLYPH_SIZE, GLYPH_TRANSFORM } from '@/catalog/glyphGeometry';

import { FontCharacter } from './FontCharacter';
import type { CardGlyph } from '../../domain/cardContent';
import { getSquareBounds, type Square } from '../../domain/geometry';

interface BrushCharacterProps {
  glyph: CardGlyph;
  square: Square;
  color: string;
}

/** The brush outlines of `glyph`, or the font's character when it has no stroke data. */
export function BrushCharacter({ glyph, square, color }: BrushCharacterProps): ReactElement {
  if (glyph.strokes.length === 0) {
    return <FontCharacter character={glyph.character} square={square} color={color} face="serif" />;
  }
  const { x, y } = getSquareBounds(square);
  return (
    <Path
      d={glyph.strokes.join('')}
      transform={`translate(${x} ${y}) scale(${square.size / GLYPH_SIZE}) ${GLYPH_TRANSFORM}`}
      fill={color}
    />
  );
}
