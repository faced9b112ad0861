import type { i18n as I18n } from 'i18next';

import { getChineseText } from '@/catalog/localizedText';
import type { Script } from '@/i18n/languages';

import { getLine, LINE_LENGTH } from './lines';

/** Returns the accessibility label of a line, which omits its hidden characters. */
export function formatLineLabel(
  { t }: I18n,
  lineNumber: number,
  visibleCount: number,
  script: Script,
): string {
  return [
    t('recite:line', { lineNumber }),
    getChineseText(getLine(lineNumber), script).slice(0, visibleCount),
    visibleCount < LINE_LENGTH && t('recite:row.hidden'),
  ]
    .filter(Boolean)
    .join(', ');
}
