import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { SurnameSearch } from '@/catalog/components/SurnameSearch';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { BackButton } from '@/design-system/components/BackButton';
import { Button } from '@/design-system/components/Button';
import { Callout } from '@/design-system/components/Callout';
import { HeaderBar } from '@/design-system/components/HeaderBar';
import { IconButton } from '@/design-system/components/IconButton';
import { Screen } from '@/design-system/components/Screen';
import { SearchField } from '@/design-system/components/SearchField';
import type { ScreenProps } from '@/routes/params';
import { useOpenDetail } from '@/routes/useOpenDetail';

import { SearchExamples } from './components/SearchExamples';

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation('search');
  const openDetail = useOpenDetail();
  const [query, setQuery] = useState(route.params?.q ?? '');
  const deferredQuery = useDeferredValue(query);

  function openResult(surname: Surname): void {
    Keyboard.dismiss();
    openDetail(surname);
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
          <View className="flex-1">
            <SearchField
              autoFocus={!route.params?.q}
              label={t('fieldLabel')}
              placeholder={t('placeholder')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <IconButton icon="brush-outline" label={t('handwriting')} onPress={openHandwriting} />
        </HeaderBar>
      }
    >
      <SurnameSearch
        query={deferredQuery}
        onPress={openResult}
        emptyAction={<Button icon="brush-outline" label={t('draw')} onPress={openHandwriting} />}
        spellingHelp={
          <Callout title={t('helpTitle')}>
            <AppText variant="label" color="foregroundMuted">
              {t('helpMessage')}
            </AppText>
            <Button
              variant="text"
              label={t('draw')}
              onPress={openHandwriting}
              className="-m-2 self-start"
            />
          </Callout>
        }
      >
        <SearchExamples onSelect={setQuery} />
      </SurnameSearch>
    </Screen>
  );
}
