import { compareByPopulation } from '@/catalog/compareByPopulation';
import { formatProperNoun } from '@/catalog/pinyin';
import { normalizeSearchText } from '@/catalog/search/normalizeSearchText';
import type { SearchIndex, SearchTerm } from '@/catalog/search/searchTypes';
import type { ClanName, Surname, SurnameDetail } from '@/catalog/types';

import { getBaseName } from './buildClanNames';

interface KeyedTerm {
  term: SearchTerm;
  keys: string[];
}

const STOP_WORDS = new Set('a an and as at be by for from in into of on or the to with'.split(' '));

/** Lists each way to write a name with characters from any of its `forms`: 欧阳, 欧陽, 歐阳, 歐陽. */
function listScriptMixtures(forms: readonly string[]): string[] {
  const characterLists = forms.map((form) => [...form]);
  return characterLists[0]!.reduce(
    (prefixes, _, index) => {
      const characters = new Set(characterLists.map((characterList) => characterList[index] ?? ''));
      return prefixes.flatMap((prefix) => [...characters].map((character) => prefix + character));
    },
    [''],
  );
}

/** Users type ü as v, as u, or as yu after l and n, as passports do. */
function listRomanKeys(text: string): string[] {
  const decomposed = text.normalize('NFD');
  return [text, decomposed.replace(/u\u0308/g, 'u'), decomposed.replace(/([ln])u\u0308/gi, '$1yu')];
}

/** Pinyin writes the ü of ju, qu, xu and yu as u, but users also type xv or xü. */
function listPinyinKeys(pinyin: string): string[] {
  return [...listRomanKeys(pinyin), pinyin.normalize('NFD').replace(/([jqxy])u/g, '$1v')];
}

/** Each sense matches as a whole, from any of its words to its end, and by any single word. */
function listMeaningKeys(meaning: string): string[] {
  return meaning.split(/[;,()]/).flatMap((sense) => {
    const words = sense.toLowerCase().match(/\p{Script=Latin}[\p{Script=Latin}’']*/gu) ?? [];
    const wordKeys = words.flatMap((word, index) =>
      STOP_WORDS.has(word) ? [] : [word, words.slice(index).join('')],
    );
    return [words.join(''), ...wordKeys];
  });
}

/** A commandery is also a hall name, and a plaque reads from right to left. */
function listClanNameKeys({ name, isNamedAfterCommandery }: ClanName): string[] {
  return listScriptMixtures([name.hans, name.hant]).flatMap((form) => {
    const baseName = getBaseName(form);
    const hallName = `${baseName}堂`;
    return [
      baseName,
      hallName,
      [...hallName].reverse().join(''),
      ...(isNamedAfterCommandery ? [`${baseName}郡`] : []),
    ];
  });
}

/** Lists the terms of one surname, the most informative kind first. */
function listTerms(surname: Surname, detail: SurnameDetail): KeyedTerm[] {
  const { id, hanzi, traditional, englishMeaning } = surname;
  const readings = [surname.pinyin, ...surname.alternateReadings];
  const zhuyinReadings = [surname.zhuyin, ...surname.alternateZhuyinReadings];
  const createTerm = (term: Omit<SearchTerm, 'id'>, keys: string[]): KeyedTerm => ({
    term: { id, ...term },
    keys,
  });
  return [
    ...listScriptMixtures([hanzi, traditional]).map((text) =>
      createTerm({ kind: 'character', text }, [text]),
    ),
    ...surname.variantForms.map((text) => createTerm({ kind: 'variant', text }, [text])),
    ...readings.map((reading) =>
      createTerm({ kind: 'pinyin', text: formatProperNoun(reading) }, listPinyinKeys(reading)),
    ),
    ...zhuyinReadings.map((text) => createTerm({ kind: 'zhuyin', text }, [text])),
    ...detail.spellings.map((spelling) =>
      createTerm({ kind: 'spelling', ...spelling }, listRomanKeys(spelling.text)),
    ),
    createTerm({ kind: 'wadeGiles', text: detail.wadeGiles }, listRomanKeys(detail.wadeGiles)),
    ...(englishMeaning
      ? [createTerm({ kind: 'meaning', text: englishMeaning }, listMeaningKeys(englishMeaning))]
      : []),
    ...detail.clanNames.map((clanName) =>
      createTerm(
        { kind: clanName.kind, text: clanName.name.hans, hant: clanName.name.hant },
        listClanNameKeys(clanName),
      ),
    ),
  ];
}

export function buildSearchIndex(
  surnames: readonly Surname[],
  details: readonly SurnameDetail[],
): SearchIndex {
  const keyedTerms = [...surnames]
    .sort(compareByPopulation)
    .flatMap((surname) => listTerms(surname, details[surname.id - 1]!));

  const termIndexesByKey = new Map<string, number[]>();
  for (const [termIndex, { keys }] of keyedTerms.entries()) {
    for (const key of new Set(keys.map(normalizeSearchText))) {
      termIndexesByKey.set(key, [...(termIndexesByKey.get(key) ?? []), termIndex]);
    }
  }
  termIndexesByKey.delete('');

  const keys = [...termIndexesByKey.keys()].sort();
  return {
    terms: keyedTerms.map(({ term }) => term),
    keys,
    termIndexes: keys.map((key) => termIndexesByKey.get(key) ?? []),
  };
}
