import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Overline } from '@/design-system/components/Overline';
import { Sheet, type SheetVisibilityProps } from '@/design-system/components/Sheet';
import { SteppedSlider } from '@/design-system/components/SteppedSlider';
import { useSettingControl } from '@/user-data/hooks';
import type { ContentLanguage } from '@/user-data/readingPreferences';
import { SPEECH_RATE_RANGE } from '@/user-data/settings';

import { formatRate } from '../formatRate';
import { VoiceRows } from './VoiceRows';

interface VoiceSheetProps extends SheetVisibilityProps {
  languages: readonly ContentLanguage[];
  /** The playback options of the screen. */
  children: ReactNode;
}

export function VoiceSheet({ languages, children, ...visibility }: VoiceSheetProps): ReactElement {
  const { t } = useTranslation('speech');
  const rateControl = useSettingControl('speechRate');
  return (
    <Sheet title={t('options')} {...visibility}>
      <Overline title={t('speed')} />
      <SteppedSlider
        label={t('speed')}
        decrementLabel={t('slower')}
        incrementLabel={t('faster')}
        range={SPEECH_RATE_RANGE}
        formatValue={formatRate}
        {...rateControl}
      />
      <VoiceRows languages={languages} />
      {children}
    </Sheet>
  );
}
