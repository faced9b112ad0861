import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { useSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { FixedTextScale } from './FixedTextScale';
import { createLiveActivityContent } from '../domain/liveActivityContent';

export function LiveActivityIllustration(): ReactElement {
  const { i18n } = useTranslation();
  const playback = { lineNumber: useSetting('reciteLine'), isPlaying: true };
  const content = createLiveActivityContent(i18n, useReadingPreferences(), playback);
  return (
    <FixedTextScale>
      <View aria-hidden className="gap-2 rounded-lg border border-featureOutline bg-feature p-4">
        <View className="flex-row justify-between">
          <AppText variant="caption" color="onFeatureAccent">
            {content.title}
          </AppText>
          <AppText variant="caption" color="onFeatureMuted">
            {content.position}
          </AppText>
        </View>
        <View className="items-center">
          <AppText variant="label" color="onFeatureMuted">
            {content.reading}
          </AppText>
          <AppText variant="characterLarge" color="onFeature">
            {content.characters}
          </AppText>
        </View>
        <View className="h-1 rounded-full bg-featureOutline">
          <View
            className="h-1 min-w-1 rounded-full bg-onFeatureAccent"
            style={{ width: `${100 * content.progress}%` }}
          />
        </View>
      </View>
    </FixedTextScale>
  );
}
