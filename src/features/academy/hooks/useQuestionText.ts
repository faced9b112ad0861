import { useTranslation } from 'react-i18next';

import { getCharacters, getUniqueName } from '@/catalog/surnameText';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useSetting } from '@/user-data/hooks';

import type { Question } from '../domain/buildQuestion';
import { getDistractors, getZhuyin, type DistractorIndex } from '../domain/distractorIndex';
import { locateInClassic } from '../domain/locateInClassic';

interface QuestionText {
  optionLabels: string[];
  /** Returns the remarks that follow the selection of the option at `selectedIndex`. */
  listRemarks: (selectedIndex: number) => string[];
}

export function useQuestionText(
  question: Question,
  distractorIndex: DistractorIndex,
): QuestionText {
  const { t } = useTranslation(['academy', 'common', 'vocabulary']);
  const { script } = useTheme();
  // A question about readings displays them even when the `showPinyin` setting is off.
  const phoneticSystem = useSetting('phoneticSystem');

  function formatReading(pinyin: string): string {
    return phoneticSystem === 'zhuyin' ? getZhuyin(distractorIndex, pinyin) : pinyin;
  }

  function listOptionLabels(): string[] {
    if (question.mode === 'pinyin') return question.options.map(formatReading);
    if (question.mode === 'origin')
      return question.options.map((tag) => t(`vocabulary:origin.${tag}`));
    return question.options.map((surname) => getCharacters(surname, script));
  }

  function listReadingRemarks(): string[] {
    const { id, alternateReadings } = question.surname;
    const { everydayReading } = getDistractors(distractorIndex, id);
    const remarks: string[] = [];
    if (everydayReading !== null)
      remarks.push(t('remark.everydayReading', { reading: formatReading(everydayReading) }));
    if (alternateReadings.length > 0) {
      const readings = alternateReadings.map(formatReading).join(t('common:listSeparator'));
      remarks.push(t('remark.alternateReadings', { readings }));
    }
    return remarks;
  }

  function listRemarks(selectedIndex: number): string[] {
    if (question.mode === 'pinyin') return listReadingRemarks();
    if (question.mode === 'origin' || selectedIndex === question.answerIndex) return [];
    const selection = question.options[selectedIndex]!;
    const name = getUniqueName(selection, script);
    return question.mode === 'chain'
      ? [t('remark.selectedLine', { name, lineNumber: locateInClassic(selection).line.lineNumber })]
      : [t('remark.selectedReading', { name, reading: selection[phoneticSystem] })];
  }

  return { optionLabels: listOptionLabels(), listRemarks };
}
