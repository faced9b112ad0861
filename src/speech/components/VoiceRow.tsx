import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/design-system/components/ChoiceRow';
import { RowContent, type RowContentProps } from '@/design-system/components/RowContent';
import type { Voice } from '@/platform/SpeechServices';
import { useSettingControl } from '@/user-data/hooks';
import type { ContentLanguage } from '@/user-data/readingPreferences';

import { filterVoices, selectVoice, VOICE_SETTING_KEYS } from '../voices';

const REGIONS = ['CN', 'TW', 'GB', 'US', 'AU', 'IE', 'IN', 'NG', 'ZA'] as const;

interface VoiceRowProps {
  language: ContentLanguage;
  /** `undefined` while loading. */
  voices: readonly Voice[] | undefined;
}

export function VoiceRow({ language, voices }: VoiceRowProps): ReactElement {
  const { t } = useTranslation('speech');
  const { value: preferredId, onChange } = useSettingControl(VOICE_SETTING_KEYS[language]);
  const content: RowContentProps = {
    icon: 'person-outline',
    label: t('voice', { language: t(`language.${language}`) }),
  };
  if (!voices) return <RowContent {...content} />;

  const selectedVoice = selectVoice(voices, language, preferredId);
  if (!selectedVoice) return <RowContent {...content} description={t('notInstalled')} />;

  const describeVoice = ({ languageTag, quality }: Voice): string => {
    const region = REGIONS.find((code) => languageTag.endsWith(code));
    const regionName = region ? t(`region.${region}`) : languageTag;
    return quality === 'enhanced' ? `${regionName} · ${t('enhanced')}` : regionName;
  };
  const options = filterVoices(voices, language).map((voice, index) => ({
    value: voice.id,
    label: voice.name ?? t('unnamedVoice', { number: index + 1 }),
    description: describeVoice(voice),
    // The system names its voices, so the font subsets may not cover a name.
    isUserText: voice.name !== null,
  }));
  return <ChoiceRow {...content} options={options} value={selectedVoice.id} onChange={onChange} />;
}
