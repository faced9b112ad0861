import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useServices } from '@/platform/ServicesContext';

import { ExternalLinkRow } from './components/ExternalLinkRow';

const TOPICS = ['storage', 'processing', 'sharing', 'permissions', 'network', 'deletion'] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const privacyUrl = useServices().appInfo.links.privacy;
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <ScrollContent>
        <View className="gap-2 rounded-lg bg-feature p-5">
          <Icon name="shield-checkmark-outline" size="extraLarge" color="onFeatureAccent" />
          <AppText role="heading" variant="title" color="onFeature">
            {t('privacy.headline')}
          </AppText>
          <AppText color="onFeatureMuted">{t('privacy.summary')}</AppText>
        </View>
        {TOPICS.map((topic) => (
          <View key={topic} className="gap-1 px-1">
            <AppText role="heading" variant="heading">
              {t(`privacy.${topic}.title`)}
            </AppText>
            <AppText color="foregroundMuted">{t(`privacy.${topic}.body`)}</AppText>
          </View>
        ))}
        {privacyUrl ? (
          <RowGroup>
            <ExternalLinkRow
              icon="globe-outline"
              tint="indigo"
              label={t('link.privacy')}
              url={privacyUrl}
            />
          </RowGroup>
        ) : null}
      </ScrollContent>
    </Screen>
  );
}
