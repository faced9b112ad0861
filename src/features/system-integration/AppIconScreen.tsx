import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { APP_ICONS } from '@/platform/SystemServices';

import { AppIconImage } from './components/AppIconImage';
import { AppIconOption } from './components/AppIconOption';
import { IconPlaceholder } from './components/IconPlaceholder';
import { UnavailableNotice } from './components/UnavailableNotice';
import { useAppIcon } from './hooks/useAppIcon';

const PREVIEW_SIZE = 104;

export function AppIconScreen(): ReactElement {
  const { t } = useTranslation(['systemIntegration', 'common']);
  const { currentIcon, isAvailable, selectIcon } = useAppIcon();
  return (
    <Screen header={<ScreenHeader title={t('icon.title')} subtitle={t('icon.subtitle')} />}>
      <ScrollContent>
        <View aria-hidden className="items-center gap-2 rounded-lg bg-backgroundMuted pb-5 pt-7">
          <View className="flex-row items-center gap-6">
            <IconPlaceholder />
            <AppIconImage name={currentIcon} size={PREVIEW_SIZE} />
            <IconPlaceholder />
          </View>
          <AppText variant="label">{t('common:appName')}</AppText>
        </View>
        <View role="radiogroup" aria-label={t('icon.title')}>
          <RowGroup footnote={Platform.OS === 'android' ? t('icon.androidNote') : undefined}>
            {!isAvailable && <UnavailableNotice message={t('icon.previewOnly')} />}
            {APP_ICONS.map((name) => (
              <AppIconOption
                key={name}
                name={name}
                isSelected={name === currentIcon}
                onPress={() => selectIcon(name)}
              />
            ))}
          </RowGroup>
        </View>
      </ScrollContent>
    </Screen>
  );
}
