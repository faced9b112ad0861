import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { RowGroup } from '@/design-system/components/RowGroup';

import { CREDITED_WORKS } from '../domain/creditedWorks';

export function CreditedWorkGroup(): ReactElement {
  const { t } = useTranslation(['dataHub', 'vocabulary']);
  return (
    <RowGroup title={t('credits.works')}>
      {CREDITED_WORKS.map(({ id, name, licence, notice }) => (
        <View key={id} accessible className="px-4 py-3">
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="label" color="foregroundMuted" className="pb-1.5">
            {t(`credits.role.${id}`)}
          </AppText>
          <AppText variant="caption" face="sansBold" color="gold">
            {licence ?? t('vocabulary:licence.publicDomain')}
          </AppText>
          {notice !== null && (
            <AppText variant="caption" color="foregroundSubtle">
              {notice}
            </AppText>
          )}
        </View>
      ))}
    </RowGroup>
  );
}
