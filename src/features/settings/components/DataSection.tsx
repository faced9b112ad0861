import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';

export function DataSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <RowGroup title={t('section.data')}>
      <ActionRow
        icon="archive-outline"
        tint="teal"
        label={t('dataHub.label')}
        description={t('dataHub.description')}
        onPress={() => navigation.navigate('DataHub')}
      />
      <ActionRow
        icon="shield-checkmark-outline"
        tint="indigo"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowGroup>
  );
}
