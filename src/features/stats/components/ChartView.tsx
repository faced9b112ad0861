import { clsx } from 'clsx';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { splitIntoChunks } from '@/catalog/splitIntoChunks';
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

/** In a wide window, a chart with more bars continues in a second column. */
const MAX_SINGLE_COLUMN_LENGTH = 10;

export function ChartView({ name }: { name: ChartName }): ReactElement {
  const { t } = useTranslation('stats');
  const { script } = useTheme();
  const { isWide } = useWindowLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [name]);

  const chart = buildChart(name, script);
  const items = useChartItems(chart);
  const columns =
    isWide && items.length > MAX_SINGLE_COLUMN_LENGTH
      ? splitIntoChunks(items, Math.ceil(items.length / 2))
      : [items];
  const missingKey = name === 'population' ? 'unranked' : 'missing';

  return (
    <ScrollContent ref={scrollViewRef} isWide>
      <View className="-mt-2 gap-3">
        <ChartHighlight
          title={t(`highlight.${name}`)}
          item={items.find(({ isLargest }) => isLargest)!}
        />
        <Card className="p-4">
          <AppText role="heading" variant="heading" className="pb-1">
            {t(`description.${name}`)}
          </AppText>
          <View className={clsx(isWide && 'flex-row gap-8')}>
            {name === 'element' && <ElementPie items={items} />}
            {columns.map((columnItems, columnIndex) => (
              <View
                key={columnIndex}
                className={clsx(isWide && 'flex-1', name === 'element' && 'justify-center')}
              >
                {columnItems.map((item, index) => (
                  // The index is the key so that the next chart reuses the rows.
                  <BarRow key={index} item={item} maxValue={chart.largestItem.value} />
                ))}
              </View>
            ))}
          </View>
        </Card>
        <AppText variant="caption" color="foregroundSubtle" className="px-1">
          {t(chart.missingCount > 0 ? missingKey : 'complete', {
            source: t(`source.${SOURCE_KEYS[name]}`),
            count: chart.missingCount,
          })}
        </AppText>
      </View>
    </ScrollContent>
  );
}
