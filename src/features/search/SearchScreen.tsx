import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { BackButton } from '@/design-system/components/BackButton';
import { HeaderBar } from '@/design-system/components/HeaderBar';
import { IconButton } from '@/design-system/components/IconButton';
import { Screen } from '@/design-system/components/Screen';
import { SearchField } from '@/design-system/components/SearchField';
import type { ScreenProps } from '@/routes/params';

import { SearchBody } from './components/SearchBody';

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation('search');
  const [query, setQuery] = useState(route.params?.q ?? '');
  const deferredQuery = useDeferredValue(query);

  // A repeated link reuses this screen, in which the user may have typed another query.
  const [appliedParams, setAppliedParams] = useState(route.params);
  if (appliedParams !== route.params) {
    setAppliedParams(route.params);
    setQuery(route.params?.q ?? '');
  }

  function openHandwriting(): void {
    Keyboard.dismiss();
    navigation.navigate('Handwriting');
  }

  return (
    <Screen
      header={
        <HeaderBar>
          <BackButton />
          <View className="flex-1 items-center">
            <View className="w-full max-w-reading">
              <SearchField
                autoFocus={!route.params?.q}
                label={t('fieldLabel')}
                placeholder={t('placeholder')}
                value={query}
                onChangeText={setQuery}
              />
            </View>
          </View>
          <IconButton icon="brush-outline" label={t('handwriting')} onPress={openHandwriting} />
        </HeaderBar>
      }
    >
      <SearchBody
        query={deferredQuery}
        onSelectExample={setQuery}
        onOpenHandwriting={openHandwriting}
      />
    </Screen>
  );
}
