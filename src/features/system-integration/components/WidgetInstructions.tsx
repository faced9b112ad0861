import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/platform/ServicesContext';

import { GUIDE_PLATFORM } from '../guidePlatform';
import { GuideSection } from './GuideSection';
import { HomeScreenIllustration } from './HomeScreenIllustration';
import { LiveActivityIllustration } from './LiveActivityIllustration';
import { LockScreenIllustration } from './LockScreenIllustration';

export function WidgetInstructions(): ReactElement {
  const { t } = useTranslation('systemGuides');
  const { widgets, liveActivity } = useServices();
  return (
    <>
      <GuideSection
        title={t(`${GUIDE_PLATFORM}.homeScreen.title`)}
        steps={[
          t(`${GUIDE_PLATFORM}.homeScreen.first`),
          t(`${GUIDE_PLATFORM}.homeScreen.second`),
          t(`${GUIDE_PLATFORM}.homeScreen.third`),
        ]}
        isAvailable={widgets !== null}
      >
        <HomeScreenIllustration />
      </GuideSection>
      {GUIDE_PLATFORM === 'ios' && (
        <>
          <GuideSection
            title={t('lockScreen.title')}
            steps={[t('lockScreen.first'), t('lockScreen.second')]}
            isAvailable={widgets !== null}
          >
            <LockScreenIllustration />
          </GuideSection>
          <GuideSection
            title={t('liveActivity.title')}
            steps={[t('liveActivity.first'), t('liveActivity.second')]}
            isAvailable={liveActivity !== null}
          >
            <LiveActivityIllustration />
          </GuideSection>
        </>
      )}
    </>
  );
}
