import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SurnameDetail } from '@/catalog/types';
import { Card } from '@/design-system/components/Card';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { Tag } from '@/design-system/components/Tag';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import type { UiLanguage } from '@/i18n/languages';

import { Caption } from './Caption';
import { DistributionLegend } from './DistributionLegend';
import { DistributionMap } from './DistributionMap';
import { PopulationNote } from './PopulationNote';
import { formatSource } from '../domain/paragraphs';

export function DistributionCard({ detail }: { detail: SurnameDetail }): ReactElement {
  const { t, i18n } = useTranslation('detail');
  const { isWide } = useWindowLayout();
  const [periodIndex, setPeriodIndex] = useState(detail.distribution.length - 1);
  const distribution = detail.distribution[periodIndex]!;
  const hasShares = distribution.provinceGroups.some(({ share }) => share !== null);

  function formatCaption(lng: UiLanguage): string {
    return [
      t(`map.caption.${distribution.period}`, { lng }),
      hasShares ? t('map.shareCaption', { lng }) : '',
      t('map.source', { lng, source: formatSource(i18n, distribution.source, lng) }),
    ].join('');
  }

  return (
    <Card className="gap-3 p-4">
      {detail.distribution.length > 1 ? (
        <View className="-mx-4">
          <ChipGroup
            isScrollable
            label={t('map.periodLabel')}
            options={detail.distribution.map(({ period }, index) => ({
              value: index,
              label: t(`map.period.${period}`),
            }))}
            value={periodIndex}
            onChange={setPeriodIndex}
          />
        </View>
      ) : (
        <View className="flex-row">
          <Tag label={t(`map.period.${distribution.period}`)} />
        </View>
      )}
      <View className={isWide ? 'flex-row items-center gap-6' : 'gap-3'}>
        <View className={clsx(isWide && 'flex-[3]')}>
          <DistributionMap groups={distribution.provinceGroups} />
        </View>
        <View className={clsx(isWide && 'flex-[2]')}>
          <DistributionLegend distribution={distribution} />
        </View>
      </View>
      <Caption formatMessage={formatCaption} />
      {detail.population && <PopulationNote population={detail.population} />}
    </Card>
  );
}
