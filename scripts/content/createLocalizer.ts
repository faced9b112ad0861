import { Converter } from 'opencc-js/cn2t';

import type { ChineseText, LocalizedText } from '@/catalog/types';

import type { AuthoredText, Entry } from './entrySchema';
import type { Content } from './loadContent';

/** Simplified phrase to traditional phrase, equal in length. */
type PhraseMap = ReadonlyMap<string, string>;

export interface Localizer {
  /** `entry` is the entry that contains the text; its surname and its overrides take precedence. */
  localizeChinese: (text: string, entry?: Entry) => ChineseText;
  localizeText: (text: AuthoredText, entry?: Entry) => LocalizedText;
}

const convertWithOpenCc = Converter({ from: 'cn', to: 'tw' });

const TRADITIONAL_QUOTES: Record<string, string> = { '“': '「', '”': '」', '‘': '『', '’': '』' };

/** Matches English that compares the two scripts, whose quoted characters must stay as authored. */
const SCRIPT_COMPARISON_PATTERN =
  /simplifi(ed|cation)|traditional (script|form|character)|both scripts/i;

function listSurnamePhrases(
  { hanzi, traditional }: Entry,
  patterns: readonly string[],
): [string, string][] {
  return patterns.map((pattern) => [
    pattern.replace('*', hanzi),
    pattern.replace('*', traditional),
  ]);
}

/** Returns the phrases that apply only to the text of `entry`, in ascending order of precedence. */
function listEntryPhraseMaps(entry: Entry): PhraseMap[] {
  return [
    new Map(listSurnamePhrases(entry, ['*', '*姓', '*氏'])),
    new Map(Object.entries(entry.traditionalOverrides ?? {})),
  ];
}

/**
 * Converts `text`, then overwrites each occurrence of a phrase. Where phrases overlap, precedence
 * goes to the longer phrase, then to the one that starts later, then to the later map.
 */
function convertText(
  text: string,
  phraseMaps: readonly PhraseMap[],
  maxPhraseLength: number,
): string {
  const source = [...text];
  const result = [...convertWithOpenCc(text)];
  if (result.length !== source.length) {
    throw new Error(`Conversion changed the length of "${text}"`);
  }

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
  for (const { index, replacement } of matches) {
    result.splice(index, replacement.length, ...replacement);
  }
  return result.join('');
}

/** Creates the converter to the traditional script, with surnames and personal names protected. */
export function createLocalizer({
  entries,
  traditionalOverrides,
}: Pick<Content, 'traditionalOverrides'> & { entries: readonly Entry[] }): Localizer {
  const overrides = new Map(Object.entries(traditionalOverrides));
  const entryPhrases = entries.flatMap((entry) => [
    ...entry.figures.map(({ name }) => name.zh),
    ...listEntryPhraseMaps(entry).flatMap((phrases) => [...phrases.keys()]),
  ]);
  const maxPhraseLength = Math.max(
    ...[...overrides.keys(), ...entryPhrases].map(({ length }) => length),
  );

  const names = new Map<string, string>();
  for (const entry of entries) {
    const patterns = entry.hanzi.length > 1 ? ['*'] : ['*姓', '*氏'];
    for (const [simplified, traditional] of listSurnamePhrases(entry, patterns)) {
      if (!names.has(simplified)) names.set(simplified, traditional);
    }
    for (const { name } of entry.figures) {
      const phraseMaps = [overrides, ...listEntryPhraseMaps(entry)];
      names.set(name.zh, convertText(name.zh, phraseMaps, maxPhraseLength));
    }
  }

  function convertEntryText(text: string, entry?: Entry): string {
    if (!/\p{Script=Han}/u.test(text)) return text;
    const entryPhraseMaps = entry ? listEntryPhraseMaps(entry) : [];
    return convertText(text, [names, overrides, ...entryPhraseMaps], maxPhraseLength);
  }

  function localizeChinese(text: string, entry?: Entry): ChineseText {
    const hant = convertEntryText(text, entry).replace(
      /[“”‘’]/g,
      (quote) => TRADITIONAL_QUOTES[quote] ?? quote,
    );
    return { hans: text, hant };
  }

  function localizeText({ zh, en }: AuthoredText, entry?: Entry): LocalizedText {
    const enHant = SCRIPT_COMPARISON_PATTERN.test(en) ? en : convertEntryText(en, entry);
    return { ...localizeChinese(zh, entry), en, ...(enHant !== en && { enHant }) };
  }

  return { localizeChinese, localizeText };
}
