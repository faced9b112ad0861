import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { HeaderBar } from './HeaderBar';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to a back button. A tab's root screen passes `null`. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <HeaderBar>
      {leading === undefined ? <BackButton /> : leading}
      <View className="flex-1">
        <AppText role="heading" variant="barTitle" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="barCaption" color="foregroundSubtle" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </HeaderBar>
  );
}
