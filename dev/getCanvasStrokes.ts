import { convertToCanvasPoints } from '@/catalog/glyphGeometry';
import { getGlyphShardIndex } from '@/catalog/glyphShards';
import type { StrokeGlyph } from '@/catalog/types';
import type { Point } from '@/design-system/drawing/geometry';

import { readGeneratedAsset } from './readGeneratedAsset';

export function readGlyphShard(shardIndex: number): Record<string, StrokeGlyph> {
  return readGeneratedAsset(`glyphShard/${shardIndex}`);
}

/** Returns the centre line of each stroke of a surname character, in canvas coordinates. */
export function getCanvasStrokes(character: string): Point[][] {
  return readGlyphShard(getGlyphShardIndex(character))[character]!.medians.map(
    convertToCanvasPoints,
  );
}
