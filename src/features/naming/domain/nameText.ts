import type { i18n as I18n } from 'i18next';

import { getChineseText, getLocalizedText } from '@/catalog/localizedText';
import { formatProperNoun } from '@/catalog/pinyin';
import { getCharacters } from '@/catalog/surnameText';
import type { Script } from '@/i18n/languages';
import {
  getMessageLanguage,
  type ContentLanguage,
  type ReadingPreferences,
} from '@/user-data/readingPreferences';

import type { Citation, FullName, NameList } from './types';

export function formatGivenName({ givenName }: FullName, script: Script): string {
  return givenName.characters.map((character) => getChineseText(character, script)).join('');
}

export function formatFullName(name: FullName, script: Script): string {
  return getCharacters(name.surname, script) + formatGivenName(name, script);
}

/** Converts a given name that is not in `list.names` from simplified characters to `script`. */
export function formatUnlistedName(list: NameList, hanzi: string, script: Script): string {
  if (script === 'simplified') return hanzi;
  const codePoints = [...hanzi].map((character) => character.codePointAt(0)!);
  return String.fromCodePoint(
    ...codePoints.map((codePoint) => list.traditionalCodePoints[codePoint] ?? codePoint),
  );
}

/** Returns the reading of the full name (Zēng Lè), or `null` when readings are hidden. */
export function formatReading(
  { surname, givenName }: FullName,
  { phoneticSystem }: ReadingPreferences,
): string | null {
  if (phoneticSystem === null) return null;
  const parts = [
    surname[phoneticSystem],
    givenName.characters.map((character) => character[phoneticSystem]).join(' '),
  ];
  return (phoneticSystem === 'pinyin' ? parts.map(formatProperNoun) : parts).join(' ');
}

export function formatAttribution(
  i18n: I18n,
  { source, era, title }: Citation,
  { primaryLanguage, script }: ReadingPreferences,
): string {
  // An attribution is content, so it follows the reading mode and not the interface language.
  const lng = getMessageLanguage(primaryLanguage, script);
  const values = {
    lng,
    source: getLocalizedText(source, primaryLanguage, script),
    title: getLocalizedText(title, primaryLanguage, script),
  };
  return era === undefined
    ? i18n.t('naming:bookAttribution', values)
    : i18n.t('naming:poemAttribution', {
        ...values,
        era: i18n.t(`vocabulary:era.${era}`, { lng }),
      });
}

export function formatShareText(
  i18n: I18n,
  name: FullName,
  preferences: ReadingPreferences,
): string {
  const { mode, script } = preferences;
  const { meaning, citation } = name.givenName;
  const languages: ContentLanguage[] = mode === 'bilingual' ? ['zh', 'en'] : [mode];
  const lines = [
    [formatFullName(name, script), formatReading(name, preferences)].join(' ').trim(),
    ...languages.map((language) => getLocalizedText(meaning, language, script)),
  ];
  if (citation) {
    lines.push(getChineseText(citation.line, script));
    if (mode !== 'zh') lines.push(citation.line.en);
    lines.push(formatAttribution(i18n, citation, preferences));
  }
  return lines.join('\n');
}
