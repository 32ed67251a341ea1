/** Decodes textures off the main thread, so that timeline playback does not drop frames. */
import { toByteArray } from 'base64-js';

import type { DataTexture, ModelTextures } from '@/map/messages';

import { createField } from './createField';
import { dequantizeField } from './dequantize';
import type { Field, ModelFields } from './field';

self.onmessage = async ({ data: textures }: MessageEvent<ModelTextures>) => {
  try {
    const [height, wind] = await Promise.all([
      decodeTexture(textures.height, 1),
      decodeTexture(textures.wind, 2),
    ]);
    dequantizeField(height);
    const fields: ModelFields = { id: textures.id, height, wind };
    self.postMessage(fields, { transfer: [height.texels.buffer, wind.texels.buffer] });
  } catch (error) {
    console.warn(`Textures ${textures.id} failed to decode.`, error);
    self.postMessage(null);
  }
};

async function decodeTexture(texture: DataTexture, valueCount: number): Promise<Field> {
  const { columnCount, rowCount } = texture.layout;
  const png = new Blob([toByteArray(texture.pngBase64) as Uint8Array<ArrayBuffer>]);
  const bitmap = await createImageBitmap(png, { colorSpaceConversion: 'none' });
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  if (width !== columnCount || height !== rowCount) {
    throw new Error(`PNG is ${width}x${height}, expected ${columnCount}x${rowCount}.`);
  }
  return createField(context.getImageData(0, 0, width, height).data, texture.layout, valueCount);
}
