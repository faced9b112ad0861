import './polyfillTextInputState';

import { Asset } from 'expo-asset';

import type { AppServices, AssetModule } from '@/platform/AppServices';
import { portableServices } from '@/platform/device/portableServices';

import { backupServices } from './backupServices';
import { imageExportServices } from './imageExportServices';
import { reminderServices } from './reminderServices';
import { speechServices } from './speechServices';
import { systemServices } from './systemServices';

async function fetchAsset(assetModule: AssetModule): Promise<Response> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response;
}

/** The services of the browser preview, with stand-ins for the phone's capabilities. */
export const browserServices: AppServices = {
  ...portableServices,
  ...backupServices,
  ...imageExportServices,
  ...reminderServices,
  ...speechServices,
  ...systemServices,
  assets: {
    readText: async (assetModule) => (await fetchAsset(assetModule)).text(),
    readBytes: async (assetModule) =>
      new Uint8Array(await (await fetchAsset(assetModule)).arrayBuffer()),
  },
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  setNativeColorScheme: (mode) => {
    document.documentElement.style.colorScheme = mode === 'system' ? 'light dark' : mode;
  },
};
