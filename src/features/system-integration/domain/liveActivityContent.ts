import type { i18n as I18n } from 'i18next';

import { CLASSIC_LINES } from '@/catalog/classicLines';
import { getChineseText } from '@/catalog/localizedText';
import type { LiveActivityContent } from '@/platform/widgetTypes';
import { createLink } from '@/routes/paths';
import type { ReadingPreferences } from '@/user-data/readingPreferences';
import { DEFAULT_SETTINGS } from '@/user-data/settings';

import { FEATURE_TOKENS, resolveWidgetColors } from './widgetColors';

/** The Dynamic Island is always black, so the activity has the colours of the feature card. */
const COLORS = resolveWidgetColors(FEATURE_TOKENS, DEFAULT_SETTINGS.accent);

export function createLiveActivityContent(
  { t }: I18n,
  { script, phoneticSystem }: ReadingPreferences,
  { lineNumber, isPlaying }: { lineNumber: number; isPlaying: boolean },
): LiveActivityContent {
  const line = CLASSIC_LINES[lineNumber - 1]!;
  const total = CLASSIC_LINES.length;
  return {
    url: createLink('recite'),
    title: t('systemIntegration:action.recite'),
    script,
    colors: COLORS,
    characters: getChineseText(line, script),
    reading: phoneticSystem ? line[phoneticSystem].join(' ') : '',
    position: t('widgets:linePosition', { lineNumber, total }),
    shortPosition: `${lineNumber}/${total}`,
    staleMessage: t('widgets:staleLine'),
    progress: lineNumber / total,
    isPlaying,
  };
}
