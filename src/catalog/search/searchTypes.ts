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
  /** In rank order: by the surname's population, then by kind. A lower index is a better match. */
  terms: SearchTerm[];
  /** Normalised and sorted. */
  keys: string[];
  /** For each key, the indexes into `terms`. */
  termIndexes: number[][];
}

export interface SearchMatch {
  surname: Surname;
  term: SearchTerm;
}

export interface SearchResults {
  /** The normalised query. */
  key: string;
  exactMatches: SearchMatch[];
  prefixMatches: SearchMatch[];
  /** Compound surnames whose characters start with the query. */
  compoundSuggestions: Surname[];
}
