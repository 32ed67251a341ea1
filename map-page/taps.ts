import type { Point } from 'geojson';
import type { Map as MapLibreMap, MapGeoJSONFeature } from 'maplibre-gl';

import { wrapLongitude } from '@/geo/coordinates';
import type { PageMessage } from '@/map/messages';

import type { Basemap } from './basemap/Basemap';
import { toCoordinates, unprojectPoint, type ScreenPoint } from './globe/projection';

/** A tap is reported once no second tap has begun within this time. */
const DOUBLE_TAP_TIMEOUT_MS = 300;
const TOUCH_TARGET_SIZE = 44;

export function listenToTaps(basemap: Basemap, onTap: (message: PageMessage) => void): void {
  const { map } = basemap;
  let timeoutId: number | undefined;
  map.on('click', ({ point, originalEvent }) => {
    clearTimeout(timeoutId);
    const message = originalEvent.detail > 1 ? null : resolveTap(basemap, point);
    if (message) timeoutId = window.setTimeout(() => onTap(message), DOUBLE_TAP_TIMEOUT_MS);
  });
  for (const eventType of ['touchstart', 'mousedown', 'remove'] as const) {
    map.on(eventType, () => clearTimeout(timeoutId));
  }
}

function resolveTap(basemap: Basemap, screenPoint: ScreenPoint): PageMessage | null {
  const { map } = basemap;
  const vector = unprojectPoint(basemap.getProjection(), screenPoint);
  if (!vector || !map.getLayer('land')) return null;

  const marker = findMarker(map, screenPoint)?.properties;
  if (marker?.buoyId) return { type: 'buoyTapped', id: marker.buoyId };
  if (marker?.reportIds) return { type: 'reportsTapped', ids: JSON.parse(marker.reportIds) };

  const { lat, lon } = toCoordinates(vector);
  return { type: 'pointTapped', point: { lat, lon: wrapLongitude(lon) } };
}

/** Returns the nearest marker that is drawn under the tap or has the tap in its touch target. */
function findMarker(map: MapLibreMap, tap: ScreenPoint): MapGeoJSONFeature | undefined {
  const halfSize = TOUCH_TARGET_SIZE / 2;
  const getOffset = (feature: MapGeoJSONFeature) => {
    const { x, y } = map.project((feature.geometry as Point).coordinates as [number, number]);
    return { x: Math.abs(x - tap.x), y: Math.abs(y - tap.y) };
  };
  const dots = queryLayers(map, ['buoyDots'], tap, halfSize, halfSize).filter((feature) => {
    const { x, y } = getOffset(feature);
    return x <= halfSize && y <= halfSize;
  });
  const capsules = queryLayers(map, ['buoyCapsules', 'selectedMarker'], tap, 0, halfSize).filter(
    (feature) => feature.properties.buoyId && getOffset(feature).y <= halfSize,
  );
  const blobs = queryLayers(map, ['reportBlobs'], tap, 1, 1);

  const getDistance = (feature: MapGeoJSONFeature) => {
    const { x, y } = getOffset(feature);
    return Math.hypot(x, y);
  };
  return [...dots, ...capsules, ...blobs].sort((a, b) => getDistance(a) - getDistance(b))[0];
}

/** Returns the features within the given distances of `point`, topmost first. */
function queryLayers(
  map: MapLibreMap,
  layers: string[],
  { x, y }: ScreenPoint,
  halfWidth: number,
  halfHeight: number,
): MapGeoJSONFeature[] {
  return map.queryRenderedFeatures(
    [
      [x - halfWidth, y - halfHeight],
      [x + halfWidth, y + halfHeight],
    ],
    { layers },
  );
}
