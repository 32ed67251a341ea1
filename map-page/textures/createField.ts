import type { TextureLayout } from '@/api/types';

import { getTexelOffset, MAX_GAP, type Field } from './field';

const NEIGHBORS = [-1, 0, 1]
  .flatMap((row) => [-1, 0, 1].map((column) => ({ column, row, step: Math.hypot(column, row) })))
  .filter(({ step }) => step > 0);

/** Decodes the first `valueCount` channels of RGBA pixels and extrapolates them under the land. */
export function createField(
  pixels: Uint8ClampedArray,
  layout: TextureLayout,
  valueCount: number,
): Field {
  const stride = valueCount + 1;
  const texelCount = layout.columnCount * layout.rowCount;
  const texels = new Float32Array(texelCount * stride);
  const emptyIndices: number[] = [];
  for (let index = 0; index < texelCount; index++) {
    if (pixels[index * 4] === 0) {
      texels[index * stride + valueCount] = MAX_GAP;
      emptyIndices.push(index);
      continue;
    }
    for (let channel = 0; channel < valueCount; channel++) {
      texels[index * stride + channel] =
        pixels[index * 4 + channel]! * layout.scale + layout.offset;
    }
  }
  const field = { layout, stride, texels };
  extrapolateField(field, emptyIndices);
  return field;
}

/** Fills empty texels ring by ring, each with the mean of its neighbours in earlier rings. */
function extrapolateField(field: Field, emptyIndices: number[]): void {
  const { layout, stride, texels } = field;
  const gapChannel = stride - 1;
  let candidates: Iterable<number> = emptyIndices;

  for (let ring = 1; ring < MAX_GAP; ring++) {
    const gaps = new Map<number, number>();
    const nextCandidates = new Set<number>();
    for (const index of candidates) {
      const offset = index * stride;
      if (texels[offset + gapChannel]! < MAX_GAP) continue;
      const column = index % layout.columnCount;
      const row = (index - column) / layout.columnCount;
      const gap = averageNeighbors(field, column, row);
      if (gap >= MAX_GAP) continue;
      gaps.set(offset, gap);
      for (const neighbor of NEIGHBORS) {
        const neighborOffset = getTexelOffset(field, column + neighbor.column, row + neighbor.row);
        if (texels[neighborOffset + gapChannel] === MAX_GAP) {
          nextCandidates.add(neighborOffset / stride);
        }
      }
    }
    // Written after the ring, so that the result does not depend on the scan order.
    gaps.forEach((gap, offset) => (texels[offset + gapChannel] = gap));
    candidates = nextCandidates;
  }
}

/** Stores the mean of the filled neighbours in an empty texel and returns the texel's gap. */
function averageNeighbors(field: Field, column: number, row: number): number {
  const { stride, texels } = field;
  const gapChannel = stride - 1;
  const offset = getTexelOffset(field, column, row);
  let gap = MAX_GAP;
  let neighborCount = 0;
  for (const neighbor of NEIGHBORS) {
    const neighborOffset = getTexelOffset(field, column + neighbor.column, row + neighbor.row);
    const neighborGap = texels[neighborOffset + gapChannel]!;
    if (neighborGap === MAX_GAP) continue;
    gap = Math.min(gap, neighborGap + neighbor.step);
    neighborCount++;
    for (let channel = 0; channel < gapChannel; channel++) {
      const mean = texels[offset + channel]!;
      texels[offset + channel] = mean + (texels[neighborOffset + channel]! - mean) / neighborCount;
    }
  }
  return gap;
}
