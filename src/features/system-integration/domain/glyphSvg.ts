import { GLYPH_SIZE, GLYPH_TRANSFORM } from '@/catalog/glyphGeometry';
import type { StrokeGlyph } from '@/catalog/types';

/** Returns an SVG document with `glyphs` in one row. */
export function createGlyphSvg(glyphs: readonly StrokeGlyph[], color: string): string {
  const paths = glyphs.map(({ strokes }, index) => {
    const transform = `translate(${index * GLYPH_SIZE} 0) ${GLYPH_TRANSFORM}`;
    return `<path d="${strokes.join('')}" transform="${transform}" fill="${color}"/>`;
  });
  const viewBox = `0 0 ${glyphs.length * GLYPH_SIZE} ${GLYPH_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${paths.join('')}</svg>`;
}
