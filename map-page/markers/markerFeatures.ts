import type { Feature, FeatureCollection, Point } from 'geojson';

import { wrapLongitude, type Coordinates } from '@/geo/coordinates';
import type { BuoyMarker, MapScene, MapSelection } from '@/map/messages';
import { palettes, type ColorScheme } from '@/ui/palette';
import { getHeightColor } from '@/waves/heightScale';

import { getIconId, type BuoyState } from './icons';
import { getTrueBlobRadius, groupReports } from './reportGroups';

/**
 * Zoomed out, a soft orange blob looks like a storm, so it gets a solid core. Closer in, a core
 * would suggest an exact position.
 */
const CORE_MAX_ZOOM = 7;

export type MarkerScene = Pick<MapScene, 'colorScheme' | 'buoys' | 'reports' | 'selection'>;

export function createBuoyFeatures({ buoys, colorScheme }: MarkerScene): FeatureCollection {
  return toCollection(
    buoys.map((buoy) => {
      const state = buoy.isStale ? 'stale' : 'live';
      return toFeature(buoy, {
        buoyId: buoy.id,
        dotIcon: getIconId({ kind: 'buoyDot', state }),
        capsuleIcon: getCapsuleIconId(buoy, state, colorScheme),
        sortKey: buoy.isStale ? 1 : 0,
      });
    }),
  );
}

export function createReportFeatures({ reports }: MarkerScene, zoom: number): FeatureCollection {
  return toCollection(
    groupReports(reports, zoom).map((group) =>
      toFeature(group, {
        reportIds: JSON.stringify(group.ids),
        ageFraction: group.ageFraction,
        radiusAtZoom0: getTrueBlobRadius(group.lat, 0),
        icon: getIconId({
          kind: 'reportCount',
          count: group.ids.length,
          hasCore: zoom < CORE_MAX_ZOOM,
        }),
      }),
    ),
  );
}

export function createSelectionFeatures(scene: MarkerScene): FeatureCollection {
  const { selection, buoys, colorScheme } = scene;
  switch (selection?.kind) {
    case 'spot':
      return toCollection(createSpotFeatures(selection));
    case 'report':
      return toCollection([
        toFeature(selection.point, { radiusAtZoom0: getTrueBlobRadius(selection.point.lat, 0) }),
      ]);
    case 'buoy':
      return toCollection(
        buoys
          .filter((buoy) => buoy.id === selection.id)
          .map((buoy) =>
            toFeature(buoy, {
              buoyId: buoy.id,
              icon: getCapsuleIconId(buoy, 'selected', colorScheme),
            }),
          ),
      );
    default:
      return toCollection([]);
  }
}

function createSpotFeatures({ point, modelPoint }: MapSelection & { kind: 'spot' }): Feature[] {
  const spot = toFeature(point, { icon: getIconId({ kind: 'spot' }) });
  if (!modelPoint) return [spot];
  // The line takes the short way across the antimeridian.
  const modelLon = point.lon + wrapLongitude(modelPoint.lon - point.lon);
  const coordinates = [
    [point.lon, point.lat],
    [modelLon, modelPoint.lat],
  ];
  return [
    spot,
    toFeature(modelPoint, { modelPointIcon: getIconId({ kind: 'modelPoint' }) }),
    { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties: {} },
  ];
}

function getCapsuleIconId(buoy: BuoyMarker, state: BuoyState, colorScheme: ColorScheme): string {
  // Rounded like the label, which bounds the number of distinct icons.
  const color =
    buoy.heightMeters === null
      ? palettes[colorScheme].secondaryText
      : getHeightColor(Number(buoy.heightMeters.toFixed(1)));
  return getIconId({ kind: 'buoyCapsule', colorScheme, state, label: buoy.label, color });
}

function toFeature({ lat, lon }: Coordinates, properties: Feature['properties']): Feature<Point> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

function toCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
