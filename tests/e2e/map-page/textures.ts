import { PNG } from 'pngjs';

import type { Coordinates } from '@/geo/coordinates';
import type { DataTexture, ModelTextures } from '@/map/messages';

interface Ocean {
  /** Metres, or null for no data. */
  getHeight(point: Coordinates): number | null;
  /** Eastward and northward m/s. */
  getWind?(point: Coordinates): [number, number];
}

/** Encodes an ocean in the server's texture format. The default wind is a 10 m/s westerly. */
export function createTextures(id: string, ocean: Ocean): ModelTextures {
  const { getHeight, getWind = () => [10, 0] } = ocean;
  return {
    id,
    height: encodeTexture({ spacingDegrees: 0.25, scale: 0.1, offset: -0.1 }, (point) => {
      const height = getHeight(point);
      return height === null ? [] : [height];
    }),
    wind: encodeTexture({ spacingDegrees: 0.5, scale: 0.5, offset: -64 }, getWind),
  };
}

export const createUniformTextures = (heightMeters: number): ModelTextures =>
  createTextures(`uniform-${heightMeters}`, { getHeight: () => heightMeters });

function encodeTexture(
  encoding: { spacingDegrees: number; scale: number; offset: number },
  getValues: (point: Coordinates) => number[],
): DataTexture {
  const { spacingDegrees, scale, offset } = encoding;
  const columnCount = 360 / spacingDegrees;
  const rowCount = 180 / spacingDegrees + 1;
  const png = new PNG({ width: columnCount, height: rowCount });
  for (let index = 0; index < columnCount * rowCount; index++) {
    const lat = 90 - Math.floor(index / columnCount) * spacingDegrees;
    const lon = -180 + (index % columnCount) * spacingDegrees;
    getValues({ lat, lon }).forEach((value, channel) => {
      png.data[index * 4 + channel] = Math.round((value - offset) / scale);
    });
    png.data[index * 4 + 3] = 255;
  }
  return {
    pngBase64: PNG.sync.write(png, { filterType: 0 }).toString('base64'),
    layout: { columnCount, rowCount, west: -180, north: 90, ...encoding },
  };
}
