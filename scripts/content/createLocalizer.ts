import { Converter } from 'opencc-js/cn2t';

import type { ChineseText, LocalizedText } from '@/catalog/types';

import type { AuthoredText, Entry } from './entrySchema';
import type { Content } from './loadContent';

/** Simplified phrase to traditional phrase, equal in length. */
type PhraseMap = ReadonlyMap<string, string>;

export interface Localizer {
  /** `entry` is the entry that contains the text; its surname is protected in more contexts. */
  localizeChinese: (text: string, entry?: Entry) => ChineseText;
  localizeText: (text: AuthoredText, entry?: Entry) => LocalizedText;
}

const convertWithOpenCc = Converter({ from: 'cn', to: 'tw' });

const TRADITIONAL_QUOTES: Record<string, string> = { '“': '「', '”': '」', '‘': '『', '’': '』' };

function listSurnamePhrases({ hanzi, traditional }: Entry, patterns: readonly string[]): [string, string][] {
  return patterns.map((pattern) => [pattern.replace('*', hanzi), pattern.replace('*', traditional)]);
}

/** Converts `text`, then overwrites each occurrence of a phrase, longer phrases last. */
function convertText(text: string, phraseMaps: readonly PhraseMap[], maxPhraseLength: number): string {
  const source = [...text];
  const result = [...convertWithOpenCc(text)];
  if (result.length !== source.length) throw new Error(`Conversion changed the length of "${text}"`);

  const matches: { index: number; replacement: string[] }[] = [];
  for (let index = 0; index < source.length; index += 1) {
    let phrase = '';
    for (const character of source.slice(index, index + maxPhraseLength)) {
      phrase += character;
      for (const phrases of phraseMaps) {
        const replacement = phrases.get(phrase);
        if (replacement) matches.push({ index, replacement: [...replacement] });
      }
    }
  }
  matches.sort((first, second) => first.replacement.length - second.replacement.length);
  for (const { index, replacement } of matches) result.splice(index, replacement.length, ...replacement);
  return result.join('');
}

/** Creates the converter to the traditional script, with surnames and personal names protected. */
export function createLocalizer({
  entries,
  traditionalOverrides,
}: Pick<Content, 'traditionalOverrides'> & { entries: readonly Entry[] }): Localizer {
  const overrides = new Map(Object.entries(traditionalOverrides));
  const figureNames = entries.flatMap(({ figures }) => figures.map(({ name }) => name.zh));
  const maxPhraseLength = Math.max(4, ...[...overrides.keys(), ...figureNames].map(({ length }) => length));

  const names = new Map<string, string>();
  for (const entry of entries) {
    const patterns = entry.hanzi.length > 1 ? ['*'] : ['*姓', '*氏'];
    for (const [simplified, traditional] of listSurnamePhrases(entry, patterns)) {
      if (!names.has(simplified)) names.set(simplified, traditional);
    }
    for (const { name } of entry.figures.filter((figure) => figure.name.zh.startsWith(entry.hanzi))) {
      const givenName = convertText(name.zh, [overrides], maxPhraseLength).slice(entry.hanzi.length);
      names.set(name.zh, entry.traditional + givenName);
    }
  }

  function convertEntryText(text: string, entry?: Entry): string {
    if (!/\p{Script=Han}/u.test(text)) return text;
    const ownPhrases = new Map(entry && listSurnamePhrases(entry, ['*姓', '*氏', '姓*', '“*”']));
    return convertText(text, [names, ownPhrases, overrides], maxPhraseLength);
  }

  function localizeChinese(text: string, entry?: Entry): ChineseText {
    const hant = convertEntryText(text, entry).replace(/[“”‘’]/g, (quote) => TRADITIONAL_QUOTES[quote] ?? quote);
    return { hans: text, hant };
  }

  function localizeText({ zh, en }: AuthoredText, entry?: Entry): LocalizedText {
    const enHant = convertEntryText(en, entry);
    return { ...localizeChinese(zh, entry), en, ...(enHant !== en && { enHant }) };
  }

  return { localizeChinese, localizeText };
}
