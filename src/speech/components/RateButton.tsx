import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';
import { useSetting } from '@/user-data/hooks';

import { formatRate } from '../formatRate';

export function RateButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('speech');
  const rateText = formatRate(useSetting('speechRate'));
  return (
    <Touchable
      aria-label={`${t('options')}, ${rateText}`}
      onPress={onPress}
      className="justify-center"
    >
      <View className="h-9 justify-center rounded-full border border-outlineStrong px-3">
        <AppText variant="barCaption" face="sansBold">
          {rateText}
        </AppText>
      </View>
    </Touchable>
  );
}
