import type { WidgetContext } from '@/features/system-integration/domain/widgetContent';
import { selectWidgetState } from '@/features/system-integration/domain/widgetState';
import { createI18n } from '@/i18n/createI18n';
import { resolveReadingPreferences } from '@/user-data/readingPreferences';
import type { SettingKey, Settings } from '@/user-data/settings';
import { createEmptyUserData, putRecords } from '@/user-data/userData';

import { readDetailById } from './readDetail';

/** Returns the context of a user with `settings`, which reads the generated details in Node. */
export function createWidgetContext(settings: Partial<Settings> = {}): WidgetContext {
  const records = Object.entries(settings).map(([key, value]) => ({
    key: key as SettingKey,
    value,
  }));
  const data = putRecords(createEmptyUserData(), 'settings', records, 0);
  const preferences = resolveReadingPreferences(data, 'en');
  return {
    ...selectWidgetState(data),
    preferences,
    i18n: createI18n(preferences.uiLanguage),
    loadTrivia: async (surnameId) => readDetailById(surnameId).trivia,
  };
}
