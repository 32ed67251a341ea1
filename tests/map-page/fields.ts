import type { Coordinates } from '@/geo/coordinates';

import { createField } from '../../map-page/textures/createField';
import type { Field, ModelFields } from '../../map-page/textures/field';

type GetValues = (point: Coordinates) => number[] | null;

/** A band from 10° S to 10° N, which keeps the tests quick. */
const BAND = { west: -180, north: 10, spacingDegrees: 0.25, columnCount: 1440, rowCount: 81 };

function createBandField(scale: number, offset: number, valueCount: number, getValues: GetValues) {
  const { west, north, spacingDegrees, columnCount, rowCount } = BAND;
  const pixels = new Uint8ClampedArray(columnCount * rowCount * 4);
  for (let index = 0; index < columnCount * rowCount; index++) {
    const lat = north - Math.floor(index / columnCount) * spacingDegrees;
    const lon = west + (index % columnCount) * spacingDegrees;
    getValues({ lat, lon })?.forEach((value, channel) => {
      pixels[index * 4 + channel] = (value - offset) / scale;
    });
  }
  return createField(pixels, { ...BAND, scale, offset }, valueCount);
}

export function createHeightField(getHeight: (point: Coordinates) => number | null): Field {
  return createBandField(0.1, -0.1, 1, (point) => {
    const height = getHeight(point);
    return height === null ? null : [height];
  });
}

export function createFields(height: Field, wind: [number, number] | null): ModelFields {
  return { id: 'test', height, wind: createBandField(0.5, -64, 2, () => wind) };
}
