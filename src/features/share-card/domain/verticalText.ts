import { createSquare, type Bounds, type Square } from './geometry';

const MAX_ROW_COUNT = 11;

export type ColumnOrder = 'rightToLeft' | 'leftToRight';

interface PositionedCharacter {
  character: string;
  square: Square;
}

/** Spreads `text` down `bounds`, one character a cell. A long text takes several columns. */
export function layOutVerticalText(
  text: string,
  bounds: Bounds,
  columnOrder: ColumnOrder,
): PositionedCharacter[] {
  const characters = [...text];
  const columnCount = Math.ceil(characters.length / MAX_ROW_COUNT);
  const rowCount = Math.ceil(characters.length / columnCount);
  const columnWidth = bounds.width / columnCount;
  const rowHeight = bounds.height / rowCount;
  return characters.map((character, index) => {
    const columnOffset = (Math.floor(index / rowCount) + 0.5) * columnWidth;
    return {
      character,
      square: createSquare(
        bounds.x + (columnOrder === 'leftToRight' ? columnOffset : bounds.width - columnOffset),
        bounds.y + ((index % rowCount) + 0.5) * rowHeight,
        Math.min(columnWidth, rowHeight),
      ),
    };
  });
}
