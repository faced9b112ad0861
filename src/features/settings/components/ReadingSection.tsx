import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReadingModeControl } from '@/catalog/useReadingModeControl';
import { ChoiceRow } from '@/design-system/components/ChoiceRow';
import { RowGroup } from '@/design-system/components/RowGroup';
import { SwitchRow } from '@/design-system/components/SwitchRow';
import { LANGUAGE_NAMES, SCRIPTS, UI_LANGUAGES } from '@/i18n/languages';
import { useSetSetting, useSettingControl } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';
import { PHONETIC_SYSTEMS } from '@/user-data/settings';

const SCRIPT_EXAMPLES = { simplified: '赵钱孙李', traditional: '趙錢孫李' };
const PHONETIC_EXAMPLES = { pinyin: '林 lín', zhuyin: '林 ㄌㄧㄣˊ' };

export function ReadingSection(): ReactElement {
  const { t } = useTranslation(['settings', 'catalog', 'onboarding']);
  const { uiLanguage, mode, showGlosses } = useReadingPreferences();
  const setSetting = useSetSetting();
  const scriptControl = useSettingControl('englishScript');
  const readingModeControl = useReadingModeControl();
  const showPinyinControl = useSettingControl('showPinyin');
  const phoneticControl = useSettingControl('phoneticSystem');

  return (
    <RowGroup title={t('section.reading')}>
      <ChoiceRow
        icon="globe-outline"
        tint="indigo"
        label={t('onboarding:language')}
        options={UI_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={uiLanguage}
        onChange={(language) => setSetting('uiLanguage', language)}
      />
      {uiLanguage === 'en' && (
        <ChoiceRow
          icon="brush-outline"
          tint="red"
          label={t('catalog:script.label')}
          options={SCRIPTS.map((value) => ({
            value,
            label: t(`catalog:script.${value}`),
            description: SCRIPT_EXAMPLES[value],
          }))}
          {...scriptControl}
        />
      )}
      <ChoiceRow icon="book-outline" {...readingModeControl} />
      <SwitchRow
        icon="language-outline"
        tint="indigo"
        label={t('showEnglish.label')}
        description={t(mode === 'en' ? 'showEnglish.required' : 'showEnglish.description')}
        value={showGlosses}
        disabled={mode === 'en'}
        onChange={(isOn) => setSetting('showEnglish', isOn)}
      />
      <SwitchRow
        icon="text-outline"
        tint="teal"
        label={t(`showReading.${phoneticControl.value}`)}
        {...showPinyinControl}
      />
      {showPinyinControl.value && (
        <ChoiceRow
          icon="chatbubble-outline"
          tint="teal"
          label={t('phoneticSystem.label')}
          options={PHONETIC_SYSTEMS.map((value) => ({
            value,
            label: t(`phoneticSystem.${value}`),
            description: PHONETIC_EXAMPLES[value],
          }))}
          {...phoneticControl}
        />
      )}
    </RowGroup>
  );
}
