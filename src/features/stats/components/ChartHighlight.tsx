import type { ReactElement } from 'react';
import { View } from 'react-native';

import { compareByPopulation } from '@/catalog/compareByPopulation';
import { SurnameGrid } from '@/catalog/components/SurnameGrid';
import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';

import type { LabelledChartItem } from '../hooks/useChartItems';

const EXAMPLE_COUNT = 3;
const EXAMPLE_SIZE = 52;

export function ChartHighlight({
  title,
  item,
}: {
  title: string;
  item: LabelledChartItem;
}): ReactElement {
  const examples = [...item.surnames].sort(compareByPopulation).slice(0, EXAMPLE_COUNT);
  return (
    <Touchable
      aria-label={`${title}: ${item.label}, ${item.quantityText}`}
      onPress={item.openSurnames}
      className="gap-2 rounded-lg bg-feature p-4"
    >
      <AppText variant="overline" color="onFeatureAccent">
        {title}
      </AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <AppText variant="title" color="onFeature">
            {item.label}
          </AppText>
          <AppText variant="label" color="onFeatureMuted">
            {item.quantityText}
          </AppText>
        </View>
        <View className="flex-row gap-1">
          {examples.map((surname) => (
            <SurnameGrid key={surname.id} surname={surname} size={EXAMPLE_SIZE} variant="feature" />
          ))}
        </View>
      </View>
    </Touchable>
  );
}
