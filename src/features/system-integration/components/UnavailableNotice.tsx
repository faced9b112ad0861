import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';

/** A row of a `RowGroup` that says that the device lacks the group's capability. */
export function UnavailableNotice({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation('systemIntegration');
  return (
    <View className="flex-row items-center gap-2 bg-goldSoft px-4 py-2.5">
      <Icon name="information-circle-outline" color="gold" />
      <AppText variant="label" color="gold" className="flex-1">
        {message ?? t('unavailable')}
      </AppText>
    </View>
  );
}
