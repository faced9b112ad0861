import type { i18n as I18n } from 'i18next';

import type { Script, UiLanguage } from '@/i18n/languages';
import type { ReadingPreferences } from '@/user-data/readingPreferences';

import { formatProperNoun } from './pinyin';
import { getSurname } from './surnames';
import type { Spelling, Surname } from './types';

export function getCharacters(surname: Surname, script: Script): string {
  return script === 'traditional' ? surname.traditional : surname.hanzi;
}

export function getStrokeCount(surname: Surname, script: Script): number {
  return script === 'traditional' ? surname.traditionalStrokeCount : surname.simplifiedStrokeCount;
}

/** Returns the traditional form where the simplified form alone is ambiguous, otherwise `null`. */
export function getHomographQualifier(surname: Surname, script: Script): string | null {
  return surname.hasHomograph && script === 'simplified' ? `（${surname.traditional}）` : null;
}

/** Returns the characters, qualified where two entries share them: 陈, 郁（鬱）. */
export function getUniqueName(surname: Surname, script: Script): string {
  return getCharacters(surname, script) + (getHomographQualifier(surname, script) ?? '');
}

/** Returns the reading as a name (Ōuyáng), or `null` when readings are hidden. */
export function getNameReading(
  surname: Surname,
  { phoneticSystem }: ReadingPreferences,
): string | null {
  if (phoneticSystem === null) return null;
  return phoneticSystem === 'zhuyin' ? surname.zhuyin : formatProperNoun(surname.pinyin);
}

/** Returns the characters, followed by the reading unless readings are hidden. */
export function getTitle(surname: Surname, preferences: ReadingPreferences): string {
  return [getUniqueName(surname, preferences.script), getNameReading(surname, preferences)]
    .join(' ')
    .trim();
}

/** Returns the accessibility label, which always includes the pinyin: "陈 Chén". */
export function getSurnameLabel(surname: Surname, script: Script): string {
  return `${getUniqueName(surname, script)} ${formatProperNoun(surname.pinyin)}`;
}

export function formatCollection({ t }: I18n, { classicIndex }: Surname): string {
  return classicIndex === null
    ? t('catalog:extended')
    : t('catalog:classicIndex', { index: classicIndex });
}

/** Returns the population rank where one is known, otherwise the position in the classic. */
export function formatRank(i18n: I18n, surname: Surname, script: Script): string {
  const { t } = i18n;
  if (surname.countedWithId !== null) {
    return t('catalog:countedWith', {
      name: getCharacters(getSurname(surname.countedWithId), script),
    });
  }
  if (surname.popRank === null) return formatCollection(i18n, surname);
  return t('catalog:populationRank', {
    position: t('catalog:position', { count: surname.popRank, ordinal: true }),
  });
}

/** Returns the rank, followed by the first English sense unless glosses are hidden. */
export function formatSummary(
  i18n: I18n,
  surname: Surname,
  { script, showGlosses }: ReadingPreferences,
): string {
  const rank = formatRank(i18n, surname, script);
  const firstSense = surname.englishMeaning?.split(';')[0];
  return showGlosses && firstSense ? `${rank} · ${firstSense}` : rank;
}

/** Names the languages of a spelling, or its regions when the language is Mandarin or unknown. */
export function formatSpellingUsage(
  { t }: I18n,
  { languages = [], regions = [] }: Partial<Spelling>,
  lng?: UiLanguage,
): string {
  const hasOnlyRegions =
    regions.length > 0 && languages.every((language) => language === 'mandarin');
  const names = hasOnlyRegions
    ? regions.map((region) => t(`vocabulary:region.${region}`, { lng }))
    : languages.map((language) => t(`vocabulary:language.${language}`, { lng }));
  return names.join(t('common:listSeparator', { lng }));
}
