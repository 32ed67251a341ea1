import basemap from '@/assets/geodata/basemap.pmtiles';
import places from '@/assets/geodata/coastal-places.tsv';
import seaNames from '@/assets/geodata/sea-names.tsv';
import tideStations from '@/assets/geodata/tide-stations.tsv';
import mapPage from '@/assets/generated/map-page.html';

import type { AssetName } from './assets';

export const assetModules: Record<AssetName, number> = {
  basemap,
  mapPage,
  places,
  seaNames,
  tideStations,
};
