import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { compareByPopulation } from '@/catalog/compareByPopulation';
import { SurnameGrid } from '@/catalog/components/SurnameGrid';
import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

import type { LabelledChartItem } from '../hooks/useChartItems';

const EXAMPLE_COUNTS = { narrow: 3, wide: 8 };
const EXAMPLE_SIZE = 52;

export function ChartHighlight({
  title,
  item,
}: {
  title: string;
  item: LabelledChartItem;
}): ReactElement {
  const isCompact = useIsCompact();
  const exampleCount = EXAMPLE_COUNTS[useWindowLayout().isWide ? 'wide' : 'narrow'];
  const examples = [...item.surnames].sort(compareByPopulation).slice(0, exampleCount);
  return (
    <Touchable
      aria-label={`${title}: ${item.label}, ${item.quantityText}`}
      onPress={item.openSurnames}
      className="gap-2 rounded-lg bg-feature p-4"
    >
      <AppText variant="overline" color="onFeatureAccent">
        {title}
      </AppText>
      <View className={clsx('gap-2', !isCompact && 'flex-row items-center justify-between')}>
        <View className="shrink">
          <AppText variant="title" color="onFeature">
            {item.label}
          </AppText>
          <AppText variant="label" color="onFeatureMuted">
            {item.quantityText}
          </AppText>
        </View>
        <View className="flex-row gap-1">
          {examples.map((surname, index) => (
            <SurnameGrid key={index} surname={surname} size={EXAMPLE_SIZE} variant="feature" />
          ))}
        </View>
      </View>
    </Touchable>
  );
}
