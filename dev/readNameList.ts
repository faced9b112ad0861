import fs from 'node:fs';

import { parseNameList } from '@/features/naming/domain/parseNameList';
import type { NameList, NameListData } from '@/features/naming/domain/types';

/** Reads the generated name list in Node, for tests and benchmarks. */
export function readNameList(): NameList {
  return parseNameList(
    JSON.parse(fs.readFileSync('assets/generated/nameList.dat', 'utf8')) as NameListData,
  );
}
