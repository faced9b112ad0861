import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/components/Button';
import { QueryContent } from '@/design-system/components/QueryContent';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import type { ScreenProps } from '@/routes/params';
import { useUserData } from '@/user-data/hooks';

import { ShortlistCards } from './components/ShortlistCards';
import { useNameList } from './hooks/useNameList';

export function ShortlistScreen({ navigation }: ScreenProps<'Shortlist'>): ReactElement {
  const { t } = useTranslation('naming');
  const nameListQuery = useNameList();
  const nameCount = useUserData((data) => data.shortlist.size);
  const subtitle = nameCount > 0 ? t('nameCount', { count: nameCount }) : undefined;

  return (
    <Screen header={<ScreenHeader title={t('shortlist.title')} subtitle={subtitle} />}>
      {nameCount === 0 ? (
        <ScrollContent>
          <StateMessage
            character="名"
            title={t('shortlist.emptyTitle')}
            message={t('shortlist.emptyMessage')}
          >
            <Button
              label={t('shortlist.emptyAction')}
              onPress={() => navigation.popTo('Naming', undefined, { merge: true })}
            />
          </StateMessage>
        </ScrollContent>
      ) : (
        <QueryContent query={nameListQuery} errorTitle={t('loadFailed')}>
          {(list) => <ShortlistCards list={list} />}
        </QueryContent>
      )}
    </Screen>
  );
}
