import type { ImageSize } from '@/platform/ImageExportServices';

/* Each length on a card is in pixels of the exported image. */

export interface Bounds extends ImageSize {
  x: number;
  y: number;
}

export interface Square {
  centerX: number;
  centerY: number;
  size: number;
}

export type Direction = 'row' | 'column';

/** The size of each character of a compound surname, relative to a single character. */
const COMPOUND_SCALE = 0.57;

export function createBounds(x: number, y: number, width: number, height: number): Bounds {
  return { x, y, width, height };
}

export function createSquare(centerX: number, centerY: number, size: number): Square {
  return { centerX, centerY, size };
}

export function getSquareBounds({ centerX, centerY, size }: Square): Bounds {
  return createBounds(centerX - size / 2, centerY - size / 2, size, size);
}

export function scaleSquare(square: Square, factor: number): Square {
  return { ...square, size: square.size * factor };
}

/** A negative `inset` expands the bounds. */
export function insetBounds(
  { x = 0, y = 0, width, height }: ImageSize & Partial<Bounds>,
  inset: number,
): Bounds {
  return createBounds(x + inset, y + inset, width - 2 * inset, height - 2 * inset);
}

/** Returns the bounds of a rectangular grid whose `cells` are in row-major order. */
export function getGridBounds(cells: readonly Square[]): Bounds {
  const { x, y } = getSquareBounds(cells[0]!);
  const lastCell = getSquareBounds(cells.at(-1)!);
  return createBounds(x, y, lastCell.x + lastCell.width - x, lastCell.y + lastCell.height - y);
}

/** Returns the largest square cells that fit, centred in `bounds`, in row-major order. */
export function layOutGrid(bounds: Bounds, columnCount: number, rowCount: number): Square[] {
  const size = Math.min(bounds.width / columnCount, bounds.height / rowCount);
  const firstCenterX = bounds.x + (bounds.width - (columnCount - 1) * size) / 2;
  const firstCenterY = bounds.y + (bounds.height - (rowCount - 1) * size) / 2;
  return Array.from({ length: columnCount * rowCount }, (_, index) =>
    createSquare(
      firstCenterX + (index % columnCount) * size,
      firstCenterY + Math.floor(index / columnCount) * size,
      size,
    ),
  );
}

/** Returns one cell for each character. A compound slightly exceeds `area` along `direction`. */
export function layOutSurname(
  area: Square,
  characterCount: number,
  direction: Direction,
): Square[] {
  if (characterCount === 1) return [area];
  const bounds = getSquareBounds(scaleSquare(area, characterCount * COMPOUND_SCALE));
  return direction === 'row'
    ? layOutGrid(bounds, characterCount, 1)
    : layOutGrid(bounds, 1, characterCount);
}
