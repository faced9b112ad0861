import sourceData from '@generated/sources.json';

import type { Source } from './types';

export const SOURCES = sourceData as Readonly<Record<string, Source>>;

export function getSource(id: string): Source {
  const source = SOURCES[id];
  if (!source) throw new RangeError(`No source has id "${id}"`);
  return source;
}
