import type { Script } from '@/i18n/languages';

import type { FontFace } from '../tokens/typography';

/** The font files that hold a character's glyphs: Noto Latin, Noto SC or Noto TC. */
export type FontSubset = 'latin' | Script;

/** The content of a character class: Han, bopomofo, CJK punctuation and full-width forms. */
export const CJK_RANGES = '\\u2E80-\\u9FFF\\uFF00-\\uFFEF';

export function getFontFamily(face: FontFace, subset: FontSubset): string {
  return `${face}-${subset}`;
}
