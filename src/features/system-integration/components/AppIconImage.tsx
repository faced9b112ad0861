import type { ReactElement } from 'react';
import { Image, type ImageSourcePropType } from 'react-native';

import { useTheme } from '@/design-system/theme/ThemeContext';
import type { AppIconName } from '@/platform/SystemServices';

const CORNER_RADIUS_RATIO = 0.225;

const PREVIEW_IMAGES: Record<AppIconName, ImageSourcePropType> = {
  Seal: require('../../../../assets/icons/seal/preview.png'),
  Paper: require('../../../../assets/icons/paper/preview.png'),
  Ink: require('../../../../assets/icons/ink/preview.png'),
  Garden: require('../../../../assets/icons/garden/preview.png'),
  Porcelain: require('../../../../assets/icons/porcelain/preview.png'),
};

export function AppIconImage({ name, size }: { name: AppIconName; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Image
      aria-hidden
      source={PREVIEW_IMAGES[name]}
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_RADIUS_RATIO,
        borderWidth: 1,
        borderColor: colors.outlineStrong,
      }}
    />
  );
}
