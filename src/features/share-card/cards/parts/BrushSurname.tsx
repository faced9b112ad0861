import type { ReactNode } from 'react';

import { BrushCharacter } from './BrushCharacter';
import type { CardGlyph } from '../../domain/cardContent';
import { layOutSurname, type Direction, type Square } from '../../domain/geometry';

interface BrushSurnameProps {
  glyphs: readonly CardGlyph[];
  area: Square;
  color: string;
  direction?: Direction;
}

export function BrushSurname({
  glyphs,
  area,
  color,
  direction = 'row',
}: BrushSurnameProps): ReactNode {
  return layOutSurname(area, glyphs.length, direction).map((square, index) => (
    <BrushCharacter key={index} glyph={glyphs[index]!} square={square} color={color} />
  ));
}
