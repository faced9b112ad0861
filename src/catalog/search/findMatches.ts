import { getSurname } from '../surnames';
import type { SearchIndex, SearchMatch, SearchTerm } from './searchTypes';

/** Returns the index of the first key that is not less than `key`. */
function findLowerBound(keys: readonly string[], key: string): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keys[middle]! < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

function createMatch(term: SearchTerm, key: string): SearchMatch {
  return { surname: getSurname(term.id), term, key };
}

/** Returns a match for each term that has one of `searchKeys`, in rank order. */
export function findExactMatches(
  { terms, keys, termIndexes }: SearchIndex,
  searchKeys: readonly string[],
): SearchMatch[] {
  return searchKeys
    .flatMap((key) => {
      const keyIndex = findLowerBound(keys, key);
      if (keys[keyIndex] !== key) return [];
      return termIndexes[keyIndex]!.map((termIndex) => ({ termIndex, key }));
    })
    .sort((first, second) => first.termIndex - second.termIndex)
    .map(({ termIndex, key }) => createMatch(terms[termIndex]!, key));
}

/** Returns a match for each term with a longer key that starts with `prefix`, in rank order. */
export function findPrefixMatches(
  { terms, keys, termIndexes }: SearchIndex,
  prefix: string,
): SearchMatch[] {
  const start = findLowerBound(keys, `${prefix}\0`);
  const end = findLowerBound(keys, `${prefix}\uFFFF`);
  const sortedIndexes = new Uint32Array(termIndexes.slice(start, end).flat()).sort();
  return Array.from(sortedIndexes, (termIndex) => createMatch(terms[termIndex]!, prefix));
}
