import { type Coordinates, wrapLongitude } from '@/geo/coordinates';
import { loadOnce, readSections } from '@/geo/textAsset';
import type { AssetReader } from '@/platform/assets';

export const SEA_CELLS_PER_DEGREE = 10;

/** Looks names up in a run-length encoded world raster; the asset's header has the format. */
export function createSeaNameFinder(assets: AssetReader) {
  const loadSections = loadOnce(() => readSections(assets, 'seaNames'));

  return async (point: Coordinates): Promise<string | null> => {
    const [names = [], rows = []] = await loadSections();
    const rowIndex = Math.min(rows.length - 1, Math.floor((90 - point.lat) * SEA_CELLS_PER_DEGREE));
    let column = Math.floor((wrapLongitude(point.lon) + 180) * SEA_CELLS_PER_DEGREE);
    for (const run of rows[rowIndex]?.split('\t') ?? []) {
      const [cellCount, nameNumber] = run.split(':');
      column -= Number(cellCount);
      if (column < 0) return names[Number(nameNumber) - 1] ?? null;
    }
    return null;
  };
}
