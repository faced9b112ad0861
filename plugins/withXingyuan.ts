import {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { withAndroidActions } from './android/withAndroidActions';
import { withIosActions } from './ios/withIosActions';
import { withWidgetFonts } from './ios/withWidgetFonts';

/** The default of 6 MB does not hold a full-length note for each surname. */
const ASYNC_STORAGE_SIZE_MB = 64;

/** expo-notifications and expo-widgets always add this entitlement. Local notifications need none. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return mod;
  });

const withXingyuan: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIosActions,
    withWidgetFonts,
    withoutPushEntitlement,
    withAndroidActions,
    withAsyncStorageSize,
  ]);

export default withXingyuan;
