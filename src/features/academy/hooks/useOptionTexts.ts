import { useTranslation } from 'react-i18next';

import { getCharacters } from '@/catalog/surnameText';
import { useSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { useDescribeTones } from './useDescribeTones';
import type { Question } from '../domain/buildQuestion';
import { formatReading, type DistractorIndex } from '../domain/distractorIndex';

export interface OptionText {
  label: string;
  /** Displayed above `label`. */
  reading?: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function useOptionTexts(question: Question, distractorIndex: DistractorIndex): OptionText[] {
  const { t } = useTranslation('vocabulary');
  const { script, phoneticSystem } = useReadingPreferences();
  // A question about readings displays them even when the `showPinyin` setting is off.
  const studiedSystem = useSetting('phoneticSystem');
  const describeTones = useDescribeTones();

  switch (question.mode) {
    case 'recognition':
      return question.options.map((surname) => ({ label: getCharacters(surname, script) }));
    case 'pinyin':
      return question.options.map((pinyin) => {
        const label = formatReading(distractorIndex, pinyin, studiedSystem);
        return { label, accessibilityLabel: `${label}, ${describeTones(pinyin)}` };
      });
    case 'chain':
      return question.options.map((surname) => {
        const label = getCharacters(surname, script);
        if (phoneticSystem === null) return { label };
        const reading = surname[phoneticSystem];
        return { label, reading, accessibilityLabel: `${label} ${reading}` };
      });
    case 'origin':
      return question.options.map((tag) => ({ label: t(`origin.${tag}`) }));
  }
}
