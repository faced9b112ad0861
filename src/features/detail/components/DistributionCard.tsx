import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProvinceMap } from '@/catalog/queries';
import type { SurnameDetail } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { QueryContent } from '@/design-system/components/QueryContent';
import { Tag } from '@/design-system/components/Tag';

import { DistributionLegend } from './DistributionLegend';
import { DistributionMap } from './DistributionMap';
import { PopulationNote } from './PopulationNote';
import { useFormatSource } from '../hooks/useFormatSource';

export function DistributionCard({ detail }: { detail: SurnameDetail }): ReactElement {
  const { t } = useTranslation('detail');
  const formatSource = useFormatSource();
  const mapQuery = useProvinceMap();
  const [periodIndex, setPeriodIndex] = useState(detail.distribution.length - 1);
  const distribution = detail.distribution[periodIndex]!;
  const hasShares = distribution.provinceGroups.some(({ share }) => share !== null);

  return (
    <Card className="gap-3 p-4">
      {detail.distribution.length > 1 ? (
        <ChipGroup
          label={t('map.periodLabel')}
          options={detail.distribution.map(({ period }, index) => ({
            value: index,
            label: t(`map.period.${period}`),
          }))}
          value={periodIndex}
          onChange={setPeriodIndex}
        />
      ) : (
        <View className="flex-row">
          <Tag label={t(`map.period.${distribution.period}`)} />
        </View>
      )}
      <QueryContent query={mapQuery} errorTitle={t('map.unavailable')}>
        {(map) => <DistributionMap map={map} groups={distribution.provinceGroups} />}
      </QueryContent>
      <DistributionLegend distribution={distribution} />
      <AppText variant="caption" color="foregroundSubtle">
        {t(distribution.period === 'origin' ? 'map.originCaption' : 'map.caption') +
          (hasShares ? t('map.shareCaption') : '') +
          t('map.source', { source: formatSource(distribution.source) })}
      </AppText>
      {detail.population && <PopulationNote population={detail.population} />}
    </Card>
  );
}
