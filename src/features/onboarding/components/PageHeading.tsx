import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';

export function PageHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-1.5 px-2 pt-2">
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="foregroundMuted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
