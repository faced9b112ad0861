// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import {
  createIconConfig,
  getIconFile,
  NOTIFICATION_ICON_FILE,
  SPLASH_IMAGE_FILE,
} from './plugins/iconAssets';
import { createLocales } from './plugins/nativeStrings';
import { readLinks } from './plugins/readLinks';
import { ANDROID_WIDGETS, IOS_WIDGETS } from './plugins/widgetDeclarations';
import { resolveColors } from './src/design-system/tokens/colors';
import { UI_LANGUAGES } from './src/i18n/languages';
import { systemIntegration } from './src/i18n/messages/systemIntegration';
import { ALTERNATE_APP_ICONS, DEFAULT_APP_ICON } from './src/platform/SystemServices';
import { LINK_SCHEME } from './src/routes/paths';

const APP_ID = 'app.xingyuan';
const LIGHT_COLORS = resolveColors('light', 'red');
const DARK_COLORS = resolveColors('dark', 'red');
const DEFAULT_ICON = createIconConfig(DEFAULT_APP_ICON);

const config: ExpoConfig = {
  name: 'Xingyuan',
  slug: 'xingyuan',
  scheme: LINK_SCHEME,
  version,
  platforms: ['ios', 'android'],
  // Tablets still rotate: through `supportsTablet` on iOS, and TabletRotationPackage on Android.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getIconFile(DEFAULT_APP_ICON, 'light'),
  locales: createLocales(),
  experiments: { reactCompiler: true },
  extra: { links: readLinks(process.env) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    icon: DEFAULT_ICON.ios,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      ITSAppUsesNonExemptEncryption: false,
      RCTAsyncStorageExcludeFromBackup: false,
    },
    // expo-widgets writes to the UserDefaults of the app group, and has no privacy manifest.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: DEFAULT_ICON.android,
    // The aliases of the alternate icons copy these filters, but not `scheme`.
    intentFilters: [
      { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: { scheme: LINK_SCHEME } },
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, and this plugin edits the output of the others.
    './plugins/withXingyuan.ts',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: IOS_WIDGETS,
      },
    ],
    ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
    ['expo-alternate-app-icons', ALTERNATE_APP_ICONS.map(createIconConfig)],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: UI_LANGUAGES }],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: systemIntegration.en.native.savePhotosPermission,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON_FILE, color: LIGHT_COLORS.seal }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE_FILE,
        imageWidth: 112,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: SPLASH_IMAGE_FILE, backgroundColor: DARK_COLORS.background },
      },
    ],
  ],
};

export default config;
