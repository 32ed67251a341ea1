import { Asset } from 'expo-asset';

import { assetModules } from '@/platform/assetModules';
import type { AssetName, AssetReader } from '@/platform/assets';

const downloads = new Map<AssetName, Promise<Uint8Array>>();

async function downloadAsset(name: AssetName): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetModules[name]).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Metro serves no byte ranges, so each asset is downloaded whole, once. */
function readBytes(name: AssetName): Promise<Uint8Array> {
  const download = downloads.get(name) ?? downloadAsset(name);
  downloads.set(name, download);
  return download;
}

export const previewAssetReader: AssetReader = {
  readBytes,
  readRange: async (name, offset, length) => (await readBytes(name)).slice(offset, offset + length),
};
