import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchButton } from '@/catalog/components/SearchButton';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { DeferredMount } from '@/design-system/components/DeferredMount';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { BROWSE_DIMENSIONS } from '@/routes/dimensions';
import { useSettingControl } from '@/user-data/hooks';
import { SURNAME_COUNT } from '@/user-data/settings';

import { BucketList } from './components/BucketList';

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation(['browse', 'catalog', 'common']);
  const dimensionControl = useSettingControl('browseDimension');
  const deferredDimension = useDeferredValue(dimensionControl.value);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common:tabs.Browse')}
          subtitle={t('catalog:surnameCount', { count: SURNAME_COUNT })}
          leading={null}
          actions={<SearchButton />}
        />
      }
    >
      <View className="pt-2">
        <ChipGroup
          isScrollable
          label={t('dimensionLabel')}
          options={BROWSE_DIMENSIONS.map((value) => ({
            value,
            label: t(`catalog:dimension.${value}`),
          }))}
          {...dimensionControl}
        />
      </View>
      <DeferredMount>
        <BucketList dimension={deferredDimension} />
      </DeferredMount>
    </Screen>
  );
}
