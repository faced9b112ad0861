import { createI18n } from '@/i18n/createI18n';
import { selectUiLanguage } from '@/i18n/languages';
import type { AppServices } from '@/platform/AppServices';
import { createQueryClient } from '@/platform/createQueryClient';
import { formatLocalDate } from '@/platform/localDate';
import type { WidgetSource } from '@/platform/widgetTypes';
import { loadUserData } from '@/user-data/persistence/loadUserData';
import { resolveReadingPreferences } from '@/user-data/readingPreferences';

import { createWidgetSource } from './createWidgetSource';
import { selectWidgetState } from './domain/widgetState';

async function loadStoredSource({
  assets,
  storage,
  getLanguageTags,
}: AppServices): Promise<WidgetSource> {
  const { data } = await loadUserData(storage);
  const preferences = resolveReadingPreferences(data, selectUiLanguage(getLanguageTags()));
  return createWidgetSource({
    ...selectWidgetState(data),
    assets,
    preferences,
    i18n: createI18n(preferences.uiLanguage),
    queryClient: createQueryClient(),
    today: formatLocalDate(Date.now()),
  });
}

/** Each entry point calls this, because Android redraws widgets without mounting `App`. */
export function registerWidgetTask(services: AppServices): void {
  services.widgets?.registerBackgroundSource?.(() => loadStoredSource(services));
}
