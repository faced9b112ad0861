/** Glyphs share asset files, because each asset adds a module to the JavaScript bundle. */
export const GLYPH_SHARD_COUNT = 64;

export function getGlyphShardIndex(character: string): number {
  return character.charCodeAt(0) % GLYPH_SHARD_COUNT;
}
