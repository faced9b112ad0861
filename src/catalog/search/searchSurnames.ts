import { findExactMatches, findPrefixMatches } from './findMatches';
import { findNameMatches } from './findNameMatches';
import { findTypoMatches } from './findTypoMatches';
import { normalizeSearchText } from './normalizeSearchText';
import {
  isSurnameTerm,
  type SearchIndex,
  type SearchMatch,
  type SearchResults,
} from './searchTypes';

/** Longer than any indexed text. */
const MAX_QUERY_LENGTH = 100;
/** One character, or the letters of one syllable: a surname, and not the start of a hall name. */
const SYLLABLE_PATTERN = /^(?:.|[a-z]{2,5})$/;

const NO_RESULTS: SearchResults = {
  keySource: 'query',
  exactMatches: [],
  prefixMatches: [],
  compoundSuggestions: [],
};

function isCharacterMatch({ term }: SearchMatch): boolean {
  return term.kind === 'character' || term.kind === 'variant';
}

/** Returns the first match of each surname that is not in `excludedMatches`. */
function deduplicateMatches(
  matches: readonly SearchMatch[],
  excludedMatches: readonly SearchMatch[] = [],
): SearchMatch[] {
  const surnames = new Set(excludedMatches.map(({ surname }) => surname));
  return matches.filter(({ surname }) => !surnames.has(surname) && surnames.add(surname));
}

/** Returns the forms and spellings that start with `key`, then the meanings and hall names. */
function listCompletions(index: SearchIndex, key: string): SearchMatch[] {
  const matches = findPrefixMatches(index, key);
  const isSyllable = SYLLABLE_PATTERN.test(key);
  return [
    ...matches.filter(({ term }) => isSurnameTerm(term)),
    ...matches.filter(({ term }) => (isSyllable ? term.kind === 'meaning' : !isSurnameTerm(term))),
  ];
}

/** Returns each matching surname once, most populous first within each kind of match. */
export function searchSurnames(index: SearchIndex, query: string): SearchResults {
  const key = query.trim().length > MAX_QUERY_LENGTH ? '' : normalizeSearchText(query);
  if (key === '') return NO_RESULTS;

  const completions = listCompletions(index, key);
  let keySource: SearchResults['keySource'] = 'query';
  let matches = findExactMatches(index, [key]);
  if (matches.length === 0) {
    keySource = 'name';
    matches = findNameMatches(index, query);
  }
  if (matches.length === 0 && completions.length === 0) {
    keySource = 'typo';
    matches = findTypoMatches(index, key);
  }

  const otherMatches = deduplicateMatches(completions, matches);
  return {
    keySource,
    exactMatches: deduplicateMatches(matches),
    prefixMatches: otherMatches.filter((match) => !isCharacterMatch(match)),
    compoundSuggestions: otherMatches.filter(isCharacterMatch).map(({ surname }) => surname),
  };
}
