import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import type { AppIconName } from '@/platform/SystemServices';

import { AppIconImage } from './AppIconImage';

const IMAGE_SIZE = 56;

interface AppIconOptionProps {
  name: AppIconName;
  isSelected: boolean;
  onPress: () => void;
}

export function AppIconOption({
  name,
  isSelected,
  onPress
}: AppIconOptionProps): ReactElement {
  const { t } = useTranslation('systemIntegration');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`icon.${name}.name`)}
      accessibilityHint={t(`icon.${name}.description`)}
      className="flex-row items-center gap-4 px-4 py-3"
      onPress={onPress}
    >
      <AppIconImage name={name} size={IMAGE_SIZE} />
      <View className="flex-1">
        <AppText variant="heading">{t(`icon.${name}.name`)}</AppText>
        <AppText variant="caption" color="foregroundSubtle">
          {t(`icon.${name}.description`)}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accent' : 'outlineStrong'}
        size="large"
      />
    </Touchable>
  );
}
