import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/design-system/components/ChoiceRow';
import { RowContent, type RowContentProps } from '@/design-system/components/RowContent';
import type { Voice } from '@/platform/SpeechServices';
import { useSettingControl } from '@/user-data/hooks';
import type { ContentLanguage } from '@/user-data/readingPreferences';

import { filterVoices, selectVoice, VOICE_SETTING_KEYS } from '../voices';

interface VoiceRowProps {
  language: ContentLanguage;
  voices: readonly Voice[];
}

export function VoiceRow({ language, voices }: VoiceRowProps): ReactElement {
  const { t } = useTranslation('speech');
  const { value: preferredId, onChange } = useSettingControl(VOICE_SETTING_KEYS[language]);
  const selectedVoice = selectVoice(voices, language, preferredId);
  const content: RowContentProps = {
    icon: 'person-outline',
    label: t('voice', { language: t(`language.${language}`) }),
  };
  if (!selectedVoice) return <RowContent {...content} description={t('notInstalled')} />;

  const options = filterVoices(voices, language).map(
    ({ id, name, languageTag, quality }, index) => ({
      value: id,
      label: name ?? t('unnamedVoice', { number: index + 1 }),
      description: quality === 'enhanced' ? `${languageTag} · ${t('enhanced')}` : languageTag,
      // The system names its voices, so the font subsets may not cover a name.
      isUserText: name !== null,
    }),
  );
  return <ChoiceRow {...content} options={options} value={selectedVoice.id} onChange={onChange} />;
}
