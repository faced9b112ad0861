import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProvinceMap } from '@/catalog/queries';
import type { SurnameDetail } from '@/catalog/types';
import { Card } from '@/design-system/components/Card';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { QueryContent } from '@/design-system/components/QueryContent';
import { Tag } from '@/design-system/components/Tag';
import type { UiLanguage } from '@/i18n/languages';

import { Caption } from './Caption';
import { DistributionLegend } from './DistributionLegend';
import { DistributionMap } from './DistributionMap';
import { PopulationNote } from './PopulationNote';
import { formatSource } from '../domain/paragraphs';

export function DistributionCard({ detail }: { detail: SurnameDetail }): ReactElement {
  const { t, i18n } = useTranslation('detail');
  const mapQuery = useProvinceMap();
  const [periodIndex, setPeriodIndex] = useState(detail.distribution.length - 1);
  const distribution = detail.distribution[periodIndex]!;
  const hasShares = distribution.provinceGroups.some(({ share }) => share !== null);

  function formatCaption(lng: UiLanguage): string {
    return [
      t(distribution.period === 'origin' ? 'map.originCaption' : 'map.caption', { lng }),
      hasShares ? t('map.shareCaption', { lng }) : '',
      t('map.source', { lng, source: formatSource(i18n, distribution.source, lng) }),
    ].join('');
  }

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
      <Caption formatMessage={formatCaption} />
      {detail.population && <PopulationNote population={detail.population} />}
    </Card>
  );
}
