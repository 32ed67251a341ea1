import { getTexelOffset, MAX_GAP, type Field } from './field';

/** Fills empty texels ring by ring, each with the mean of its neighbours in earlier rings. */
export function extrapolateField(field: Field): void {
  const { stride, texels } = field;
  const isQueued = new Uint8Array(texels.length);
  let ring = findCoastOffsets(field, isQueued);
  for (let ringIndex = 1; ringIndex < MAX_GAP; ringIndex++) {
    const nextRing: number[] = [];
    const gaps = ring.map((offset) => fillTexel(field, offset, isQueued, nextRing));
    // Written after the whole ring, so that the result does not depend on the scan order.
    ring.forEach((offset, index) => (texels[offset + stride - 1] = gaps[index]!));
    ring = nextRing;
  }
}

/** Returns the offsets of the empty texels that share an edge with a texel with data. */
function findCoastOffsets(field: Field, isQueued: Uint8Array): number[] {
  const { layout, stride, texels } = field;
  const offsets: number[] = [];
  const queueEmptySide = (first: number, second: number) => {
    const offset = texels[first + stride - 1] === MAX_GAP ? first : second;
    if (!isQueued[offset]) offsets.push(offset);
    isQueued[offset] = 1;
  };

  const rowLength = layout.columnCount * stride;
  for (let rowStart = 0; rowStart < texels.length; rowStart += rowLength) {
    let left = rowStart + rowLength - stride;
    for (let offset = rowStart; offset < rowStart + rowLength; offset += stride) {
      const above = rowStart === 0 ? offset : offset - rowLength;
      const gap = texels[offset + stride - 1];
      if (gap !== texels[left + stride - 1]) queueEmptySide(offset, left);
      if (gap !== texels[above + stride - 1]) queueEmptySide(offset, above);
      left = offset;
    }
  }
  return offsets;
}

/** Stores the mean of the filled neighbours, queues the empty ones and returns the texel's gap. */
function fillTexel(field: Field, offset: number, isQueued: Uint8Array, queue: number[]): number {
  const { layout, stride, texels } = field;
  const gapChannel = stride - 1;
  const row = Math.floor(offset / stride / layout.columnCount);
  const column = offset / stride - row * layout.columnCount;
  let gap = MAX_GAP;
  let filledCount = 0;

  for (let rowStep = -1; rowStep <= 1; rowStep++) {
    for (let columnStep = -1; columnStep <= 1; columnStep++) {
      const neighbor = getTexelOffset(field, column + columnStep, row + rowStep);
      const neighborGap = texels[neighbor + gapChannel]!;
      if (neighborGap === MAX_GAP) {
        if (!isQueued[neighbor]) queue.push(neighbor);
        isQueued[neighbor] = 1;
        continue;
      }
      gap = Math.min(gap, neighborGap + (rowStep && columnStep ? Math.SQRT2 : 1));
      filledCount++;
      for (let channel = 0; channel < gapChannel; channel++) {
        const mean = texels[offset + channel]!;
        texels[offset + channel] = mean + (texels[neighbor + channel]! - mean) / filledCount;
      }
    }
  }
  return gap;
}
