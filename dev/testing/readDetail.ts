import fs from 'node:fs';

import { detailAssets } from '@generated/detailAssets';

import { getSurnameId } from '../getSurnameId';

export function readDetail(characters: string) {
  return JSON.parse(fs.readFileSync(detailAssets[getSurnameId(characters) - 1](), 'utf8'));
}
