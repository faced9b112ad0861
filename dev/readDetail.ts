import type { SurnameDetail } from '@/catalog/types';

import { getSurnameId } from './getSurnameId';
import { readGeneratedAsset } from './readGeneratedAsset';

export function readDetailById(surnameId: number): SurnameDetail {
  return readGeneratedAsset(`detail/${surnameId - 1}`);
}

export function readDetail(characters: string): SurnameDetail {
  return readDetailById(getSurnameId(characters));
}
