import homophones from '@generated/homophones.json';

/** The entry that contains a text, in simplified characters. */
export interface EntryNames {
  surname: string;
  figureNames: readonly string[];
}

const SPOKEN_SURNAMES: Record<string, string | undefined> = homophones.bySurname;
const SPOKEN_SYLLABLES = new Map<string, string>(Object.entries(homophones.bySyllable));

/** Everyday phrases in which an irregular surname's character can precede 姓 or 氏. */
const EVERYDAY_PHRASES = '[单都还种]姓|冠氏|[改不]过|[丞宰]相|[官成]员|地区|部曲';
/** 姓氏 and 姓名 are nouns, as in 主要姓氏. */
const SURNAME_SUFFIX = '(?=氏|姓(?![氏名]))';
/** A compound is the surname wherever it occurs. */
const IRREGULAR_SURNAMES = homophones.irregularSurnames
  .map((surname) => (surname.length > 1 ? surname : surname + SURNAME_SUFFIX))
  .join('|');

/** Returns the text that makes a speech engine use the surname reading of `surname`. */
export function getSpokenSurname(surname: string): string {
  return SPOKEN_SURNAMES[surname] ?? surname;
}

/**
 * Returns a function that replaces a polyphonic surname in simplified text only where it is the
 * surname, and replaces each tone-marked pinyin syllable, which a Mandarin voice cannot read.
 */
export function createHomophoneSubstituter({
  surname,
  figureNames,
}: EntryNames): (text: string) => string {
  const givenNames = [...figureNames, ...homophones.namePrefixes]
    .filter((name) => name.startsWith(surname) && /^\p{Script=Han}+$/u.test(name))
    .map((name) => name.slice(surname.length))
    .filter((givenName) => givenName !== '');
  const entryContexts = [
    `^${surname}$`,
    surname + SURNAME_SUFFIX,
    `(?<=以)${surname}(?=为[姓氏])`,
    `(?<=姓)${surname}(?=[，。；、的])`,
    ...givenNames.map((givenName) => `${surname}(?=${givenName})`),
  ].join('|');
  // At each index the first alternative wins, so an everyday phrase consumes its characters.
  const pattern = new RegExp(`${entryContexts}|${EVERYDAY_PHRASES}|${IRREGULAR_SURNAMES}`, 'g');

  return (text) =>
    text
      .replace(pattern, getSpokenSurname)
      .replace(/\p{Script=Latin}+/gu, (word) => SPOKEN_SYLLABLES.get(word) ?? word);
}
