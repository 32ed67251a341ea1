import type { Coordinates } from '@/geo/coordinates';
import type { MapInsets, MapScene } from '@/map/messages';

import type { Basemap } from './basemap/Basemap';
import { projectVector, toVector } from './globe/projection';

type CameraScene = Pick<MapScene, 'insets' | 'isMotionReduced'>;

/** Keeps a whole marker in view, not only its centre. */
const REVEAL_MARGIN = 36;
const REVEAL_DURATION_MS = 350;
const FLIGHT_DURATION_MS = 1200;

const getCenterOffset = ({ top, bottom }: MapInsets): [number, number] => [0, (top - bottom) / 2];

export function moveCamera(
  { map }: Basemap,
  { insets, isMotionReduced }: CameraScene,
  point: Coordinates,
  zoom: number,
): void {
  const target = { center: point, zoom, offset: getCenterOffset(insets) };
  if (isMotionReduced) map.easeTo({ ...target, animate: false });
  else map.flyTo({ ...target, duration: FLIGHT_DURATION_MS, essential: true });
}

export function revealPoint(
  basemap: Basemap,
  { insets, isMotionReduced }: CameraScene,
  point: Coordinates,
): void {
  const projection = basemap.getProjection();
  const screenPoint = projectVector(projection, toVector(point));
  const isVisible =
    screenPoint !== null &&
    screenPoint.x >= REVEAL_MARGIN &&
    screenPoint.x <= projection.width - REVEAL_MARGIN &&
    screenPoint.y >= insets.top + REVEAL_MARGIN &&
    screenPoint.y <= projection.height - insets.bottom - REVEAL_MARGIN;
  if (isVisible) return;
  basemap.map.easeTo({
    center: point,
    offset: getCenterOffset(insets),
    duration: REVEAL_DURATION_MS,
    animate: !isMotionReduced,
  });
}
