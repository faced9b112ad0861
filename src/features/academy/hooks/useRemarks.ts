import { useTranslation } from 'react-i18next';

import { getUniqueName } from '@/catalog/surnameText';
import { useSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import type { Question } from '../domain/buildQuestion';
import { formatReading, getDistractors, type DistractorIndex } from '../domain/distractorIndex';
import { locateInClassic } from '../domain/locateInClassic';

/** Returns the remarks that follow the selection of the option at `selectedIndex`. */
export function useRemarks(
  question: Question,
  distractorIndex: DistractorIndex,
  selectedIndex: number,
): string[] {
  const { t } = useTranslation(['academy', 'common']);
  const { script, showGlosses } = useReadingPreferences();
  const phoneticSystem = useSetting('phoneticSystem');
  const { id, alternateReadings, englishMeaning } = question.surname;
  const { everydayReading } = getDistractors(distractorIndex, id);
  const isMistake = selectedIndex !== question.answerIndex;
  const remarks: string[] = [];

  if (question.mode === 'recognition' && isMistake) {
    const selection = question.options[selectedIndex]!;
    const name = getUniqueName(selection, script);
    remarks.push(t('remark.selectedReading', { name, reading: selection[phoneticSystem] }));
  }
  if (question.mode === 'recognition' && showGlosses && englishMeaning !== null)
    remarks.push(
      t('remark.meaning', {
        name: getUniqueName(question.surname, script),
        meaning: englishMeaning,
      }),
    );
  if (question.mode === 'pinyin' && everydayReading !== null) {
    const reading = formatReading(distractorIndex, everydayReading, phoneticSystem);
    remarks.push(t('remark.everydayReading', { reading }));
  }
  if (question.mode === 'pinyin' && alternateReadings.length > 0) {
    const readings = alternateReadings
      .map((pinyin) => formatReading(distractorIndex, pinyin, phoneticSystem))
      .join(t('common:listSeparator'));
    remarks.push(t('remark.alternateReadings', { readings }));
  }
  if (question.mode === 'chain' && isMistake) {
    const selection = question.options[selectedIndex]!;
    const { lineNumber } = locateInClassic(selection).line;
    remarks.push(t('remark.selectedLine', { name: getUniqueName(selection, script), lineNumber }));
  }
  return remarks;
}
