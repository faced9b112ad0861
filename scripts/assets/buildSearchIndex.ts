import { compareByPopulation } from '@/catalog/compareByPopulation';
import { formatProperNoun } from '@/catalog/pinyin';
import { normalizeSearchText } from '@/catalog/search/normalizeSearchText';
import type { SearchIndex, SearchTerm } from '@/catalog/search/searchTypes';
import type { ClanName, Surname, SurnameDetail } from '@/catalog/types';

import { getBaseName } from './buildClanNames';
import { listCharacterDescriptions, listClanNameVariants, listHangulForms } from './searchAliases';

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

/** Each sense matches as a whole, and from any of its words to its end. */
function listMeaningKeys(meaning: string): string[] {
  return meaning.split(/[;,()]/).flatMap((sense) => {
    const words = sense.toLowerCase().match(/\p{Script=Latin}[\p{Script=Latin}’']*/gu) ?? [];
    return words.flatMap((word, index) =>
      index > 0 && STOP_WORDS.has(word) ? [] : words.slice(index).join(''),
    );
  });
}

/** A commandery is also a hall name, and a plaque reads from right to left. */
function listClanNameKeys({ name, isNamedAfterCommandery }: ClanName): string[] {
  const baseName = getBaseName(name.hans);
  const forms = [
    ...listScriptMixtures([name.hans, name.hant]).map(getBaseName),
    ...listClanNameVariants(baseName),
  ];
  const suffixedForms = forms.flatMap((form) => [
    `${form}堂`,
    [...`${form}堂`].reverse().join(''),
    ...(isNamedAfterCommandery ? [`${form}郡`] : []),
  ]);
  // Without its suffix, a one-character name such as 陈郡 is a surname.
  if (baseName.length === 1) return suffixedForms;
  return [...suffixedForms, ...forms, name.en, `${name.en} tang`];
}

/** Lists the forms, readings, spellings and meaning of `surname`, the most informative first. */
function listSurnameTerms(surname: Surname, detail: SurnameDetail): KeyedTerm[] {
  const { id, hanzi, traditional, englishMeaning } = surname;
  const readings = [surname.pinyin, ...surname.alternateReadings];
  const zhuyinReadings = [surname.zhuyin, ...surname.alternateZhuyinReadings];
  const createTerm = (term: Omit<SearchTerm, 'id'>, keys: string[]): KeyedTerm => ({
    term: { id, ...term },
    keys,
  });
  const keyedTerms = [
    ...listScriptMixtures([hanzi, traditional]).map((text) =>
      createTerm({ kind: 'character', text }, [text, ...listCharacterDescriptions(text)]),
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
  ];

  // An entry omits a Korean spelling that equals its pinyin, such as Han.
  const koreanTerm =
    keyedTerms.find(({ term }) => term.languages?.includes('korean')) ??
    keyedTerms.find(({ term }) => term.kind === 'pinyin');
  koreanTerm?.keys.push(...listHangulForms(hanzi));
  return keyedTerms;
}

function listClanNameTerms({ id, clanNames }: SurnameDetail): KeyedTerm[] {
  return clanNames.map((clanName) => ({
    term: { id, kind: clanName.kind, text: clanName.name.hans, hant: clanName.name.hant },
    keys: listClanNameKeys(clanName),
  }));
}

export function buildSearchIndex(
  surnames: readonly Surname[],
  details: readonly SurnameDetail[],
): SearchIndex {
  const rankedSurnames = [...surnames].sort(compareByPopulation);
  const keyedTerms = [
    ...rankedSurnames.flatMap((surname) => listSurnameTerms(surname, details[surname.id - 1]!)),
    ...rankedSurnames.flatMap((surname) => listClanNameTerms(details[surname.id - 1]!)),
  ];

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
