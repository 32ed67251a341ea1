import { router } from 'expo-router';

import type { Coordinates } from '@/geo/coordinates';
import { moveCamera } from '@/map/cameraCommands';
import type { DetailHref } from '@/map/sheetLinks';

export function openNearby(point: Coordinates, href: DetailHref): void {
  moveCamera(point);
  router.push(href);
}
