import type { Script } from '@/i18n/languages';
import type { Settings } from '@/user-data/settings';

export interface SurnameDistractors {
  /** The usual reading of the characters in other words, or `null` if it is a surname reading. */
  everydayReading: string | null;
  /** The other readings of the characters. A family may use one that its entry does not list. */
  dictionaryReadings: string[];
  /** The surname's reading with one tone changed. None is in `dictionaryReadings`. */
  toneVariants: string[];
  /** Surnames of the same length, the most similar in shape first. */
  similarSurnameIds: Record<Script, number[]>;
}

/** Written by `scripts/assets/buildDistractorIndex.ts`. Readings are in pinyin. */
export interface DistractorIndex {
  /** In order of surname id. */
  surnames: SurnameDistractors[];
  /** Covers each syllable of a surname reading or a distractor. */
  zhuyinBySyllable: Record<string, string>;
}

export function getDistractors(index: DistractorIndex, surnameId: number): SurnameDistractors {
  return index.surnames[surnameId - 1]!;
}

export function formatReading(
  { zhuyinBySyllable }: DistractorIndex,
  pinyin: string,
  phoneticSystem: Settings['phoneticSystem'],
): string {
  if (phoneticSystem === 'pinyin') return pinyin;
  return pinyin
    .split(' ')
    .map((syllable) => zhuyinBySyllable[syllable])
    .join(' ');
}
