import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';

const TRANSITION_DURATION_MS = 180;

export interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, action }: ToastProps): ReactElement {
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
    >
      <View className="min-h-12 flex-row items-center rounded-md border border-featureOutline bg-feature">
        <AppText role="alert" variant="label" color="onFeature" className="flex-1 px-4 py-3">
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={action.onPress}
            className="max-w-[45%] justify-center self-stretch px-4"
          >
            <AppText variant="labelStrong" color="onFeatureAccent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}
