import type { Surname } from '@/catalog/types';

import { createNameFilter, type NameCriteria } from './criteria';
import { createSoundFilter, scoreSound } from './soundRules';
import type { GivenName, NameList } from './types';

const CITATION_SCORE = 0.02;
/** Most parents want two characters, so these lead among names that sound equally good. */
const TWO_CHARACTER_SCORE = 0.05;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * Returns a value in [0, 1) that is evenly distributed over `nameIndex`. It interleaves names of
 * similar score, in an order that is stable for one surname and differs between surnames.
 */
function computeJitter(nameIndex: number, surnameId: number): number {
  return (nameIndex * GOLDEN_RATIO + surnameId * Math.SQRT2) % 1;
}

function listExcludedGivenNames({ excludedHanzi }: NameList, { hanzi }: Surname): string[] {
  return excludedHanzi
    .filter((fullName) => fullName.startsWith(hanzi))
    .map((fullName) => fullName.slice(hanzi.length));
}

/** Returns each name that meets `criteria` and is acceptable with `surname`, best first. */
export function rankNames(list: NameList, surname: Surname, criteria: NameCriteria): GivenName[] {
  const surnameSyllables = surname.pinyin.split(' ').map((pinyin) => list.syllables[pinyin]!);
  const meetsCriteria = createNameFilter(criteria);
  const hasAcceptableSound = createSoundFilter(surnameSyllables, list);
  const excludedNames = new Set(listExcludedGivenNames(list, surname));

  const scoredNames: { name: GivenName; score: number }[] = [];
  [...list.names.values()].forEach((name, nameIndex) => {
    if (!meetsCriteria(name) || !hasAcceptableSound(name) || excludedNames.has(name.hanzi)) return;
    const score =
      scoreSound(surnameSyllables.concat(name.syllables)) +
      (name.citation ? CITATION_SCORE : 0) +
      (name.characters.length === 2 ? TWO_CHARACTER_SCORE : 0) +
      computeJitter(nameIndex, surname.id);
    scoredNames.push({ name, score });
  });
  return scoredNames.sort((first, second) => second.score - first.score).map(({ name }) => name);
}
