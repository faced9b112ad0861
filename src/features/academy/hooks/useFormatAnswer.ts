import { useTranslation } from 'react-i18next';

import { getChineseText } from '@/catalog/localizedText';
import { getUniqueName } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { useTheme } from '@/design-system/theme/ThemeContext';
import type { AcademyMode } from '@/routes/academyModes';
import { useSetting } from '@/user-data/hooks';

import { locateInClassic } from '../domain/locateInClassic';

/** Returns a function that states the correct answer to a question in one sentence. */
export function useFormatAnswer(): (mode: AcademyMode, surname: Surname) => string {
  const { t } = useTranslation(['academy', 'vocabulary']);
  const { script } = useTheme();
  const phoneticSystem = useSetting('phoneticSystem');

  return (mode, surname) => {
    const name = getUniqueName(surname, script);
    if (mode === 'origin')
      return t('answer.origin', { name, origin: t(`vocabulary:origin.${surname.originTag}`) });
    if (mode === 'chain') {
      const { line } = locateInClassic(surname);
      return t('answer.line', { lineNumber: line.lineNumber, text: getChineseText(line, script) });
    }
    return t('answer.reading', { name, reading: surname[phoneticSystem] });
  };
}
