import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';

interface StrokeHeadingProps {
  title: string;
  /** The buttons that move to another stroke. */
  children: ReactNode;
}

export function StrokeHeading({ title, children }: StrokeHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <AppText role="heading" variant="barTitle" className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
