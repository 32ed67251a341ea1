import type { TextureLayout } from '@/api/types';
import type { Coordinates } from '@/geo/coordinates';

/**
 * A decoded texture. Each texel holds its values followed by its gap: the distance, in cells, to
 * the nearest texel with model data. Texels with a gap above 0 hold extrapolated values.
 */
export interface Field {
  layout: TextureLayout;
  /** Numbers per texel, the gap included. */
  stride: number;
  texels: Float32Array;
}

export interface ModelFields {
  id: string;
  /** Significant wave height in metres. */
  height: Field;
  /** Eastward and northward wind in m/s. */
  wind: Field;
}

/** The gap of every texel that extrapolation does not reach. */
export const MAX_GAP = 6;

/** The wave layer fades out between these gaps, just beyond where the server answers for a point. */
export const COVERAGE_FADE = { startGap: 2, endGap: 3.5 };

export function getColumn({ west, spacingDegrees }: TextureLayout, lon: number): number {
  return (lon - west) / spacingDegrees;
}

export function getRow({ north, spacingDegrees }: TextureLayout, lat: number): number {
  return (north - lat) / spacingDegrees;
}

/** `column` is less than one turn outside the grid. The `%` operator is too slow for hot loops. */
export function wrapColumn(column: number, columnCount: number): number {
  if (column < 0) return column + columnCount;
  return column < columnCount ? column : column - columnCount;
}

/** Returns the index of a texel's first number. Columns wrap and rows clamp. */
export function getTexelOffset({ layout, stride }: Field, column: number, row: number): number {
  const { columnCount, rowCount } = layout;
  const clampedRow = Math.max(0, Math.min(rowCount - 1, row));
  return (clampedRow * columnCount + wrapColumn(column, columnCount)) * stride;
}

/** Interpolates a texel's numbers bilinearly into `output`, and returns it. */
export function sampleField(
  field: Field,
  { lat, lon }: Coordinates,
  output = new Float64Array(field.stride),
): Float64Array {
  const { layout, stride, texels } = field;
  const column = getColumn(layout, lon);
  const row = getRow(layout, lat);
  const left = Math.floor(column);
  const top = Math.floor(row);
  const topLeft = getTexelOffset(field, left, top);
  const topRight = getTexelOffset(field, left + 1, top);
  const bottomLeft = getTexelOffset(field, left, top + 1);
  const bottomRight = getTexelOffset(field, left + 1, top + 1);
  for (let channel = 0; channel < stride; channel++) {
    const upper = interpolate(
      texels[topLeft + channel]!,
      texels[topRight + channel]!,
      column - left,
    );
    const lower = interpolate(
      texels[bottomLeft + channel]!,
      texels[bottomRight + channel]!,
      column - left,
    );
    output[channel] = interpolate(upper, lower, row - top);
  }
  return output;
}

const interpolate = (from: number, to: number, fraction: number) => from + (to - from) * fraction;
