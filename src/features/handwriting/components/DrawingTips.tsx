import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';

const TIPS = [
  { name: 'order', icon: 'brush-outline' },
  { name: 'script', icon: 'swap-horizontal-outline' },
  { name: 'compound', icon: 'copy-outline' },
] as const;

export function DrawingTips(): ReactElement {
  const { t } = useTranslation('handwriting');
  return (
    <View className="max-w-full grow justify-center gap-3 self-center">
      <AppText role="heading" variant="barTitle">
        {t('tipsTitle')}
      </AppText>
      {TIPS.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <View className="h-8 w-8 items-center justify-center rounded-sm bg-goldSoft">
            <Icon name={icon} color="gold" size="small" />
          </View>
          <AppText color="foregroundMuted" className="shrink">
            {t(`tips.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
