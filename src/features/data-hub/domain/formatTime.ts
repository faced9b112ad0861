import { DATE_LOCALES } from '@/i18n/dateLocales';
import type { UiLanguage } from '@/i18n/languages';

export function formatTime(time: number, language: UiLanguage): string {
  return new Date(time).toLocaleTimeString(DATE_LOCALES[language], {
    hour: 'numeric',
    minute: '2-digit',
  });
}
