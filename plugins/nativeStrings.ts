import type { ExpoConfig } from 'expo/config';

import { UI_LANGUAGES, type UiLanguage } from '../src/i18n/languages';
import { common } from '../src/i18n/messages/common';
import { systemIntegration } from '../src/i18n/messages/systemIntegration';
import { widgets } from '../src/i18n/messages/widgets';
import { WIDGET_NAMES, type WidgetName } from '../src/platform/widgetTypes';
import { SYSTEM_ACTIONS, type SystemActionName } from '../src/routes/systemActions';

type StringTable = Record<string, string>;

export function getActionStringKey(name: SystemActionName): string {
  return `action_${name}`;
}

export function getWidgetStringKey(name: WidgetName, field: 'title' | 'description'): string {
  return `${name.toLowerCase()}_${field}`;
}

function createActionStrings(language: UiLanguage): StringTable {
  const labels = systemIntegration[language].action;
  return Object.fromEntries(
    SYSTEM_ACTIONS.map(({ name }) => [getActionStringKey(name), labels[name]]),
  );
}

export function createAndroidStrings(language: UiLanguage): StringTable {
  const strings: StringTable = {
    app_name: common[language].appName,
    ...createActionStrings(language),
  };
  for (const name of WIDGET_NAMES) {
    strings[getWidgetStringKey(name, 'title')] = widgets[language][name].title;
    strings[getWidgetStringKey(name, 'description')] = widgets[language][name].description;
  }
  return strings;
}

function createInfoPlistStrings(language: UiLanguage): StringTable {
  return {
    CFBundleDisplayName: common[language].appName,
    NSPhotoLibraryAddUsageDescription: systemIntegration[language].native.savePhotosPermission,
    ...createActionStrings(language),
  };
}

export function createLocales(): ExpoConfig['locales'] {
  return Object.fromEntries(
    UI_LANGUAGES.map((language) => [
      language,
      { ios: createInfoPlistStrings(language), android: createAndroidStrings(language) },
    ]),
  );
}
