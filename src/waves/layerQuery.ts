import { queryOptions, skipToken } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { fetchWithTimeout } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Grid } from '@/api/types';
import type { ModelTextures } from '@/map/messages';
import { memoizePerServices, type Services } from '@/platform/services';
import { createBoundedCache } from '@/storage/boundedCache';

/** Holds every step of one forecast. */
const MAX_TEXTURE_CACHE_BYTES = 40_000_000;
const UNUSED_LAYER_LIFETIME_MS = 10_000;

const getTextureCache = memoizePerServices((services) =>
  createBoundedCache(services.openCacheDirectory('textures'), MAX_TEXTURE_CACHE_BYTES),
);

/** Resolves to the PNG in base64. Texture URLs are immutable, so a cached file is always current. */
async function loadTexture(services: Services, url: string): Promise<string> {
  const cache = getTextureCache(services);
  const cachedTexture = await cache.getItem(url);
  if (cachedTexture !== null) return cachedTexture;

  const response = await fetchWithTimeout(services, new Request(services.apiUrl + url));
  if (!response.ok) throw new ApiError(response.status, undefined);
  const texture = fromByteArray(new Uint8Array(await response.arrayBuffer()));
  await cache.setItem(url, texture);
  return texture;
}

export async function removeCachedTextures(services: Services, grid: Grid): Promise<void> {
  const cache = getTextureCache(services);
  await Promise.all([cache.removeItem(grid.heightUrl), cache.removeItem(grid.windUrl)]);
}

/** A model step that is ready to draw. */
export interface WaveLayer {
  grid: Grid;
  textures: ModelTextures;
}

async function loadLayer(services: Services, grid: Grid): Promise<WaveLayer> {
  const [height, wind] = await Promise.all([
    loadTexture(services, grid.heightUrl),
    loadTexture(services, grid.windUrl),
  ]);
  return {
    grid,
    textures: {
      id: grid.heightUrl,
      height: { pngBase64: height, layout: grid.heightTexture },
      wind: { pngBase64: wind, layout: grid.windTexture },
    },
  };
}

export function getLayerQuery(services: Services, grid: Grid | undefined) {
  return queryOptions({
    queryKey: ['layer', grid?.heightUrl],
    queryFn: grid ? () => loadLayer(services, grid) : skipToken,
    staleTime: Infinity,
    // Steps are large, and the files make reloading one cheap.
    gcTime: UNUSED_LAYER_LIFETIME_MS,
    retry: false,
  });
}
