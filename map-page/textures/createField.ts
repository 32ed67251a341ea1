import type { TextureLayout } from '@/api/types';

import { extrapolateField } from './extrapolate';
import { MAX_GAP, type Field } from './field';

/** Decodes the first `valueCount` channels of RGBA pixels and extrapolates them under the land. */
export function createField(
  pixels: Uint8ClampedArray,
  layout: TextureLayout,
  valueCount: number,
): Field {
  const { columnCount, rowCount, scale, offset } = layout;
  const stride = valueCount + 1;
  const texels = new Float32Array(columnCount * rowCount * stride);
  for (let index = 0; index < columnCount * rowCount; index++) {
    if (pixels[index * 4] === 0) {
      texels[index * stride + valueCount] = MAX_GAP;
      continue;
    }
    for (let channel = 0; channel < valueCount; channel++) {
      texels[index * stride + channel] = pixels[index * 4 + channel]! * scale + offset;
    }
  }
  const field = { layout, stride, texels };
  extrapolateField(field);
  return field;
}
