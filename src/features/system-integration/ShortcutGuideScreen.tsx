import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlsSection } from './components/ControlsSection';
import { GuideLayout } from './components/GuideLayout';
import { LauncherMenuSection } from './components/LauncherMenuSection';
import { LinkSection } from './components/LinkSection';
import { SystemSearchSection } from './components/SystemSearchSection';
import { VoiceSection } from './components/VoiceSection';

export function ShortcutGuideScreen(): ReactElement {
  const { t } = useTranslation('systemGuides');
  return (
    <GuideLayout
      title={t('shortcuts.title')}
      subtitle={t('shortcuts.subtitle')}
      firstColumn={
        <>
          <LauncherMenuSection />
          <ControlsSection />
        </>
      }
      secondColumn={
        <>
          <VoiceSection />
          <SystemSearchSection />
          <LinkSection />
        </>
      }
    />
  );
}
