import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AssetName, AssetReader } from '@/platform/assets';

const ASSET_DIRECTORY = path.resolve('assets');

const ASSET_PATHS: Record<AssetName, string> = {
  basemap: 'geodata/basemap.pmtiles',
  mapPage: 'generated/map-page.html',
  places: 'geodata/coastal-places.tsv',
  seaNames: 'geodata/sea-names.tsv',
  tideStations: 'geodata/tide-stations.tsv',
};

const contents = new Map<AssetName, Uint8Array>();

/** Reads synchronously, because advancing fake timers does not wait for real I/O. */
async function readBytes(name: AssetName): Promise<Uint8Array> {
  const content = contents.get(name) ?? readFileSync(path.join(ASSET_DIRECTORY, ASSET_PATHS[name]));
  contents.set(name, content);
  return content;
}

/** Reads the app's real assets in Node. The working directory must be the repository root. */
export const fileAssetReader: AssetReader = {
  readBytes,
  readRange: async (name, offset, length) =>
    (await readBytes(name)).subarray(offset, offset + length),
};
