import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RowGroup } from '@/design-system/components/RowGroup';
import { SwitchRow } from '@/design-system/components/SwitchRow';
import { useServices } from '@/platform/ServicesContext';
import { useSettingControl } from '@/user-data/hooks';

import type { ReciteController } from '../createReciteController';

export function PlaybackOptions({ controller }: { controller: ReciteController }): ReactElement {
  const { t } = useTranslation('recite');
  const isMuted = useStore(controller.store, (state) => state.isMuted);
  const liveActivityControl = useSettingControl('showLiveActivity');
  const hasLiveActivity = useServices().liveActivity !== null;

  return (
    <RowGroup>
      <SwitchRow
        icon="volume-medium-outline"
        tint="teal"
        label={t('speakLines')}
        description={t('speakLinesHint')}
        value={!isMuted}
        onChange={(shouldSpeak) => controller.setStepOptions({ isMuted: !shouldSpeak })}
      />
      <SwitchRow
        icon="phone-portrait-outline"
        tint="indigo"
        label={t('liveActivity')}
        description={t(hasLiveActivity ? 'liveActivityHint' : 'liveActivityUnavailable')}
        disabled={!hasLiveActivity}
        value={hasLiveActivity && liveActivityControl.value}
        onChange={liveActivityControl.onChange}
      />
    </RowGroup>
  );
}
