import { Platform } from 'react-native';

import {
  APP_ICONS,
  DEFAULT_APP_ICON,
  UNAVAILABLE_SYSTEM_SERVICES,
  type AppIconName,
  type AppIconSwitcher,
  type SystemServices,
} from '../SystemServices';
import { createAndroidWidgetHost } from './system/createAndroidWidgetHost';
import {
  createSearchIndexer,
  findSystemModule,
  type AndroidSystemModule,
} from './system/nativeModule';

const LAUNCHER_MENU_MIN_API_LEVEL = 25;

/** Returns the name that the config plugin of expo-alternate-app-icons gives the icon's alias. */
function getActivityName(icon: AppIconName): string {
  return icon === DEFAULT_APP_ICON ? 'MainActivity' : `MainActivity${icon}`;
}

/**
 * expo-alternate-app-icons takes the running activity for the current icon, so its second switch
 * in one process leaves two launcher entries. The local module queries the package manager.
 */
function createAppIconSwitcher(systemModule: AndroidSystemModule): AppIconSwitcher {
  return {
    getIcon: () => {
      const activityName = systemModule.getLauncherActivity()?.split('.').pop();
      return APP_ICONS.find((icon) => getActivityName(icon) === activityName) ?? DEFAULT_APP_ICON;
    },
    setIcon: (icon) => systemModule.setLauncherActivity(getActivityName(icon)),
  };
}

function createSystemServices(): SystemServices {
  const systemModule = findSystemModule<AndroidSystemModule>();
  if (!systemModule) return UNAVAILABLE_SYSTEM_SERVICES;
  return {
    appIcon: createAppIconSwitcher(systemModule),
    liveActivity: null,
    searchIndex: createSearchIndexer(systemModule),
    shortcutSupport: {
      hasLauncherMenu: Number(Platform.Version) >= LAUNCHER_MENU_MIN_API_LEVEL,
      hasControls: true,
      hasVoiceAssistant: true,
    },
    systemLinks: null,
    widgets: createAndroidWidgetHost(systemModule),
  };
}

/** The Android implementation; `systemServices.ios.ts` has that of iOS. */
export const systemServices = createSystemServices();
