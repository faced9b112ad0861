import { createContext } from 'react';

import { CHINESE_LANGUAGES, selectScript, type Script, type UiLanguage } from '@/i18n/languages';
import { useRequiredContext } from '@/platform/useRequiredContext';

import type { ReadingMode, Settings } from './settings';
import { getSetting, type UserData } from './userData';

export type ContentLanguage = 'zh' | 'en';

/** The effective result of the language, script, reading mode and toggle settings. */
export interface ReadingPreferences {
  uiLanguage: UiLanguage;
  script: Script;
  /** The languages of body text. */
  mode: ReadingMode;
  /** The language of content where only one fits, such as the daily trivia. */
  primaryLanguage: ContentLanguage;
  showGlosses: boolean;
  /** `null` when readings are hidden. */
  phoneticSystem: Settings['phoneticSystem'] | null;
}

export function getContentLanguage(uiLanguage: UiLanguage): ContentLanguage {
  return uiLanguage === 'en' ? 'en' : 'zh';
}

/** Returns the language of the messages that appear inside content in `language`. */
export function getMessageLanguage(language: ContentLanguage, script: Script): UiLanguage {
  return language === 'en' ? 'en' : CHINESE_LANGUAGES[script];
}

export function resolveReadingPreferences(
  data: UserData,
  deviceLanguage: UiLanguage,
): ReadingPreferences {
  const uiLanguage = getSetting(data, 'uiLanguage') ?? deviceLanguage;
  const readingMode = getSetting(data, 'readingMode');
  const showGlosses = readingMode === 'en' || getSetting(data, 'showEnglish');
  const mode = showGlosses ? readingMode : 'zh';
  return {
    uiLanguage,
    script: selectScript(uiLanguage, getSetting(data, 'englishScript')),
    mode,
    primaryLanguage: mode === 'bilingual' ? getContentLanguage(uiLanguage) : mode,
    showGlosses,
    phoneticSystem: getSetting(data, 'showPinyin') ? getSetting(data, 'phoneticSystem') : null,
  };
}

export const ReadingPreferencesContext = createContext<ReadingPreferences | null>(null);

export function useReadingPreferences(): ReadingPreferences {
  return useRequiredContext(ReadingPreferencesContext, 'ReadingPreferencesContext');
}
