import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/components/Button';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import type { ScreenProps } from '@/routes/params';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactElement {
  const { t } = useTranslation(['systemIntegration', 'common']);
  return (
    <Screen header={<ScreenHeader title={t('notFound.header')} />}>
      <ScrollContent>
        <StateMessage character="迷" title={t('notFound.title')} message={t('notFound.message')}>
          <Button
            icon="search"
            label={t('notFound.search')}
            onPress={() => navigation.replace('Search')}
          />
          <Button
            variant="text"
            label={t('common:crash.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        </StateMessage>
      </ScrollContent>
    </Screen>
  );
}
