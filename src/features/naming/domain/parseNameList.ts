import type { GivenName, NameList, NameListData } from './types';

/** Resolves the references that keep the asset small. */
export function parseNameList(data: NameListData): NameList {
  const names = new Map<string, GivenName>();
  for (const [hanzi, gender, meaning, citationIndex] of data.names) {
    const characters = [...hanzi].map((character) => data.characters[character]!);
    const syllables = characters.map(({ pinyin }) => data.syllables[pinyin]!);
    names.set(hanzi, {
      hanzi,
      gender,
      meaning,
      characters,
      syllables,
      homophoneKey: syllables.map(({ homophoneKey }) => homophoneKey).join(' '),
      citation: citationIndex === null ? null : data.citations[citationIndex]!,
    });
  }
  return { ...data, names };
}
