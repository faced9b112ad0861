import { parseNameList } from '@/features/naming/domain/parseNameList';
import type { NameList, NameListData } from '@/features/naming/domain/types';

import { readGeneratedAsset } from './readGeneratedAsset';

/** Reads the generated name list in Node, for tests and benchmarks. */
export function readNameList(): NameList {
  return parseNameList(readGeneratedAsset<NameListData>('nameList'));
}
