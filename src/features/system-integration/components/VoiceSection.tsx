import { useLinkTo } from '@react-navigation/native';
import type { i18n as I18n } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';
import { useServices } from '@/platform/ServicesContext';
import { SYSTEM_ACTIONS, type SystemActionName } from '@/routes/systemActions';

import { GUIDE_PLATFORM } from '../guidePlatform';
import { UnavailableNotice } from './UnavailableNotice';

function formatPhrase({ t }: I18n, name: SystemActionName): string {
  if (GUIDE_PLATFORM === 'ios') {
    return t(`systemIntegration:phrase.${name}`, { appName: t('common:appName') });
  }
  // Google's App Actions have no Chinese locale.
  const english = { lng: 'en' };
  return t('systemIntegration:phrase.open', {
    ...english,
    action: t(`systemIntegration:action.${name}`, english),
    appName: t('common:appName', english),
  });
}

export function VoiceSection(): ReactElement {
  const { t, i18n } = useTranslation('systemGuides');
  const { hasVoiceAssistant } = useServices().shortcutSupport;
  const linkTo = useLinkTo();
  return (
    <RowGroup
      title={t(`${GUIDE_PLATFORM}.voice.title`)}
      footnote={t(`${GUIDE_PLATFORM}.voice.note`)}
    >
      {!hasVoiceAssistant && <UnavailableNotice />}
      {SYSTEM_ACTIONS.map(({ name, icon }) => (
        <ActionRow
          key={name}
          icon={icon}
          tint="indigo"
          label={formatPhrase(i18n, name)}
          onPress={() => linkTo(`/${name}`)}
        />
      ))}
    </RowGroup>
  );
}
