import { getSurname } from '../surnames';
import { normalizeSearchText } from './normalizeSearchText';
import type { SearchIndex, SearchMatch, SearchResults, SearchTerm } from './searchTypes';

/** Longer than any indexed text. */
const MAX_QUERY_LENGTH = 100;
/** The words around a surname in 姓陈, 陈姓, 陳氏 and 陈家. */
const AFFIX_PATTERN = /^姓(?=.)|[姓氏家]$/;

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

function isSurnameForm({ kind }: SearchTerm): boolean {
  return kind === 'character' || kind === 'variant';
}

function isClanName({ kind }: SearchTerm): boolean {
  return kind === 'hall' || kind === 'commandery';
}

function searchKey({ terms, keys, termIndexes }: SearchIndex, key: string): SearchResults {
  const results: SearchResults = {
    key,
    exactMatches: [],
    prefixMatches: [],
    compoundSuggestions: [],
  };
  if (key === '') return results;

  const start = findLowerBound(keys, key);
  const prefixStart = keys[start] === key ? start + 1 : start;
  const end = findLowerBound(keys, `${key}\uFFFF`);
  const matchedIds = new Set<number>();

  function addMatches(matches: SearchMatch[], startIndex: number, endIndex: number): void {
    for (const termIndex of new Uint32Array(
      termIndexes.slice(startIndex, endIndex).flat(),
    ).sort()) {
      const term = terms[termIndex]!;
      // One character is a surname, not the start of a hall name.
      if (matchedIds.has(term.id) || (key.length === 1 && isClanName(term))) continue;
      matchedIds.add(term.id);
      const surname = getSurname(term.id);
      if (matches === results.prefixMatches && isSurnameForm(term))
        results.compoundSuggestions.push(surname);
      else matches.push({ surname, term });
    }
  }

  addMatches(results.exactMatches, start, prefixStart);
  addMatches(results.prefixMatches, prefixStart, end);
  return results;
}

/** Returns each matching surname once, most populous first within the exact and the prefix matches. */
export function searchSurnames(index: SearchIndex, query: string): SearchResults {
  const trimmedQuery = query.trim();
  const key = trimmedQuery.length > MAX_QUERY_LENGTH ? '' : normalizeSearchText(trimmedQuery);
  const results = searchKey(index, key);
  const hasAffix = results.exactMatches.length === 0 && AFFIX_PATTERN.test(key);
  return hasAffix ? searchKey(index, key.replace(AFFIX_PATTERN, '')) : results;
}
