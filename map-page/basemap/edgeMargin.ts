import { range } from 'd3-array';

import { toCoordinates, unprojectPoint } from '../globe/projection';
import { getIconId, SPACER_SIZE } from '../markers/icons';
import type { Basemap } from './Basemap';

/**
 * Lines the edges of a still map with invisible symbols. They win every collision, so no label
 * that the edge would cut is placed.
 */
export function addEdgeMargin(basemap: Basemap): void {
  const projection = basemap.getProjection();
  const { width, height } = projection;
  const edgePoints = [
    ...range(0, width, SPACER_SIZE).flatMap((x) => [0, height].map((y) => ({ x, y }))),
    ...range(0, height, SPACER_SIZE).flatMap((y) => [0, width].map((x) => ({ x, y }))),
  ];
  const coordinates = edgePoints
    .map((point) => unprojectPoint(projection, point))
    .filter((vector) => vector !== null)
    .map(toCoordinates)
    .map(({ lat, lon }) => [lon, lat]);

  basemap.map.addLayer({
    id: 'edgeMargin',
    type: 'symbol',
    source: { type: 'geojson', data: { type: 'MultiPoint', coordinates } },
    layout: { 'icon-image': ['image', getIconId({ kind: 'spacer' })], 'icon-allow-overlap': true },
  });
}
