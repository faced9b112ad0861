import { formatProperNoun, removeToneMarks } from '@/catalog/pinyin';
import type { Surname, SurnameDetail } from '@/catalog/types';

/** Returns the regional spellings, then the pinyin without tones, then Wade–Giles. */
export function listKnownSpellings(surname: Surname, detail: SurnameDetail): string[] {
  return [
    ...new Set([
      ...detail.spellings.map(({ text }) => text),
      removeToneMarks(formatProperNoun(surname.pinyin)),
      detail.wadeGiles,
    ]),
  ];
}

export function normalizeSpelling(input: string): string {
  return input.normalize('NFC').trim().replace(/\s+/g, ' ');
}
