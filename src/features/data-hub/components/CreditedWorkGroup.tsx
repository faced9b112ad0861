import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Tag } from '@/design-system/components/Tag';

import { CREDITED_WORKS } from '../domain/creditedWorks';

export function CreditedWorkGroup(): ReactElement {
  const { t } = useTranslation('dataHub');
  return (
    <RowGroup title={t('credits.works')}>
      {CREDITED_WORKS.map(({ id, name, licence, notice }) => (
        <View key={id} accessible className="gap-1 px-4 py-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <AppText variant="bodyStrong" className="shrink">
              {name}
            </AppText>
            <Tag label={licence} />
          </View>
          <AppText variant="label" color="foregroundMuted">
            {t(`credits.role.${id}`)}
          </AppText>
          <AppText variant="caption" color="foregroundSubtle">
            {notice}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}
