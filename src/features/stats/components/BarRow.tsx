import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';
import { useTheme } from '@/design-system/theme/ThemeContext';

import type { LabelledChartItem } from '../hooks/useChartItems';

const BAR_HEIGHT = 10;
const MIN_BAR_PERCENT = 1.5;

interface BarRowProps {
  item: LabelledChartItem;
  maxValue: number;
}

export function BarRow({ item, maxValue }: BarRowProps): ReactElement {
  const { colors } = useTheme();
  const widthPercent = Math.max(MIN_BAR_PERCENT, (100 * item.value) / maxValue);
  return (
    <Touchable
      aria-label={`${item.label}, ${item.quantityText}`}
      onPress={item.openSurnames}
      className="justify-center gap-0.5 py-1.5"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="label">{item.label}</AppText>
        <AppText variant="label" face="serifBold" color="foregroundMuted">
          {item.valueText}
        </AppText>
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={3} fill={colors.backgroundMuted} />
        <Rect width={`${widthPercent}%`} height={BAR_HEIGHT} rx={3} fill={colors[item.color]} />
      </Svg>
    </Touchable>
  );
}
