import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface CenteredHeadingProps {
  title: string;
  message: string;
  /** Replaces the default gap and padding. */
  className?: string;
}

export function CenteredHeading({
  title,
  message,
  className = 'gap-1.5 px-2 pt-2',
}: CenteredHeadingProps): ReactElement {
  return (
    <View className={className}>
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="foregroundMuted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
