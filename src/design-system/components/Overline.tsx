import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface OverlineProps {
  title: string;
  trailing?: ReactNode;
}

export function Overline({ title, trailing }: OverlineProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3 px-1">
      <AppText role="heading" variant="overline" color="foregroundSubtle" className="shrink">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
