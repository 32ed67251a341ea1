import type { LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';

import { palettes, type ColorScheme } from '@/ui/palette';

import { getLabelFont } from '../fonts';
import { getIconId } from '../markers/icons';

export const BASEMAP_SOURCE_ID = 'basemap';

/**
 * Sea names lie on the wave colours, which are the same in both colour schemes, or on water without
 * data. That is pale in the light scheme, where only the halo gives the text its contrast.
 */
const SEA_LABEL_COLOR = '#FFFFFF';
const SEA_LABEL_HALO_COLOR = 'rgba(16, 48, 88, 0.9)';

/** On a smaller globe, labels near the horizon would hang into space. */
const LABEL_MIN_ZOOM = 2;

const selectSourceLayer = (id: string) => ({ id, source: BASEMAP_SOURCE_ID, 'source-layer': id });

export function createSurfaceLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const palette = palettes[colorScheme];
  return [
    // This is a mask: landColorLayer.ts supplies the colour.
    { ...selectSourceLayer('land'), type: 'fill' },
    {
      ...selectSourceLayer('lake'),
      type: 'fill',
      paint: { 'fill-color': palette.mapWaterWithoutData },
    },
    {
      ...selectSourceLayer('border'),
      type: 'line',
      paint: {
        'line-color': palette.mapBorder,
        'line-width': ['interpolate', ['linear'], ['zoom'], 1, 0.5, 8, 1.2],
      },
    },
  ];
}

/** Later layers win label collisions. */
export function createLabelLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const palette = palettes[colorScheme];
  const halo = { 'text-halo-color': palette.mapLand, 'text-halo-width': 1.2 };
  return [
    createLabelLayer('marine_label', {
      layout: {
        'text-font': getLabelFont('Medium Italic'),
        'text-size': 13,
        'text-letter-spacing': 0.08,
      },
      paint: {
        'text-color': SEA_LABEL_COLOR,
        'text-halo-color': SEA_LABEL_HALO_COLOR,
        'text-halo-width': 1.3,
      },
    }),
    createLabelLayer('place', {
      layout: {
        'text-font': getLabelFont('Medium'),
        'text-size': ['interpolate', ['linear'], ['zoom'], 3, 11.5, 8, 13, 12, 14],
        'text-variable-anchor': ['left', 'right', 'bottom', 'top'],
        'text-radial-offset': 0.25,
        'text-padding': 5,
        'icon-optional': true,
        'text-justify': 'auto',
        'icon-image': ['image', getIconId({ kind: 'place', colorScheme })],
      },
      paint: { 'text-color': palette.mapLabel, ...halo },
    }),
    createLabelLayer('country_label', {
      maxzoom: 7,
      layout: {
        'text-font': getLabelFont('SemiBold'),
        'text-size': ['interpolate', ['linear'], ['zoom'], 2, 10, 6, 13],
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
      },
      paint: { 'text-color': palette.secondaryText, ...halo },
    }),
  ];
}

function createLabelLayer(
  sourceLayer: string,
  style: Pick<SymbolLayerSpecification, 'layout' | 'paint' | 'maxzoom'>,
): SymbolLayerSpecification {
  return {
    ...selectSourceLayer(sourceLayer),
    ...style,
    type: 'symbol',
    minzoom: LABEL_MIN_ZOOM,
    filter: ['<=', ['get', 'min_zoom'], ['zoom']],
    layout: {
      'text-field': ['get', 'name'],
      'text-max-width': 8,
      'text-padding': 8,
      'symbol-sort-key': ['get', 'rank'],
      ...style.layout,
    },
  };
}
