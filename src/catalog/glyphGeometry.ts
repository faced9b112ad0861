import type { Point } from '@/design-system/drawing/geometry';

export const GLYPH_SIZE = 1024;
/** The y of a glyph's top edge. Glyph coordinates have y up. */
const GLYPH_TOP = 900;

export const GLYPH_VIEW_BOX = `0 0 ${GLYPH_SIZE} ${GLYPH_SIZE}`;
/** Maps glyph coordinates to those of `GLYPH_VIEW_BOX`. */
export const GLYPH_TRANSFORM = `translate(0 ${GLYPH_TOP}) scale(1 -1)`;

/** Applies `GLYPH_TRANSFORM` to `points`. */
export function convertToCanvasPoints(points: readonly Point[]): Point[] {
  return points.map(([x, y]) => [x, GLYPH_TOP - y]);
}
