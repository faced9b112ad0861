import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { ProgressBar } from '@/design-system/components/ProgressBar';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';
import type { ColorName } from '@/design-system/tokens/colors';

interface StrokeStatusProps {
  strokeIndex: number;
  strokeCount: number;
  message: string;
  messageColor?: ColorName;
  /** The controls of the current phase. */
  children: ReactNode;
}

export function StrokeStatus({
  strokeIndex,
  strokeCount,
  message,
  messageColor = 'foregroundMuted',
  children,
}: StrokeStatusProps): ReactElement {
  const { t } = useTranslation('tracer');
  const position = t('strokePosition', { number: strokeIndex + 1, count: strokeCount });
  useAnnouncement(message);

  return (
    <View className="w-full max-w-md grow justify-center gap-4 self-center">
      <View className="gap-2">
        <AppText role="heading" variant="barTitle" className="text-center">
          {position}
        </AppText>
        <ProgressBar label={position} value={strokeIndex + 1} max={strokeCount} />
        <AppText color={messageColor} className="min-h-12 pt-1 text-center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
