import type { i18n as I18n } from 'i18next';

import { compareByPopulation } from '@/catalog/compareByPopulation';
import { removeToneMarks } from '@/catalog/pinyin';
import type { SearchTerm } from '@/catalog/search/searchTypes';
import { getSurname, SURNAMES } from '@/catalog/surnames';
import { formatRank, getSurnameLabel } from '@/catalog/surnameText';
import type { SearchItem } from '@/platform/SystemServices';
import { createSurnameLink } from '@/routes/paths';
import type { ReadingPreferences } from '@/user-data/readingPreferences';

interface SearchItemContext {
  i18n: I18n;
  preferences: ReadingPreferences;
  mySurnameId: number | null;
}

function groupKeywordsById(terms: readonly SearchTerm[]): Map<number, string[]> {
  const keywordsById = new Map<number, string[]>();
  for (const { id, kind, text, hant = text } of terms) {
    // A meaning such as "king" would match searches that are not about surnames.
    if (kind === 'meaning') continue;
    const keywords = keywordsById.get(id) ?? [];
    keywords.push(text, hant);
    keywordsById.set(id, keywords);
  }
  return keywordsById;
}

/** Returns one item for each surname: My Surname first, then by population. */
export function createSearchItems(
  terms: readonly SearchTerm[],
  { i18n, preferences: { script, showGlosses }, mySurnameId }: SearchItemContext,
): SearchItem[] {
  const keywordsById = groupKeywordsById(terms);
  const surnames = SURNAMES.filter(({ id }) => id !== mySurnameId).sort(compareByPopulation);
  if (mySurnameId !== null) surnames.unshift(getSurname(mySurnameId));

  return surnames.map((surname) => {
    const plainPinyin = removeToneMarks(surname.pinyin).replaceAll(' ', '');
    const descriptionParts = [
      formatRank(i18n, surname, script),
      showGlosses && surname.englishMeaning,
    ];
    return {
      url: createSurnameLink(surname.id),
      title: getSurnameLabel(surname, script),
      description: descriptionParts.filter(Boolean).join(' · '),
      keywords: [...new Set(keywordsById.get(surname.id)).add(plainPinyin)],
    };
  });
}
