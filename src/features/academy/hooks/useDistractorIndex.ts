import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createJsonAssetQuery } from '@/catalog/queries';
import { useServices } from '@/platform/ServicesContext';
import { distractorIndexAsset } from '@generated/distractorIndexAsset';

import type { DistractorIndex } from '../domain/distractorIndex';

export function useDistractorIndex(): UseQueryResult<DistractorIndex> {
  const { assets } = useServices();
  return useQuery(createJsonAssetQuery<DistractorIndex>(assets, distractorIndexAsset));
}
