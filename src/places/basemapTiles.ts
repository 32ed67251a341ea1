import { classifyRings, VectorTile } from '@mapbox/vector-tile';
import { decompressSync } from 'fflate';
import { PbfReader } from 'pbf';
import { PMTiles, ResolvedValueCache } from 'pmtiles';

import type { AssetReader } from '@/platform/assets';

const ZOOM = 8;
export const TILES_PER_AXIS = 2 ** ZOOM;
const CACHED_TILE_COUNT = 16;

export const Surface = { sea: 0, land: 1, lake: 2 } as const;
export type SurfaceCode = (typeof Surface)[keyof typeof Surface];

/** The map's drawing order: lakes cover the land. */
const LAYER_NAMES = ['land', 'lake'] as const;

type Ring = { x: number; y: number }[];

/** Coordinates run from 0 to `extent` across the tile, with y pointing south. */
export interface TilePolygon {
  surface: SurfaceCode;
  extent: number;
  rings: Ring[];
  bounds: { left: number; top: number; right: number; bottom: number };
}

export type TileLoader = (tileX: number, tileY: number) => Promise<TilePolygon[]>;

/** Loads the basemap's most detailed tiles, and keeps the most recently used ones decoded. */
export function createTileLoader(assets: AssetReader): TileLoader {
  const archive = new PMTiles(
    {
      getKey: () => 'basemap',
      // The copy owns its whole buffer, which the reader's view may not.
      getBytes: async (offset, length) => ({
        data: new Uint8Array(await assets.readRange('basemap', offset, length)).buffer,
      }),
    },
    // The default cache would keep a failed read of the header forever.
    new ResolvedValueCache(undefined, undefined, decompress),
    decompress,
  );
  const cache = new Map<number, TilePolygon[]>();

  async function readTile(tileX: number, tileY: number): Promise<TilePolygon[]> {
    const response = await archive.getZxy(ZOOM, tileX, tileY);
    // The archive omits open-ocean tiles.
    return response ? decodePolygons(response.data) : [];
  }

  return async (tileX, tileY) => {
    const key = tileY * TILES_PER_AXIS + tileX;
    const polygons = cache.get(key) ?? (await readTile(tileX, tileY));
    // A Map iterates in insertion order, so reinserting keeps the least recently used key first.
    cache.delete(key);
    cache.set(key, polygons);
    const [oldestKey = key] = cache.keys();
    if (cache.size > CACHED_TILE_COUNT) cache.delete(oldestKey);
    return polygons;
  };
}

/** Hermes has no DecompressionStream. */
async function decompress(data: ArrayBuffer): Promise<ArrayBuffer> {
  return new Uint8Array(decompressSync(new Uint8Array(data))).buffer;
}

function decodePolygons(data: ArrayBuffer): TilePolygon[] {
  const { layers } = new VectorTile(new PbfReader(new Uint8Array(data)));
  const polygons: TilePolygon[] = [];
  for (const layerName of LAYER_NAMES) {
    const layer = layers[layerName];
    if (!layer) continue;
    for (let index = 0; index < layer.length; index++) {
      for (const rings of classifyRings(layer.feature(index).loadGeometry())) {
        const bounds = getBounds(rings[0] ?? []);
        polygons.push({ surface: Surface[layerName], extent: layer.extent, rings, bounds });
      }
    }
  }
  return polygons;
}

function getBounds(ring: Ring): TilePolygon['bounds'] {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of ring) {
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
  }
  return bounds;
}
