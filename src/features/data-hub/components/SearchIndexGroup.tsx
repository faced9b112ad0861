import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/design-system/components/RowGroup';
import { SwitchRow } from '@/design-system/components/SwitchRow';
import { useServices } from '@/platform/ServicesContext';
import { useSettingControl } from '@/user-data/hooks';

export function SearchIndexGroup(): ReactElement {
  const { t } = useTranslation('dataHub');
  const isSupported = useServices().searchIndex !== null;
  const { value, onChange } = useSettingControl('indexSearch');
  return (
    <RowGroup title={t('searchIndex.title')}>
      <SwitchRow
        icon="search-outline"
        label={t('searchIndex.label')}
        description={t(isSupported ? 'searchIndex.hint' : 'searchIndex.unsupported')}
        value={isSupported && value}
        disabled={!isSupported}
        onChange={onChange}
      />
    </RowGroup>
  );
}
