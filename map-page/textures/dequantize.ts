import type { TextureLayout } from '@/api/types';

import { getTexelOffset, wrapColumn, type Field } from './field';

/** In cells. Extrapolation fills a window of this size around every texel with data. */
const BLUR_RADIUS = 4;
const WINDOW_AREA = (2 * BLUR_RADIUS + 1) ** 2;
/** In quantization steps. Under a half, so that `quantizeValue` recovers the stored value. */
const MAX_ADJUSTMENT = 0.49;

/**
 * Removes the terraces that 8-bit storage leaves in a height field. Each value moves toward the
 * local mean, but only within its rounding error, so sharp features keep their shape.
 */
export function dequantizeField(field: Field): void {
  const { layout, stride, texels } = field;
  const { columnCount, rowCount } = layout;
  const limit = MAX_ADJUSTMENT * layout.scale;
  const source = { ...field, texels: texels.slice() };

  // Running sums make the cost independent of the radius.
  const columnSums = new Float64Array(columnCount);
  for (let row = -BLUR_RADIUS; row < BLUR_RADIUS; row++) addRow(columnSums, source, row, 1);
  for (let row = 0; row < rowCount; row++) {
    addRow(columnSums, source, row + BLUR_RADIUS, 1);
    let windowSum = 0;
    for (let column = -BLUR_RADIUS; column < BLUR_RADIUS; column++) {
      windowSum += columnSums[wrapColumn(column, columnCount)]!;
    }
    for (let column = 0; column < columnCount; column++) {
      windowSum += columnSums[wrapColumn(column + BLUR_RADIUS, columnCount)]!;
      const offset = (row * columnCount + column) * stride;
      const adjustment = windowSum / WINDOW_AREA - texels[offset]!;
      texels[offset]! += Math.max(-limit, Math.min(limit, adjustment));
      windowSum -= columnSums[wrapColumn(column - BLUR_RADIUS, columnCount)]!;
    }
    addRow(columnSums, source, row - BLUR_RADIUS, -1);
  }
}

function addRow(columnSums: Float64Array, field: Field, row: number, sign: 1 | -1): void {
  const { stride, texels } = field;
  const start = getTexelOffset(field, 0, row);
  for (let column = 0; column < columnSums.length; column++) {
    columnSums[column]! += sign * texels[start + column * stride]!;
  }
}

/** Returns the value that the texture stored for a dequantized one. */
export function quantizeValue({ scale, offset }: TextureLayout, value: number): number {
  return Number((Math.round((value - offset) / scale) * scale + offset).toFixed(6));
}
