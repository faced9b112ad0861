import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';

import { FixedTextScale } from './FixedTextScale';
import { useWidgetContent } from '../hooks/useWidgetContent';

const CLOCK_TEXT = '9:41';

export function LockScreenIllustration(): ReactElement {
  const daily = useWidgetContent('DailyWidget');
  const progress = useWidgetContent('ProgressWidget');
  return (
    <FixedTextScale>
      <View
        aria-hidden
        className="items-center gap-1 rounded-lg border border-featureOutline bg-feature p-4"
      >
        <Icon name="lock-closed" size="small" color="onFeatureMuted" />
        <AppText variant="display" color="onFeature">
          {CLOCK_TEXT}
        </AppText>
        <View className="flex-row items-center gap-4">
          <View className="h-14 w-14 items-center justify-center rounded-full bg-featureOutline">
            <AppText variant="title" color="onFeature">
              {daily?.badge}
            </AppText>
          </View>
          <View>
            <AppText variant="bodyStrong" color="onFeature">
              {progress?.summary}
            </AppText>
            <AppText variant="label" color="onFeatureMuted">
              {progress?.caption}
            </AppText>
          </View>
        </View>
      </View>
    </FixedTextScale>
  );
}
