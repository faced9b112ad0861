import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import type { AppServices } from '../AppServices';
import { assetReader } from './assetReader';
import { backupServices } from './backupServices';
import { imageExportServices } from './imageExportServices';
import { portableServices } from './portableServices';
import { reminderServices } from './reminderServices';
import { speechServices } from './speechServices';
import { systemServices } from './systemServices';

export const deviceServices: AppServices = {
  ...portableServices,
  ...backupServices,
  ...imageExportServices,
  ...reminderServices,
  ...speechServices,
  ...systemServices,
  assets: assetReader,
  openSystemSettings: openSettings,
  setNativeColorScheme: (mode) =>
    Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
};
