import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { ThemeProvider } from '@/design-system/theme/ThemeProvider';
import { createI18n } from '@/i18n/createI18n';
import { selectUiLanguage } from '@/i18n/languages';
import { useServices } from '@/platform/ServicesContext';

import { useSetting, useUserData } from '../hooks';
import { ReadingPreferencesContext, resolveReadingPreferences } from '../readingPreferences';

/** Applies the stored language, reading and theme settings to `children`. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { getLanguageTags } = useServices();
  const [deviceLanguage] = useState(() => selectUiLanguage(getLanguageTags()));
  const preferences = useUserData(
    useShallow((data) => resolveReadingPreferences(data, deviceLanguage)),
  );
  const [i18n] = useState(() => createI18n(preferences.uiLanguage));
  const themeMode = useSetting('theme');
  const accent = useSetting('accent');
  const fontScale = useSetting('fontScale');

  useLayoutEffect(() => {
    if (i18n.language !== preferences.uiLanguage) void i18n.changeLanguage(preferences.uiLanguage);
  }, [i18n, preferences.uiLanguage]);

  return (
    <I18nextProvider i18n={i18n}>
      <ReadingPreferencesContext value={preferences}>
        <ThemeProvider
          mode={themeMode}
          accent={accent}
          fontScale={fontScale}
          script={preferences.script}
        >
          {children}
        </ThemeProvider>
      </ReadingPreferencesContext>
    </I18nextProvider>
  );
}
