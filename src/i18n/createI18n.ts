// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';

import { UI_LANGUAGES, type UiLanguage } from './languages';
import { NAMESPACES } from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
  }
}

function getCatalog(language: UiLanguage): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, messages]) => [name, messages[language]]),
  );
}

export function createI18n(language: UiLanguage): I18n {
  const i18n = createInstance({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: Object.fromEntries(UI_LANGUAGES.map((name) => [name, getCatalog(name)])),
    interpolation: { escapeValue: false },
    initAsync: false,
    showSupportNotice: false,
  });
  void i18n.init();
  return i18n;
}
