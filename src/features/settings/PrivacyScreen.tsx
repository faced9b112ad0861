import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { Columns } from '@/design-system/components/Columns';
import { Icon } from '@/design-system/components/Icon';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useServices } from '@/platform/ServicesContext';

import { ExternalLinkRow } from './components/ExternalLinkRow';

const TOPICS = [
  { name: 'storage', icon: 'phone-portrait-outline' },
  { name: 'processing', icon: 'hardware-chip-outline' },
  { name: 'sharing', icon: 'share-outline' },
  { name: 'permissions', icon: 'key-outline' },
  { name: 'network', icon: 'cloud-offline-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const privacyUrl = useServices().appInfo.links.privacy;
  const { isWide } = useWindowLayout();
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <ScrollContent isWide>
        <View className="gap-2 rounded-lg bg-feature p-5">
          <Icon name="shield-checkmark-outline" size="extraLarge" color="onFeatureAccent" />
          <AppText role="heading" variant="title" color="onFeature">
            {t('privacy.headline')}
          </AppText>
          <AppText color="onFeatureMuted">{t('privacy.summary')}</AppText>
        </View>
        <Columns columnCount={isWide ? 2 : 1}>
          {TOPICS.map(({ name, icon }) => (
            <Card key={name} className="grow gap-2 p-4">
              <View className="flex-row items-center gap-3">
                <Icon name={icon} color="gold" />
                <AppText role="heading" variant="heading" className="flex-1">
                  {t(`privacy.${name}.title`)}
                </AppText>
              </View>
              <AppText color="foregroundMuted">{t(`privacy.${name}.body`)}</AppText>
            </Card>
          ))}
        </Columns>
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
