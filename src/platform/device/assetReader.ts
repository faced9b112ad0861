import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { AssetModule, AssetReader } from '../AppServices';

async function getAssetFile(assetModule: AssetModule): Promise<File> {
  // In a release build, downloadAsync resolves a file of the app package and sends no request.
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no localUri`);
  return new File(localUri);
}

export const assetReader: AssetReader = {
  readText: async (assetModule) => (await getAssetFile(assetModule)).text(),
  readBytes: async (assetModule) => (await getAssetFile(assetModule)).bytes(),
};
