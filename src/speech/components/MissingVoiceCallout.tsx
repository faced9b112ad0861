import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { Callout } from '@/design-system/components/Callout';
import { useServices } from '@/platform/ServicesContext';

export function MissingVoiceCallout(): ReactElement {
  const { t } = useTranslation(['speech', 'common']);
  const { openVoiceSettings } = useServices();
  return (
    <Callout title={t('error.noVoice')}>
      <AppText variant="label" color="foregroundMuted">
        {t(Platform.OS === 'android' ? 'installSteps.android' : 'installSteps.ios')}
      </AppText>
      <Button
        variant="secondary"
        label={t('common:openSystemSettings')}
        onPress={() => void openVoiceSettings()}
      />
    </Callout>
  );
}
