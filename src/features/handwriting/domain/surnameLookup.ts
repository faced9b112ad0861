import { compareByPopulation } from '@/catalog/compareByPopulation';
import { SURNAMES } from '@/catalog/surnames';
import type { Surname } from '@/catalog/types';

import type { Reading } from './model';

function listForms({ hanzi, traditional, variantForms }: Surname): string[] {
  return [hanzi, traditional, ...variantForms];
}

const SURNAMES_BY_CHARACTER = new Map<string, Surname[]>();
for (const surname of SURNAMES) {
  for (const character of new Set(listForms(surname).join(''))) {
    SURNAMES_BY_CHARACTER.set(character, [
      ...(SURNAMES_BY_CHARACTER.get(character) ?? []),
      surname,
    ]);
  }
}

/** Returns the surnames that contain `character` in any form, one-character surnames first. */
export function findSurnamesWithCharacter(character: string): Surname[] {
  return [...(SURNAMES_BY_CHARACTER.get(character) ?? [])].sort(
    (first, second) =>
      Number(first.isCompound) - Number(second.isCompound) || compareByPopulation(first, second),
  );
}

/** Returns the syllable that `character` has in a surname, such as qí for the 俟 of 万俟. */
export function findSurnameReading(character: string): Reading | null {
  const [surname] = findSurnamesWithCharacter(character);
  if (!surname) return null;
  const index = Math.max(...listForms(surname).map((form) => form.indexOf(character)));
  return { pinyin: surname.pinyin.split(' ')[index]!, zhuyin: surname.zhuyin.split(' ')[index]! };
}
