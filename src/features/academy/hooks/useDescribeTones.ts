import { useTranslation } from 'react-i18next';

import { getTone } from '@/catalog/pinyin';

/** Returns a function that names the tones of a reading, which a screen reader may not pronounce. */
export function useDescribeTones(): (pinyin: string) => string {
  const { t } = useTranslation('academy');
  return (pinyin) =>
    pinyin
      .split(' ')
      .map((syllable) => t('tone', { tone: getTone(syllable) }))
      .join(', ');
}
