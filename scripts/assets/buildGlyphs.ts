import fs from 'node:fs';

import { getGlyphShardIndex, GLYPH_SHARD_COUNT } from '@/catalog/glyphShards';
import type { StrokeGlyph } from '@/catalog/types';

import type { Content } from '../content/loadContent';

function reorderStrokes<Stroke>(strokes: Stroke[], strokeNumbers: number[] | undefined): Stroke[] {
  if (!strokeNumbers) return strokes;
  if (
    strokeNumbers.length !== strokes.length ||
    !strokes.every((_, index) => strokeNumbers.includes(index + 1))
  ) {
    throw new Error(
      `strokeOrders value [${strokeNumbers}] is not a permutation of 1 to ${strokes.length}`,
    );
  }
  return strokeNumbers.map((strokeNumber) => strokes[strokeNumber - 1]!);
}

/** Returns `undefined` when hanzi-writer-data lacks `character`. */
export function readStrokeGlyph(character: string): StrokeGlyph | undefined {
  const file = `node_modules/hanzi-writer-data/${character}.json`;
  if (!fs.existsSync(file)) return undefined;
  return JSON.parse(fs.readFileSync(file, 'utf8')) as StrokeGlyph;
}

/** Returns the glyph of each surname character that hanzi-writer-data has, in both scripts. */
export function buildGlyphs({ entries, strokeCorrections }: Content): Map<string, StrokeGlyph> {
  const glyphs = new Map<string, StrokeGlyph>();
  for (const character of new Set(
    entries.flatMap(({ hanzi, traditional }) => [...hanzi, ...traditional]),
  )) {
    const glyph = readStrokeGlyph(character);
    if (!glyph) continue;
    const { strokes, medians } = glyph;
    const strokeNumbers = strokeCorrections.strokeOrders[character];
    glyphs.set(character, {
      strokes: reorderStrokes(strokes, strokeNumbers).map((path) =>
        path.replace(/ ?([A-Z]) ?/g, '$1'),
      ),
      medians: reorderStrokes(medians, strokeNumbers),
    });
  }
  return glyphs;
}

export function splitGlyphShards(
  glyphs: ReadonlyMap<string, StrokeGlyph>,
): Record<string, StrokeGlyph>[] {
  return Array.from({ length: GLYPH_SHARD_COUNT }, (_, shardIndex) =>
    Object.fromEntries(
      [...glyphs].filter(([character]) => getGlyphShardIndex(character) === shardIndex),
    ),
  );
}
