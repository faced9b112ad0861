import { useTranslation } from 'react-i18next';

import type { RadioGroupProps } from '@/design-system/components/radioGroup';
import { useSetSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';
import { READING_MODES, type ReadingMode } from '@/user-data/settings';

/** Returns the props of a radio group that shows and sets the effective reading mode. */
export function useReadingModeControl(): RadioGroupProps<ReadingMode> {
  const { t } = useTranslation('catalog');
  const setSetting = useSetSetting();
  return {
    label: t('readingMode.label'),
    options: READING_MODES.map((value) => ({ value, label: t(`readingMode.${value}`) })),
    value: useReadingPreferences().mode,
    onChange: (mode) => {
      setSetting('readingMode', mode);
      // With showEnglish off, selecting the bilingual mode would have no visible effect.
      if (mode === 'bilingual') setSetting('showEnglish', true);
    },
  };
}
