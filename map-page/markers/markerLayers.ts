import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import { palettes, type ColorScheme } from '@/ui/palette';

import { MIN_BLOB_RADIUS_PIXELS } from './reportGroups';

const CAPSULE_MIN_ZOOM = 5;
const BLOB_ZOOM_STOPS = [0, 7, 8, 9, 10, 11, 12, 13];
/** A blurred circle fades inward from its radius, so it is drawn larger to look its true size. */
const BLOB_BLUR = 0.6;
const BLOB_BLUR_SCALE = 1 / (1 - BLOB_BLUR / 2);

function getBlobRadius(scale: number): ExpressionSpecification {
  const stops = BLOB_ZOOM_STOPS.flatMap((zoom): [number, ExpressionSpecification] => [
    zoom,
    ['*', scale, ['max', MIN_BLOB_RADIUS_PIXELS, ['*', ['get', 'radiusAtZoom0'], 2 ** zoom]]],
  ]);
  return ['interpolate', ['exponential', 2], ['zoom'], ...stops] as ExpressionSpecification;
}

/** The layers below the basemap's labels. */
export function createAreaLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const blobColor = palettes[colorScheme].mapReport;
  return [
    {
      id: 'reportBlobs',
      type: 'circle',
      source: 'reports',
      paint: {
        'circle-color': blobColor,
        'circle-radius': getBlobRadius(BLOB_BLUR_SCALE),
        'circle-blur': BLOB_BLUR,
        'circle-opacity': ['interpolate', ['linear'], ['get', 'ageFraction'], 0, 0.9, 1, 0.45],
        'circle-pitch-scale': 'viewport',
      },
    },
    {
      id: 'selectedReport',
      type: 'circle',
      source: 'selection',
      filter: ['has', 'radiusAtZoom0'],
      paint: {
        'circle-color': blobColor,
        'circle-radius': getBlobRadius(BLOB_BLUR_SCALE),
        'circle-opacity': 0.2,
        'circle-stroke-color': blobColor,
        'circle-stroke-width': 1.5,
        'circle-pitch-scale': 'viewport',
      },
    },
    {
      id: 'modelPointLine',
      type: 'line',
      source: 'selection',
      filter: ['==', ['geometry-type'], 'LineString'],
      layout: { 'line-cap': 'round' },
      paint: { 'line-color': '#FFFFFF', 'line-width': 2, 'line-dasharray': [0, 2.5] },
    },
  ];
}

/** The layers above the basemap's labels. Later layers win collisions. */
export const SYMBOL_LAYERS: LayerSpecification[] = [
  // A buoy's capsule hides its own dot, which shows only where the capsule does not fit.
  {
    id: 'buoyDots',
    type: 'symbol',
    source: 'buoys',
    layout: {
      'icon-image': ['get', 'dotIcon'],
      'icon-size': ['interpolate', ['linear'], ['zoom'], 1, 0.75, CAPSULE_MIN_ZOOM, 1],
      'icon-padding': 2,
      'symbol-sort-key': ['get', 'sortKey'],
    },
  },
  {
    id: 'buoyCapsules',
    type: 'symbol',
    source: 'buoys',
    minzoom: CAPSULE_MIN_ZOOM,
    layout: {
      'icon-image': ['get', 'capsuleIcon'],
      'icon-padding': 0,
      'symbol-sort-key': ['get', 'sortKey'],
    },
  },
  // A single report's icon can be empty; it still keeps labels and buoys off the blob.
  {
    id: 'reportCounts',
    type: 'symbol',
    source: 'reports',
    layout: { 'icon-image': ['get', 'icon'], 'icon-padding': 0 },
  },
  {
    id: 'modelPoint',
    type: 'symbol',
    source: 'selection',
    filter: ['has', 'modelPointIcon'],
    layout: { 'icon-image': ['get', 'modelPointIcon'], 'icon-padding': 0 },
  },
  {
    id: 'selectedMarker',
    type: 'symbol',
    source: 'selection',
    filter: ['has', 'icon'],
    layout: { 'icon-image': ['get', 'icon'], 'icon-padding': 0, 'icon-allow-overlap': true },
  },
];
