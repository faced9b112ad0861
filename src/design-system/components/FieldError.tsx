import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** The error beside a text field. Screen readers announce it. */
export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size="small" color="negative" />
      <AppText role="alert" variant="barCaption" color="negative" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
