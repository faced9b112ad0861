import { compareByPopulation } from '@/catalog/compareByPopulation';
import { SURNAMES } from '@/catalog/surnames';
import type { Surname } from '@/catalog/types';

const SURNAMES_BY_CHARACTER = new Map<string, Surname[]>();
for (const surname of SURNAMES) {
  for (const character of new Set(
    surname.hanzi + surname.traditional + surname.variantForms.join(''),
  )) {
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
