import {
  METERS_PER_DEGREE,
  rankByDistance,
  toDegrees,
  toRadians,
  wrapBearing,
  wrapLongitude,
  type Coordinates,
} from '@/geo/coordinates';
import type { TextureSample } from '@/map/messages';

import { quantizeValue } from './dequantize';
import { getColumn, getRow, getTexelOffset, type Field, type ModelFields } from './field';

/** The server's search radius for a point. */
const SEARCH_RADIUS_METERS = 35_000;
/** The wind texture is coarser, so its nearest texel can be a whole cell from a coastal point. */
const WIND_SEARCH_RADIUS_METERS = 80_000;

interface Texel extends Coordinates {
  values: Float32Array;
}

/** Reads the model's values near a point, never extrapolated ones. */
export function sampleFields(fields: ModelFields, point: Coordinates): TextureSample | null {
  const heightTexel = findNearestTexel(fields.height, point, SEARCH_RADIUS_METERS);
  if (!heightTexel) return null;
  const windTexel = findNearestTexel(fields.wind, heightTexel, WIND_SEARCH_RADIUS_METERS);
  return {
    point: { lat: heightTexel.lat, lon: heightTexel.lon },
    hs: quantizeValue(fields.height.layout, heightTexel.values[0]!),
    wind: windTexel && toWind(windTexel.values[0]!, windTexel.values[1]!),
  };
}

function toWind(eastward: number, northward: number): TextureSample['wind'] {
  return {
    speed: Math.hypot(eastward, northward),
    direction: wrapBearing(toDegrees(Math.atan2(-eastward, -northward))),
  };
}

function findNearestTexel(field: Field, point: Coordinates, radiusMeters: number): Texel | null {
  const { layout, stride, texels } = field;
  const rowRadius = radiusMeters / METERS_PER_DEGREE / layout.spacingDegrees;
  const columnRadius = Math.min(rowRadius / Math.cos(toRadians(point.lat)), layout.columnCount / 2);
  const centerRow = getRow(layout, point.lat);
  const centerColumn = getColumn(layout, point.lon);
  const lastRow = Math.min(layout.rowCount - 1, Math.ceil(centerRow + rowRadius));
  const lastColumn = Math.ceil(centerColumn + columnRadius);

  const candidates: Texel[] = [];
  for (let row = Math.max(0, Math.floor(centerRow - rowRadius)); row <= lastRow; row++) {
    for (let column = Math.floor(centerColumn - columnRadius); column <= lastColumn; column++) {
      const offset = getTexelOffset(field, column, row);
      if (texels[offset + stride - 1]! > 0) continue;
      candidates.push({
        lat: layout.north - row * layout.spacingDegrees,
        lon: wrapLongitude(layout.west + column * layout.spacingDegrees),
        values: texels.subarray(offset, offset + stride - 1),
      });
    }
  }
  const [nearest] = rankByDistance(point, candidates);
  return nearest && nearest.distanceMeters <= radiusMeters ? nearest.item : null;
}
