import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/design-system/components/Icon';

import { AppIconImage } from './AppIconImage';
import { IconPlaceholder } from './IconPlaceholder';
import { useAppIcon } from '../hooks/useAppIcon';

const ICON_SIZE = 48;

export function HomeScreenIllustration(): ReactElement {
  const { currentIcon } = useAppIcon();
  return (
    <View aria-hidden className="flex-row justify-center gap-4">
      <View className="h-28 w-28 items-center justify-center rounded-lg border border-dashed border-accent bg-accentSoft">
        <Icon name="add" size="extraLarge" color="accent" />
      </View>
      <View className="w-28 flex-row flex-wrap content-between justify-between">
        <AppIconImage name={currentIcon} size={ICON_SIZE} />
        <IconPlaceholder />
        <IconPlaceholder />
        <IconPlaceholder />
      </View>
    </View>
  );
}
