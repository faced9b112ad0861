import type { Script } from '@/i18n/languages';
import type { ContentLanguage } from '@/user-data/readingPreferences';

import type { ChineseText, LocalizedText } from './types';

export function getChineseText(text: ChineseText, script: Script): string {
  return script === 'traditional' ? text.hant : text.hans;
}

export function getLocalizedText(
  text: LocalizedText,
  language: ContentLanguage,
  script: Script,
): string {
  if (language === 'zh') return getChineseText(text, script);
  return script === 'traditional' ? (text.enHant ?? text.en) : text.en;
}
