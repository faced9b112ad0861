import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AssetModule, AssetReader } from '@/platform/AppServices';
import { useServices } from '@/platform/ServicesContext';
import { detailAssets } from '@generated/detailAssets';
import { glyphShardAssets } from '@generated/glyphShardAssets';
import { provinceMapAsset } from '@generated/provinceMapAsset';
import { searchIndexAsset } from '@generated/searchIndexAsset';

import { getGlyphShardIndex } from './glyphShards';
import type { SearchIndex } from './search/searchTypes';
import type { ProvinceMap, StrokeGlyph, SurnameDetail } from './types';

/** An asset that no component uses leaves memory after this time. */
const ASSET_CACHE_TIME_MS = 30_000;

interface JsonAssetQuery<Data> {
  queryKey: readonly ['asset', AssetModule];
  queryFn: () => Promise<Data>;
  gcTime: number;
}

export function createJsonAssetQuery<Data>(
  assets: AssetReader,
  assetModule: AssetModule,
): JsonAssetQuery<Data> {
  return {
    queryKey: ['asset', assetModule],
    queryFn: async () => JSON.parse(await assets.readText(assetModule)) as Data,
    gcTime: ASSET_CACHE_TIME_MS,
  };
}

export function createDetailQuery(
  assets: AssetReader,
  surnameId: number,
): JsonAssetQuery<SurnameDetail> {
  return createJsonAssetQuery(assets, detailAssets[surnameId - 1]!());
}

export function useDetail(surnameId: number): UseQueryResult<SurnameDetail> {
  return useQuery(createDetailQuery(useServices().assets, surnameId));
}

/** The data is `null` for a character without stroke data. */
export function useGlyph(character: string): UseQueryResult<StrokeGlyph | null> {
  const shardAsset = glyphShardAssets[getGlyphShardIndex(character)]!();
  return useQuery({
    ...createJsonAssetQuery<Record<string, StrokeGlyph>>(useServices().assets, shardAsset),
    select: (glyphs) => glyphs[character] ?? null,
  });
}

export function useProvinceMap(): UseQueryResult<ProvinceMap> {
  return useQuery(createJsonAssetQuery<ProvinceMap>(useServices().assets, provinceMapAsset));
}

export function useSearchIndex(): UseQueryResult<SearchIndex> {
  return useQuery({
    ...createJsonAssetQuery<SearchIndex>(useServices().assets, searchIndexAsset),
    gcTime: Infinity,
  });
}
