import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createJsonAssetQuery } from '@/catalog/queries';
import { useServices } from '@/platform/ServicesContext';
import { nameListAsset } from '@generated/nameListAsset';

import { parseNameList } from '../domain/parseNameList';
import type { NameList, NameListData } from '../domain/types';

export function useNameList(): UseQueryResult<NameList> {
  return useQuery({
    ...createJsonAssetQuery<NameListData>(useServices().assets, nameListAsset),
    select: parseNameList,
  });
}
