import { fromByteArray } from 'base64-js';

import type { AssetReader } from '@/platform/assets';

import type { AppMessage, PageMessage } from './messages';

/** Answers the page's range read of the bundled basemap. */
export async function readBasemapRange(
  assets: AssetReader,
  { requestId, offset, length }: Extract<PageMessage, { type: 'readBasemap' }>,
): Promise<AppMessage> {
  try {
    const bytes = await assets.readRange('basemap', offset, length);
    return { type: 'basemapBytes', requestId, base64: fromByteArray(bytes) };
  } catch (error) {
    return { type: 'basemapError', requestId, message: String(error) };
  }
}
