import type { Surname } from '@/catalog/types';

/** The parts of a card's area that its margins, padding and title take. */
const CARD_INSETS = { width: 56, height: 64 };
const MIN_TILE_WIDTHS = { single: 62, compound: 80 };
const TILE_HEIGHT = 76;
/** Tile text stops growing at this scale. */
const MAX_TILE_SCALE = 1.3;
const MAX_ROW_COUNT = 6;

export interface CardArea {
  width: number;
  height: number;
}

/** Returns the columns and rows of tiles that preview `surnames` in `cardArea`; at least one row. */
export function getPreviewSize(
  surnames: readonly Surname[],
  cardArea: CardArea,
  textScale: number,
): { columnCount: number; rowCount: number } {
  const tileScale = Math.min(Math.max(textScale, 1), MAX_TILE_SCALE);
  const countTiles = (side: keyof CardArea, tileLength: number): number =>
    Math.max(1, Math.floor((cardArea[side] - CARD_INSETS[side]) / (tileLength * tileScale)));

  const rowCount = Math.min(countTiles('height', TILE_HEIGHT), MAX_ROW_COUNT);
  const maxColumnCount = countTiles('width', MIN_TILE_WIDTHS.single);
  const hasCompound = surnames
    .slice(0, maxColumnCount * rowCount)
    .some(({ isCompound }) => isCompound);
  return {
    columnCount: hasCompound ? countTiles('width', MIN_TILE_WIDTHS.compound) : maxColumnCount,
    rowCount,
  };
}
