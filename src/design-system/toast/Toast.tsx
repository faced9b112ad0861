import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsCompact } from '../hooks/useIsCompact';

const TRANSITION_DURATION_MS = 180;

export interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, action }: ToastProps): ReactElement {
  const isActionBelow = useIsCompact();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
    >
      <View
        className={clsx(
          'min-h-12 rounded-md border border-featureOutline bg-feature',
          !isActionBelow && 'flex-row items-center',
        )}
      >
        <AppText
          role="alert"
          variant="label"
          color="onFeature"
          className={clsx('px-4 py-3', !isActionBelow && 'flex-1')}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={action.onPress}
            className={clsx(
              'justify-center px-4',
              isActionBelow ? '-mt-2 self-end pb-2' : 'max-w-[45%] self-stretch',
            )}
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
