import type { UiLanguage } from './languages';

/** The English interface is British, but the locale `en` formats a date in the American order. */
export const DATE_LOCALES: Record<UiLanguage, string> = {
  'zh-Hans': 'zh-Hans',
  'zh-Hant': 'zh-Hant',
  en: 'en-GB',
};
