import type { Surname } from '../types';
import type { SpellingLanguage, SpellingRegion } from '../vocabulary';

export type SearchTermKind =
  | 'character'
  | 'variant'
  | 'pinyin'
  | 'zhuyin'
  | 'spelling'
  | 'wadeGiles'
  | 'meaning'
  | 'hall'
  | 'commandery';

/** One searchable text of the surname `id`. */
export interface SearchTerm {
  id: number;
  kind: SearchTermKind;
  text: string;
  /** The traditional form of a hall or commandery. */
  hant?: string;
  languages?: SpellingLanguage[];
  regions?: SpellingRegion[];
}

export interface SearchIndex {
  /** In rank order: by the surname's population, then by kind, with all hall names last. */
  terms: SearchTerm[];
  /** Normalised and sorted. */
  keys: string[];
  /** For each key, the indexes into `terms`. */
  termIndexes: number[][];
}

export interface SearchMatch {
  surname: Surname;
  term: SearchTerm;
  /** The key of `term` that matched, or its start in a prefix match. */
  key: string;
}

export interface SearchResults {
  /** Whether `exactMatches` match the whole query, a name inside it, or a correction of it. */
  keySource: 'query' | 'name' | 'typo';
  exactMatches: SearchMatch[];
  prefixMatches: SearchMatch[];
  /** Compound surnames whose characters start with the query. */
  compoundSuggestions: Surname[];
}

/** True for a form, reading or spelling of the surname itself. */
export function isSurnameTerm({ kind }: SearchTerm): boolean {
  return kind !== 'meaning' && kind !== 'hall' && kind !== 'commandery';
}
