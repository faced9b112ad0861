import { findExactMatches } from './findMatches';
import { isSurnameTerm, type SearchIndex, type SearchMatch } from './searchTypes';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** A shorter key is one edit away from too many spellings. */
const CORRECTABLE_KEY_PATTERN = /^[a-z]{4,12}$/;
/** A shorter key, such as jack, is one edit away from unrelated English words. */
const MIN_WORD_LENGTH = 5;

/** Lists the results of one deletion, transposition, substitution or insertion in `key`. */
function listEdits(key: string): string[] {
  return Array.from(key).flatMap((letter, index) => {
    const head = key.slice(0, index);
    const tail = key.slice(index + 1);
    return [
      head + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
      ...LETTERS.flatMap((other) => [head + other + tail, head + other + letter + tail]),
    ];
  });
}

/** Matches the terms that are one edit away from `key`, other than those that start with it. */
export function findTypoMatches(index: SearchIndex, key: string): SearchMatch[] {
  if (!CORRECTABLE_KEY_PATTERN.test(key)) return [];
  return findExactMatches(index, listEdits(key)).filter(
    ({ term }) => isSurnameTerm(term) || key.length >= MIN_WORD_LENGTH,
  );
}
