import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/components/Button';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import type { FavouriteList } from '@/user-data/favourites';
import { DEFAULT_LIST_ID } from '@/user-data/records';

import { ListActions } from './ListActions';

export function EmptyList({ list }: { list: FavouriteList }): ReactElement {
  const { t } = useTranslation('favourites');
  const navigation = useNavigation();
  const messageKey = list.id === DEFAULT_LIST_ID ? 'emptyDefaultList' : 'emptyUserList';
  return (
    <ScrollContent>
      <StateMessage
        character="藏"
        title={t(`${messageKey}.title`)}
        message={t(`${messageKey}.message`)}
      >
        <Button
          label={t('browse')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Browse' })}
        />
      </StateMessage>
      <ListActions list={list} />
    </ScrollContent>
  );
}
