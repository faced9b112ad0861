import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSurname } from '@/catalog/surnames';
import { Button } from '@/design-system/components/Button';
import { IconButton } from '@/design-system/components/IconButton';
import { QueryContent } from '@/design-system/components/QueryContent';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import type { ScreenProps } from '@/routes/params';
import { useSetting } from '@/user-data/hooks';

import { NameFinder } from './components/NameFinder';
import { useNameList } from './hooks/useNameList';

export function NamingScreen({ route, navigation }: ScreenProps<'Naming'>): ReactElement {
  const { t } = useTranslation('naming');
  const nameListQuery = useNameList();
  const mySurnameId = useSetting('mySurnameId');
  const surnameId = route.params?.surnameId ?? mySurnameId;

  const openSurnamePicker = (): void => navigation.navigate('SurnamePicker', { purpose: 'naming' });

  const header = (
    <ScreenHeader
      title={t('title')}
      subtitle={t('subtitle')}
      actions={
        <IconButton
          icon="bookmarks-outline"
          label={t('shortlist.title')}
          onPress={() => navigation.navigate('Shortlist')}
        />
      }
    />
  );

  return (
    <Screen header={header} hasKeyboardInsets>
      {surnameId === null ? (
        <ScrollContent>
          <StateMessage
            character="名"
            title={t('noSurname.title')}
            message={t('noSurname.message')}
          >
            <Button label={t('noSurname.action')} onPress={openSurnamePicker} />
          </StateMessage>
        </ScrollContent>
      ) : (
        <QueryContent query={nameListQuery} errorTitle={t('loadFailed')}>
          {(list) => (
            <NameFinder
              list={list}
              surname={getSurname(surnameId)}
              onChangeSurname={openSurnamePicker}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
