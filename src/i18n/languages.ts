export const UI_LANGUAGES = ['zh-Hans', 'zh-Hant', 'en'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

export const SCRIPTS = ['simplified', 'traditional'] as const;
export type Script = (typeof SCRIPTS)[number];

export const CHINESE_LANGUAGES: Record<Script, UiLanguage> = {
  simplified: 'zh-Hans',
  traditional: 'zh-Hant',
};

/** Each name is in its own language, so that a user can always find theirs. */
export const LANGUAGE_NAMES: Record<UiLanguage, string> = {
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  en: 'English',
};

const TRADITIONAL_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchUiLanguage(languageTag: string): UiLanguage | undefined {
  const [language, ...subtags] = languageTag.toLowerCase().split('-');
  if (language === 'en') return 'en';
  if (language !== 'zh' && language !== 'yue') return undefined;
  if (subtags.includes('hans')) return 'zh-Hans';
  return subtags.some((subtag) => TRADITIONAL_SUBTAGS.includes(subtag)) ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language of `languageTags`, or English. */
export function selectUiLanguage(languageTags: readonly string[]): UiLanguage {
  return languageTags.map(matchUiLanguage).find((language) => language !== undefined) ?? 'en';
}

/** A Chinese interface fixes the script; the English interface uses `englishScript`. */
export function selectScript(uiLanguage: UiLanguage, englishScript: Script): Script {
  if (uiLanguage === 'en') return englishScript;
  return uiLanguage === 'zh-Hant' ? 'traditional' : 'simplified';
}
