import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Tag } from './Tag';

interface CalloutProps {
  title: string;
  tag?: string;
  children: ReactNode;
}

export function Callout({ title, tag, children }: CalloutProps): ReactElement {
  return (
    <View className="gap-2 rounded-md border border-goldOutline bg-goldSoft p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText role="heading" variant="heading" color="gold" className="shrink">
          {title}
        </AppText>
        {tag !== undefined && <Tag label={tag} outlineColor="goldOutline" />}
      </View>
      {children}
    </View>
  );
}
