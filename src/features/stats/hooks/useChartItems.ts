import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatBucketLabel } from '@/catalog/buckets';
import { formatPopulation } from '@/catalog/formatPopulation';
import { getTitle } from '@/catalog/surnameText';
import type { ColorName } from '@/design-system/tokens/colors';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import type { Chart, ChartItem } from '../domain/charts';

export interface LabelledChartItem extends ChartItem {
  label: string;
  /** The character that marks the item's slice, or an empty string in a chart without a pie. */
  symbol: string;
  valueText: string;
  /** The value with its unit. */
  quantityText: string;
  color: ColorName;
  isLargest: boolean;
  openSurnames: () => void;
}

/** Adds the texts, colour and action to each item of `chart`. */
export function useChartItems({ name, items, largestItem }: Chart): LabelledChartItem[] {
  const { t, i18n } = useTranslation(['stats', 'catalog', 'vocabulary']);
  const preferences = useReadingPreferences();
  const navigation = useNavigation();
  const openDetail = useOpenDetail();

  return items.map((item) => {
    const { bucket, value } = item;
    const surname = item.surnames[0]!;
    const color = name === 'element' ? surname.element : 'accent';
    const symbol =
      name === 'element' ? t(`vocabulary:element.${surname.element}`, { lng: 'zh-Hans' }) : '';
    const base = { ...item, color, symbol, isLargest: item === largestItem } as const;
    if (bucket) {
      return {
        ...base,
        label: formatBucketLabel(i18n, bucket),
        valueText: String(value),
        quantityText: t('catalog:surnameCount', { count: value }),
        openSurnames: () =>
          navigation.navigate('Bucket', {
            dimension: bucket.dimension,
            bucketKey: bucket.bucketKey,
          }),
      };
    }
    const population = formatPopulation(value, preferences.uiLanguage);
    return {
      ...base,
      label: getTitle(surname, preferences),
      valueText: population,
      quantityText: t('people', { population }),
      openSurnames: () => openDetail(surname),
    };
  });
}
