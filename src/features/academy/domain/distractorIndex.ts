import type { Script } from '@/i18n/languages';

export interface SurnameDistractors {
  /** The usual reading of the characters in other words, or `null` if it is a surname reading. */
  everydayReading: string | null;
  /** The surname's reading with one tone changed. None is a dictionary reading of its character. */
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

export function getZhuyin({ zhuyinBySyllable }: DistractorIndex, pinyin: string): string {
  return pinyin
    .split(' ')
    .map((syllable) => zhuyinBySyllable[syllable])
    .join(' ');
}
