import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';
import { useTheme } from '@/design-system/theme/ThemeContext';

import type { LabelledChartItem } from '../hooks/useChartItems';

interface BarRowProps {
  item: LabelledChartItem;
  maxValue: number;
}

export function BarRow({ item, maxValue }: BarRowProps): ReactElement {
  const { colors } = useTheme();
  const { label, symbol } = item;
  return (
    <Touchable
      aria-label={`${label}, ${item.quantityText}`}
      onPress={item.openSurnames}
      className="flex-row flex-wrap justify-between gap-x-3 gap-y-0.5 py-1.5"
    >
      <AppText variant="label">
        {symbol === '' || symbol === label ? label : `${symbol} ${label}`}
      </AppText>
      <AppText variant="label" face="serifBold" color="foregroundMuted">
        {item.valueText}
      </AppText>
      <View className="w-full rounded-xs bg-backgroundMuted">
        <View
          className="h-2.5 min-w-1 rounded-xs"
          style={{
            width: `${(100 * item.value) / maxValue}%`,
            backgroundColor: colors[item.color],
          }}
        />
      </View>
    </Touchable>
  );
}
