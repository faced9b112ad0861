import { CANVAS_EXTENT, CANVAS_VIEW_BOX, type Point } from '@/design-system/drawing/geometry';

/** A glyph fills the drawing canvas, so that the tracer compares strokes without scaling them. */
export const GLYPH_SIZE = CANVAS_EXTENT;
/** The y of a glyph's top edge. Glyph coordinates have y up. */
const GLYPH_TOP = 900;

export const GLYPH_VIEW_BOX = CANVAS_VIEW_BOX;
/** Maps glyph coordinates to those of `GLYPH_VIEW_BOX`. */
export const GLYPH_TRANSFORM = `translate(0 ${GLYPH_TOP}) scale(1 -1)`;

/** Applies `GLYPH_TRANSFORM` to `points`. */
export function convertToCanvasPoints(points: readonly Point[]): Point[] {
  return points.map(([x, y]) => [x, GLYPH_TOP - y]);
}
