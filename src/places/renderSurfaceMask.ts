import { type Coordinates, METERS_PER_DEGREE, toRadians, wrapLongitude } from '@/geo/coordinates';
import { ZERO_OFFSET } from '@/geo/offset';

import { Surface, type TileLoader, type TilePolygon, TILES_PER_AXIS } from './basemapTiles';
import { getSurface, type SurfaceMask } from './surfaceMask';

/** Web Mercator ends just beyond this latitude. */
const MAX_LATITUDE = 85;

/** A tile's top left corner and side length, in mask cells. */
interface TilePlacement {
  left: number;
  top: number;
  size: number;
}

/**
 * Draws the basemap around `center` into a square raster. A raster hides what would be false
 * shorelines in the polygons: tile edges and the antimeridian.
 */
export async function renderSurfaceMask(
  loadTile: TileLoader,
  center: Coordinates,
  radiusMeters: number,
  cellMeters: number,
): Promise<SurfaceMask> {
  const radiusCells = Math.ceil(radiusMeters / cellMeters);
  const width = 2 * radiusCells + 1;
  const mask = { center, cellMeters, radiusCells, width, cells: new Uint8Array(width * width) };

  const latRadians = toRadians(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, center.lat)));
  const centerX = (wrapLongitude(center.lon) / 360 + 0.5) * TILES_PER_AXIS;
  const centerY = (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * TILES_PER_AXIS;
  const tileMeters = (360 * METERS_PER_DEGREE * Math.cos(latRadians)) / TILES_PER_AXIS;
  const size = tileMeters / cellMeters;
  const radiusTiles = radiusCells / size;

  for (let tileY = Math.floor(centerY - radiusTiles); tileY <= centerY + radiusTiles; tileY++) {
    for (let tileX = Math.floor(centerX - radiusTiles); tileX <= centerX + radiusTiles; tileX++) {
      const polygons = await loadTile(
        (tileX + TILES_PER_AXIS) % TILES_PER_AXIS,
        Math.max(0, Math.min(TILES_PER_AXIS - 1, tileY)),
      );
      const left = radiusCells + (tileX - centerX) * size;
      const top = radiusCells + (tileY - centerY) * size;
      for (const polygon of polygons) fillPolygon(mask, polygon, { left, top, size });
    }
  }
  return mask;
}

/** Reads the one cell of the smallest possible mask. */
export async function findSurface(loadTile: TileLoader, point: Coordinates) {
  return getSurface(await renderSurfaceMask(loadTile, point, 0, 1), ZERO_OFFSET);
}

export async function isLand(loadTile: TileLoader, point: Coordinates): Promise<boolean> {
  return (await findSurface(loadTile, point)) === Surface.land;
}

/** Even-odd scanline fill of the cells whose centres lie in both the polygon and its tile. */
function fillPolygon(mask: SurfaceMask, polygon: TilePolygon, tile: TilePlacement): void {
  const { bounds, extent } = polygon;
  const scale = tile.size / extent;
  const toCellIndex = (origin: number, coordinate: number) =>
    clamp(Math.ceil(origin + clamp(coordinate, 0, extent) * scale), 0, mask.width);
  const startRow = toCellIndex(tile.top, bounds.top);
  const endRow = toCellIndex(tile.top, bounds.bottom);
  const startColumn = toCellIndex(tile.left, bounds.left);
  const endColumn = toCellIndex(tile.left, bounds.right);
  if (startRow === endRow || startColumn === endColumn) return;

  const crossingsByRow: number[][] = Array.from({ length: endRow - startRow }, () => []);
  for (const ring of polygon.rings) {
    let previousX = 0;
    let previousY = 0;
    let previousRow: number | undefined;
    for (const vertex of ring) {
      const x = tile.left + vertex.x * scale;
      const y = tile.top + vertex.y * scale;
      const vertexRow = y <= startRow ? startRow : y >= endRow ? endRow : Math.ceil(y);
      if (previousRow !== undefined && previousRow !== vertexRow) {
        const slope = (x - previousX) / (y - previousY);
        const edgeEndRow = Math.max(previousRow, vertexRow);
        for (let row = Math.min(previousRow, vertexRow); row < edgeEndRow; row++) {
          const column = Math.ceil(x + (row - y) * slope);
          crossingsByRow[row - startRow]?.push(clamp(column, startColumn, endColumn));
        }
      }
      previousX = x;
      previousY = y;
      previousRow = vertexRow;
    }
  }

  crossingsByRow.forEach((columns, rowOffset) => {
    const rowStart = (startRow + rowOffset) * mask.width;
    columns.sort((first, second) => first - second);
    for (let index = 0; index < columns.length; index += 2) {
      const spanStart = rowStart + (columns[index] ?? 0);
      mask.cells.fill(polygon.surface, spanStart, rowStart + (columns[index + 1] ?? 0));
    }
  });
}

function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}
