import type { Glyph } from 'fontkit';

import { GLYPH_SIZE, GLYPH_TRANSFORM } from '@/catalog/glyphGeometry';

import { readStrokeGlyph } from '../assets/buildGlyphs';
import { getNotoFontFile, readFont } from '../assets/fontFiles';

/** The side of the square in which each artwork is drawn. */
export const CANVAS_SIZE = GLYPH_SIZE;
export const CENTER = CANVAS_SIZE / 2;

const SERIF_FONT = readFont(getNotoFontFile('Serif', 'SC', '700Bold'));

/** Returns the path data of `glyph`, centred on (`center`, `center`), with a longer side of `size`. */
export function fitGlyphPath(glyph: Glyph, size: number, center: number): string {
  const { minX, minY, maxX, maxY } = glyph.path.bbox;
  const scale = size / Math.max(maxX - minX, maxY - minY);
  return glyph.path
    .translate(-(minX + maxX) / 2, -(minY + maxY) / 2)
    .scale(scale, -scale)
    .translate(center, center)
    .toSVG();
}

export function getSerifGlyph(character: string): Glyph {
  return SERIF_FONT.glyphForCodePoint(character.charCodeAt(0));
}

export function scaleAboutCenter(markup: string, scale: number): string {
  const offset = CENTER * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${markup}</g>`;
}

export function drawSerifCharacter(character: string, size: number, color: string): string {
  return `<path d="${fitGlyphPath(getSerifGlyph(character), size, CENTER)}" fill="${color}"/>`;
}

/** The outline is stroked as well as filled, so that thin strokes stay visible at icon size. */
export function drawBrushCharacter(character: string, size: number, color: string): string {
  const { strokes } = readStrokeGlyph(character)!;
  const paint = `fill="${color}" stroke="${color}" stroke-width="14" stroke-linejoin="round"`;
  return scaleAboutCenter(
    `<path d="${strokes.join('')}" transform="${GLYPH_TRANSFORM}" ${paint}/>`,
    size / GLYPH_SIZE,
  );
}

/** Draws a centred square outline. A `radius` of half the `size` gives a circle. */
export function drawFrame(size: number, radius: number, lineWidth: number, color: string): string {
  const origin = CENTER - size / 2;
  const box = `x="${origin}" y="${origin}" width="${size}" height="${size}" rx="${radius}"`;
  return `<rect ${box} fill="none" stroke="${color}" stroke-width="${lineWidth}"/>`;
}

export function drawBackground(color: string, radius = 0, width = CANVAS_SIZE): string {
  return `<rect width="${width}" height="${CANVAS_SIZE}" rx="${radius}" fill="${color}"/>`;
}
