import type { ReactNode } from 'react';

import { FontCharacter } from './FontCharacter';
import type { Bounds } from '../../domain/geometry';
import { layOutVerticalText, type ColumnOrder } from '../../domain/verticalText';

interface VerticalTextProps {
  text: string;
  bounds: Bounds;
  color: string;
  columnOrder?: ColumnOrder;
}

export function VerticalText({
  text,
  bounds,
  color,
  columnOrder = 'rightToLeft',
}: VerticalTextProps): ReactNode {
  return layOutVerticalText(text, bounds, columnOrder).map(({ character, square }, index) => (
    <FontCharacter key={index} character={character} square={square} color={color} />
  ));
}
