import type { UiLanguage } from '../../src/i18n/languages';
import { systemIntegration } from '../../src/i18n/messages/systemIntegration';
import { widgets } from '../../src/i18n/messages/widgets';
import { WIDGET_NAMES } from '../../src/platform/widgetTypes';
import { SYSTEM_ACTIONS, type SystemActionName } from '../../src/routes/systemActions';

/** Returns the Siri phrases of an action, with `appNameToken` for the name of the app. */
export function listPhrases(
  name: SystemActionName,
  language: UiLanguage,
  appNameToken: string,
): string[] {
  const { action, phrase } = systemIntegration[language];
  return [phrase[name], phrase.open].map((template) =>
    template.replace('{{action}}', action[name]).replace('{{appName}}', appNameToken),
  );
}

function listLabels(language: UiLanguage): string[] {
  const { action, native } = systemIntegration[language];
  return [
    native.intentTitle,
    native.intentParameter,
    ...SYSTEM_ACTIONS.map(({ name }) => action[name]),
    ...WIDGET_NAMES.flatMap((name) => [
      widgets[language][name].title,
      widgets[language][name].description,
    ]),
  ];
}

function listAllPhrases(language: UiLanguage): string[] {
  return SYSTEM_ACTIONS.flatMap(({ name }) => listPhrases(name, language, '${applicationName}'));
}

/** Returns a strings file whose keys are the English texts, as they appear in the Swift source. */
function createStringsFile(
  listTexts: (language: UiLanguage) => string[],
  language: UiLanguage,
): string {
  const translations = listTexts(language);
  const lines = listTexts('en').map(
    (key, index) => `${JSON.stringify(key)} = ${JSON.stringify(translations[index])};\n`,
  );
  return [...new Set(lines)].join('');
}

export function createLocalizableStrings(language: UiLanguage): string {
  return createStringsFile(listLabels, language);
}

export function createAppShortcutStrings(language: UiLanguage): string {
  return createStringsFile(listAllPhrases, language);
}
