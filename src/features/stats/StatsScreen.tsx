import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/design-system/components/ChipGroup';
import { DeferredMount } from '@/design-system/components/DeferredMount';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';

import { ChartView } from './components/ChartView';
import { CHART_NAMES, type ChartName } from './domain/charts';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation('stats');
  const [chartName, setChartName] = useState<ChartName>('rank');
  const deferredChartName = useDeferredValue(chartName);
  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={t('subtitle')} />}>
      <View className="pt-2">
        <ChipGroup
          isScrollable
          label={t('chartLabel')}
          options={CHART_NAMES.map((value) => ({ value, label: t(`name.${value}`) }))}
          value={chartName}
          onChange={setChartName}
        />
      </View>
      <DeferredMount>
        <ChartView name={deferredChartName} />
      </DeferredMount>
    </Screen>
  );
}
