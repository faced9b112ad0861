import type { i18n as I18n } from 'i18next';

import { getChineseText } from '@/catalog/localizedText';
import type { LockScreenMetadata } from '@/platform/SpeechServices';
import type { ReadingPreferences } from '@/user-data/readingPreferences';

import { getLine } from './lines';

export function formatLineMetadata(
  { t }: I18n,
  lineNumber: number,
  { script, phoneticSystem }: ReadingPreferences,
): LockScreenMetadata {
  const line = getLine(lineNumber);
  const readings = phoneticSystem ? line[phoneticSystem] : [];
  return {
    title: [getChineseText(line, script), ...readings].join(' '),
    subtitle: `${t('recite:line', { lineNumber })} · ${t('recite:classicTitle')}`,
  };
}
