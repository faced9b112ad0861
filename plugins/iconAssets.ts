import type { ExpoConfig } from 'expo/config';

import { resolveColors } from '../src/design-system/tokens/colors';
import type { AppIconName } from '../src/platform/SystemServices';
import type { WidgetName } from '../src/platform/widgetTypes';

type IconVariant = 'light' | 'dark' | 'tinted' | 'foreground' | 'monochrome' | 'preview';

interface IconConfig {
  name: AppIconName;
  ios: NonNullable<ExpoConfig['ios']>['icon'];
  android: NonNullable<ExpoConfig['android']>['adaptiveIcon'];
}

const ICON_DIRECTORY = './assets/icons';
const COLORS = resolveColors('light', 'red');

export const NOTIFICATION_ICON_FILE = `${ICON_DIRECTORY}/notification.png`;
export const SPLASH_IMAGE_FILE = `${ICON_DIRECTORY}/splash.png`;

export const ICON_BACKGROUND_COLORS: Record<AppIconName, string> = {
  Seal: COLORS.seal,
  Paper: COLORS.background,
  Ink: COLORS.feature,
  Garden: COLORS.teal,
  Porcelain: COLORS.card,
};

export function getIconFile(name: AppIconName, variant: IconVariant): string {
  return `${ICON_DIRECTORY}/${name.toLowerCase()}/${variant}.png`;
}

export function getWidgetPreviewFile(name: WidgetName): `./${string}` {
  return `${ICON_DIRECTORY}/widgets/${name}.png`;
}

export function createIconConfig(name: AppIconName): IconConfig {
  return {
    name,
    ios: {
      light: getIconFile(name, 'light'),
      dark: getIconFile(name, 'dark'),
      tinted: getIconFile(name, 'tinted'),
    },
    android: {
      foregroundImage: getIconFile(name, 'foreground'),
      monochromeImage: getIconFile(name, 'monochrome'),
      backgroundColor: ICON_BACKGROUND_COLORS[name],
    },
  };
}
