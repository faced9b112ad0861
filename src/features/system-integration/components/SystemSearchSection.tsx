import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';
import { useServices } from '@/platform/ServicesContext';

import { GUIDE_PLATFORM } from '../guidePlatform';
import { UnavailableNotice } from './UnavailableNotice';

export function SystemSearchSection(): ReactElement {
  const { t } = useTranslation('systemGuides');
  const { searchIndex } = useServices();
  const navigation = useNavigation();
  return (
    <RowGroup title={t('search.title')} footnote={t(`${GUIDE_PLATFORM}.searchNote`)}>
      {searchIndex ? (
        <ActionRow
          icon="search"
          tint="teal"
          label={t('search.action')}
          onPress={() => navigation.navigate('DataHub')}
        />
      ) : (
        <UnavailableNotice />
      )}
    </RowGroup>
  );
}
