import type { LocalDate } from '@/platform/localDate';

import type {
  CoupletProvenance,
  DistributionPeriod,
  DistributionTier,
  Era,
  FiveElement,
  OriginTag,
  PopulationBand,
  ProvinceCode,
  SourceLicence,
  SpellingLanguage,
  SpellingRegion,
} from './vocabulary';

/* The types of the generated data: `scripts/assets/` writes it and the app reads it. */

export interface ChineseText {
  hans: string;
  hant: string;
}

export interface LocalizedText extends ChineseText {
  en: string;
  /** Present when `en` quotes characters that differ in the traditional script. */
  enHant?: string;
}

export interface Surname {
  id: number;
  hanzi: string;
  traditional: string;
  variantForms: string[];
  /** Tone-marked syllables, separated by a space; `zhuyin` likewise. */
  pinyin: string;
  zhuyin: string;
  alternateReadings: string[];
  alternateZhuyinReadings: string[];
  initial: string;
  /** The index in alphabetical order of `pinyin`, then tone. */
  pinyinOrder: number;
  simplifiedStrokeCount: number;
  traditionalStrokeCount: number;
  element: FiveElement;
  isCompound: boolean;
  /** True when another entry has the same `hanzi` (郁 and 后). */
  hasHomograph: boolean;
  /** Counts from 1; `null` for an extended surname. */
  classicIndex: number | null;
  popRank: number | null;
  popBand: PopulationBand;
  /** From the table that gives `popRank`, or for an unranked compound from a later report. */
  popCount: number | null;
  /** The largest province in the table that gives `popRank`. */
  topProvince: ProvinceCode | null;
  /** The surname whose population figure includes this one. */
  countedWithId: number | null;
  originTag: OriginTag;
  otherOriginTags: OriginTag[];
  englishMeaning: string | null;
}

export interface Spelling {
  text: string;
  languages: SpellingLanguage[];
  regions: SpellingRegion[];
}

/** A hall (堂号) or a commandery (郡望). */
export interface ClanName {
  kind: 'hall' | 'commandery';
  /** `en` is the pinyin, without the suffix 堂 or 郡. */
  name: LocalizedText;
  note: LocalizedText | null;
  isNamedAfterCommandery: boolean;
  /** The province of the commandery's seat. */
  province: ProvinceCode | null;
  /** The other surnames with this name, most populous first. */
  sharedSurnameIds: number[];
}

export interface Figure {
  name: LocalizedText;
  era: Era;
  note: LocalizedText;
}

export interface ProvinceGroup {
  tier: DistributionTier;
  provinces: ProvinceCode[];
  share: number | null;
}

export interface Distribution {
  period: DistributionPeriod;
  source: string;
  provinceGroups: ProvinceGroup[];
}

export interface Couplet {
  firstLine: ChineseText;
  secondLine: ChineseText;
  en: string;
  provenance: CoupletProvenance;
}

export interface SurnameDetail {
  id: number;
  wadeGiles: string;
  spellings: Spelling[];
  population: {
    count: number;
    year: number;
    topProvince: ProvinceCode | null;
    source: string;
  } | null;
  trivia: LocalizedText;
  origins: LocalizedText[];
  clanNames: ClanName[];
  migration: LocalizedText[];
  figures: Figure[];
  distribution: Distribution[];
  couplets: Couplet[];
  culturalNote: LocalizedText;
  sources: string[];
}

export interface Source {
  title: LocalizedText;
  credit: LocalizedText;
  licence: SourceLicence;
}

export interface LicenceText {
  name: string;
  paragraphs: string[];
}

export interface ClassicLine extends ChineseText {
  /** Counts from 1. */
  lineNumber: number;
  /** One syllable for each of the four characters. */
  pinyin: string[];
  zhuyin: string[];
  /** From 0 to 4 surnames, in order. */
  surnameIds: number[];
}

/** Coordinates are in a square of side 1024 with y up, whose top edge is at y = 900. */
export interface StrokeGlyph {
  strokes: string[];
  medians: [x: number, y: number][][];
}

export interface ProvinceMap {
  width: number;
  height: number;
  provinces: { code: ProvinceCode; path: string; center: [x: number, y: number] }[];
}

export interface SolarTerm {
  name: LocalizedText;
  note: LocalizedText;
}

export interface Occasion {
  name: LocalizedText;
  surnameId: number;
  trivia: LocalizedText;
}

export interface Calendar {
  solarTerms: SolarTerm[];
  /** Ascending. The date at index `i` starts `solarTerms[i % 24]`. */
  solarTermStartDates: LocalDate[];
  /** Ascending, and parallel to `lunarMonthNumbers`. */
  lunarMonthStartDates: LocalDate[];
  /** From 1 to 12, negative for a leap month. */
  lunarMonthNumbers: number[];
  occasions: Occasion[];
  occasionIndexByDate: Record<LocalDate, number>;
}
