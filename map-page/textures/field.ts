import type { TextureLayout } from '@/api/types';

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

/** Returns the index of a texel's first number. Columns wrap and rows clamp. */
export function getTexelOffset({ layout, stride }: Field, column: number, row: number): number {
  const { columnCount, rowCount } = layout;
  const wrappedColumn = ((column % columnCount) + columnCount) % columnCount;
  return (Math.max(0, Math.min(rowCount - 1, row)) * columnCount + wrappedColumn) * stride;
}

/** Interpolates one of a texel's numbers bilinearly. */
export function sampleField(field: Field, channel: number, lat: number, lon: number): number {
  const column = getColumn(field.layout, lon);
  const row = getRow(field.layout, lat);
  const left = Math.floor(column);
  const top = Math.floor(row);
  const { texels } = field;
  const topLeft = texels[getTexelOffset(field, left, top) + channel]!;
  const topRight = texels[getTexelOffset(field, left + 1, top) + channel]!;
  const bottomLeft = texels[getTexelOffset(field, left, top + 1) + channel]!;
  const bottomRight = texels[getTexelOffset(field, left + 1, top + 1) + channel]!;
  const upper = topLeft + (topRight - topLeft) * (column - left);
  const lower = bottomLeft + (bottomRight - bottomLeft) * (column - left);
  return upper + (lower - upper) * (row - top);
}
