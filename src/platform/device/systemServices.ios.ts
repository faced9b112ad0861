import {
  getAppIconName,
  setAlternateAppIcon,
  supportsAlternateIcons,
} from 'expo-alternate-app-icons';
import { Platform, type PlatformIOSStatic } from 'react-native';

import {
  APP_ICONS,
  DEFAULT_APP_ICON,
  UNAVAILABLE_SYSTEM_SERVICES,
  type AppIconSwitcher,
  type SystemLinks,
  type SystemServices,
} from '../SystemServices';
import { createIosWidgetHost } from './system/createIosWidgetHost';
import { createLiveActivityPresenter } from './system/createLiveActivityPresenter';
import { createSearchIndexer, findSystemModule, type IosSystemModule } from './system/nativeModule';

const CONTROLS_MIN_IOS_VERSION = 18;
const LIVE_ACTIVITY_MIN_IPADOS_VERSION = 17;

const appIconSwitcher: AppIconSwitcher = {
  getIcon: () => APP_ICONS.find((icon) => icon === getAppIconName()) ?? DEFAULT_APP_ICON,
  setIcon: (icon) => setAlternateAppIcon(icon === DEFAULT_APP_ICON ? null : icon),
};

function createSystemLinks(systemModule: IosSystemModule): SystemLinks {
  return {
    subscribeToLinks: (listener) => {
      function deliverPendingLink(): void {
        const url = systemModule.takePendingLink();
        if (url) listener(url);
      }

      const subscription = systemModule.addListener('onPendingLink', deliverPendingLink);
      deliverPendingLink();
      return () => subscription.remove();
    },
  };
}

function createSystemServices(): SystemServices {
  const systemModule = findSystemModule<IosSystemModule>();
  // The libraries throw at import without their native code. Inline requires defer that import.
  if (!systemModule) return UNAVAILABLE_SYSTEM_SERVICES;
  const { isPad, Version } = Platform as PlatformIOSStatic;
  const majorVersion = parseInt(Version, 10);
  const hasLiveActivities = !isPad || majorVersion >= LIVE_ACTIVITY_MIN_IPADOS_VERSION;
  return {
    appIcon: supportsAlternateIcons ? appIconSwitcher : null,
    liveActivity: hasLiveActivities ? createLiveActivityPresenter() : null,
    searchIndex: createSearchIndexer(systemModule),
    shortcutSupport: {
      hasLauncherMenu: true,
      hasControls: majorVersion >= CONTROLS_MIN_IOS_VERSION,
      hasVoiceAssistant: true,
    },
    systemLinks: createSystemLinks(systemModule),
    widgets: createIosWidgetHost(),
  };
}

export const systemServices = createSystemServices();
