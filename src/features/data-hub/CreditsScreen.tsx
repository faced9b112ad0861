import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SOURCE_LICENCES } from '@/catalog/vocabulary';
import { AppText } from '@/design-system/components/AppText';
import { Callout } from '@/design-system/components/Callout';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { Seal } from '@/design-system/components/Seal';
import { SplitContent } from '@/design-system/components/SplitContent';
import { useServices } from '@/platform/ServicesContext';

import { CreditedWorkGroup } from './components/CreditedWorkGroup';
import { LicenceTextGroup } from './components/LicenceTextGroup';
import { SourceGroup } from './components/SourceGroup';

const SEAL_SIZE = 64;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation(['dataHub', 'common']);
  const { appInfo } = useServices();
  return (
    <Screen header={<ScreenHeader title={t('credits.title')} subtitle={t('credits.subtitle')} />}>
      <SplitContent
        primary={
          <>
            <View className="items-center pt-2">
              <Seal size={SEAL_SIZE} />
              <AppText variant="title" className="pt-2">
                {t('common:appName')}
              </AppText>
              <AppText variant="label" color="foregroundSubtle">
                {t('credits.version', { version: appInfo.version })}
              </AppText>
            </View>
            <Callout title={t('credits.contentTitle')} tag={t('credits.referenceOnly')}>
              <AppText variant="label" color="foregroundMuted">
                {t('credits.contentMessage')}
              </AppText>
            </Callout>
            <CreditedWorkGroup />
          </>
        }
        secondary={
          <>
            {SOURCE_LICENCES.map((licence) => (
              <SourceGroup key={licence} licence={licence} />
            ))}
            <LicenceTextGroup />
          </>
        }
      />
    </Screen>
  );
}
