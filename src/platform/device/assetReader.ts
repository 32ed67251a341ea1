import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import { assetModules } from '../assetModules';
import type { AssetName, AssetReader } from '../assets';

/** Android packs assets as resources without a path; `downloadAsync` copies one to a file, once. */
async function getAssetFile(name: AssetName): Promise<File> {
  const { localUri } = await Asset.fromModule(assetModules[name]).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri after downloadAsync`);
  return new File(localUri);
}

export const deviceAssetReader: AssetReader = {
  async readBytes(name) {
    return (await getAssetFile(name)).bytes();
  },

  async readRange(name, offset, length) {
    const handle = (await getAssetFile(name)).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
};
