import type { QueryClient } from '@tanstack/react-query';

import { getGlyphShardIndex } from '@/catalog/glyphShards';
import { createDetailQuery, createJsonAssetQuery } from '@/catalog/queries';
import type { StrokeGlyph } from '@/catalog/types';
import type { AssetReader } from '@/platform/AppServices';
import type { LocalDate } from '@/platform/localDate';
import type { WidgetSource } from '@/platform/widgetTypes';
import { glyphShardAssets } from '@generated/glyphShardAssets';

import { createGlyphSvg } from './domain/glyphSvg';
import { loadWidgetContent, type WidgetContext } from './domain/widgetContent';
import { loadWidgetTimeline } from './domain/widgetTimeline';

interface WidgetSourceOptions extends Omit<WidgetContext, 'loadTrivia'> {
  assets: AssetReader;
  queryClient: QueryClient;
  today: LocalDate;
}

async function loadGlyph(assets: AssetReader, character: string): Promise<StrokeGlyph | null> {
  const shardAsset = glyphShardAssets[getGlyphShardIndex(character)]!();
  const { queryFn: readShard } = createJsonAssetQuery<Record<string, StrokeGlyph>>(
    assets,
    shardAsset,
  );
  const glyphs = await readShard().catch(() => null);
  return glyphs?.[character] ?? null;
}

export function createWidgetSource({
  assets,
  queryClient,
  today,
  ...state
}: WidgetSourceOptions): WidgetSource {
  const context: WidgetContext = {
    ...state,
    // Only the trivia is cached, so that an update neither reads nor retains 60 details again.
    loadTrivia: (surnameId) =>
      queryClient
        .fetchQuery({
          queryKey: ['trivia', surnameId],
          queryFn: async () => (await createDetailQuery(assets, surnameId).queryFn()).trivia,
          gcTime: Infinity,
        })
        .catch(() => null),
  };

  return {
    loadContent: (name) => loadWidgetContent(context, name, today),
    loadTimeline: (name) => loadWidgetTimeline(context, name, today),
    loadGlyphSvg: async (characters, color) => {
      const glyphs = await Promise.all(
        [...characters].map((character) => loadGlyph(assets, character)),
      );
      return glyphs.every((glyph) => glyph !== null) ? createGlyphSvg(glyphs, color) : null;
    },
  };
}
