import type { TextRange } from '@/design-system/components/HighlightedText';

import { normalizeSearchText } from './normalizeSearchText';

const WORD_PATTERN = /[^\s;,()-]+/g;

/** Returns the shortest range from `start` whose normalised text is as long as `key`. */
function extendRange(text: string, start: number, key: string): TextRange {
  let end = start + 1;
  while (end < text.length && normalizeSearchText(text.slice(start, end)).length < key.length)
    end += 1;
  return { start, end };
}

/**
 * Returns the range of a matched term's `text` to highlight. A key that is spelled differently,
 * such as lyu for lǚ or a hall name in the other script, matches all of `text`.
 */
export function findMatchRange(text: string, key: string): TextRange {
  const wordStarts = Array.from(text.matchAll(WORD_PATTERN), ({ index }) => index);
  const start = wordStarts.find((index) => normalizeSearchText(text.slice(index)).startsWith(key));
  return start === undefined ? { start: 0, end: text.length } : extendRange(text, start, key);
}
