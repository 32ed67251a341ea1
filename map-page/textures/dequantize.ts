import type { TextureLayout } from '@/api/types';

import { MAX_GAP, type Field } from './field';

/** The widest window that, around a texel with data, holds only filled texels. */
const BLUR_RADIUS = MAX_GAP - 1;
/** In quantization steps. Under a half, so that `quantizeValue` recovers the stored value. */
const MAX_ADJUSTMENT = 0.49;

/**
 * Removes the terraces that 8-bit storage leaves in a height field. Each value moves toward the
 * local mean, but only within its rounding error, so sharp features keep their shape.
 */
export function dequantizeField({ layout, stride, texels }: Field): void {
  const { columnCount, rowCount, scale } = layout;
  const windowSize = 2 * BLUR_RADIUS + 1;
  const limit = MAX_ADJUSTMENT * scale;
  const values = new Float32Array(columnCount * rowCount).map(
    (_, index) => texels[index * stride]!,
  );

  const columnSums = new Float64Array(columnCount);
  const addRow = (row: number, sign: number) => {
    const start = Math.max(0, Math.min(rowCount - 1, row)) * columnCount;
    for (let column = 0; column < columnCount; column++) {
      columnSums[column]! += sign * values[start + column]!;
    }
  };
  const getColumnSum = (column: number) => columnSums[(column + columnCount) % columnCount]!;

  for (let row = -BLUR_RADIUS; row < BLUR_RADIUS; row++) addRow(row, 1);
  for (let row = 0; row < rowCount; row++) {
    addRow(row + BLUR_RADIUS, 1);
    let windowSum = 0;
    for (let column = -BLUR_RADIUS; column < BLUR_RADIUS; column++) {
      windowSum += getColumnSum(column);
    }
    for (let column = 0; column < columnCount; column++) {
      windowSum += getColumnSum(column + BLUR_RADIUS);
      const offset = (row * columnCount + column) * stride;
      const adjustment = windowSum / (windowSize * windowSize) - texels[offset]!;
      texels[offset]! += Math.max(-limit, Math.min(limit, adjustment));
      windowSum -= getColumnSum(column - BLUR_RADIUS);
    }
    addRow(row - BLUR_RADIUS, -1);
  }
}

/** Returns the value that the texture stored for a dequantized one. */
export function quantizeValue({ scale, offset }: TextureLayout, value: number): number {
  return Number((Math.round((value - offset) / scale) * scale + offset).toFixed(6));
}
