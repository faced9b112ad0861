import type { ChineseText, LocalizedText, Surname } from '@/catalog/types';
import type { Era, FiveElement } from '@/catalog/vocabulary';

export const GENDERS = ['masculine', 'feminine', 'neutral'] as const;
export type Gender = (typeof GENDERS)[number];

export interface SyllableSound {
  initial: string;
  final: string;
  tone: number;
  /** Equal for syllables that differ only in tone, or in sounds that many speakers merge. */
  homophoneKey: string;
}

export interface NameCharacter extends ChineseText {
  /** Other forms that a user may type, such as 峯 for 峰. */
  variants: string[];
  pinyin: string;
  zhuyin: string;
  element: FiveElement;
}

export interface Citation {
  line: LocalizedText;
  /** A book, or a poet when `era` is present. */
  source: LocalizedText;
  era?: Era;
  /** The English form includes its quotation marks. */
  title: LocalizedText;
}

/** A tuple, so that the asset does not repeat property names. */
type GivenNameRecord = [
  hanzi: string,
  gender: Gender,
  meaning: LocalizedText,
  citationIndex: number | null,
];

/** The generated asset. Excluded sounds are homophone keys, joined by spaces. */
export interface NameListData {
  names: GivenNameRecord[];
  characters: Record<string, NameCharacter>;
  citations: Citation[];
  /** Keyed by tone-marked pinyin, for each syllable of a surname or a given name. */
  syllables: Record<string, SyllableSound>;
  excludedPrefixes: string[];
  excludedFullNames: string[];
  /** Full names that are excluded by their simplified characters, not by their sound. */
  excludedHanzi: string[];
  /** Simplified to traditional. As numbers, these characters stay out of the font subsets. */
  traditionalCodePoints: Record<number, number>;
}

export interface GivenName {
  /** In simplified characters. It is the key of the name. */
  hanzi: string;
  gender: Gender;
  meaning: LocalizedText;
  characters: NameCharacter[];
  /** Parallel to `characters`. */
  syllables: SyllableSound[];
  /** The keys of `syllables`, joined by a space. */
  homophoneKey: string;
  citation: Citation | null;
}

export interface NameList extends Omit<NameListData, 'names'> {
  /** Keyed by `hanzi`. */
  names: ReadonlyMap<string, GivenName>;
}

export interface FullName {
  surname: Surname;
  givenName: GivenName;
}
