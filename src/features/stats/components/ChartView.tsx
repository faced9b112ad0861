import { clsx } from 'clsx';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { BarRow } from './BarRow';
import { ChartHighlight } from './ChartHighlight';
import { ElementPie } from './ElementPie';
import { buildChart, type ChartName } from '../domain/charts';
import { useChartItems } from '../hooks/useChartItems';

const SOURCE_KEYS = {
  rank: 'ranking',
  population: 'ranking',
  element: 'element',
  strokes: 'strokes',
  pinyin: 'pinyin',
  province: 'ranking',
} as const;

export const ChartView = memo(function ChartView({ name }: { name: ChartName }): ReactElement {
  const { t } = useTranslation('stats');
  const { script } = useTheme();
  const { isLandscape } = useWindowLayout();
  const chart = useMemo(() => buildChart(name, script), [name, script]);
  const items = useChartItems(chart);
  const missingKey = name === 'population' ? 'unranked' : 'missing';

  return (
    <ScrollContent isWide>
      <View className={clsx('-mt-2 gap-3', isLandscape && 'flex-row items-start')}>
        <View className={clsx('gap-3', isLandscape && 'flex-[2]')}>
          <ChartHighlight
            title={t(`highlight.${name}`)}
            item={items.find(({ isLargest }) => isLargest)!}
          />
          <AppText variant="caption" color="foregroundSubtle" className="px-1">
            {`${t(`source.${SOURCE_KEYS[name]}`)} ${t(chart.missingCount > 0 ? missingKey : 'complete', { count: chart.missingCount })}`}
          </AppText>
        </View>
        <Card className={clsx('p-4', isLandscape && 'flex-[3]')}>
          <AppText role="heading" variant="heading" className="pb-1">
            {t(`description.${name}`)}
          </AppText>
          {name === 'element' && <ElementPie items={items} />}
          {items.map((item) => (
            <BarRow key={item.key} item={item} maxValue={chart.largestItem.value} />
          ))}
        </Card>
      </View>
    </ScrollContent>
  );
});
