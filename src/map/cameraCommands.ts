import type { Coordinates } from '@/geo/coordinates';

import { COASTAL_ZOOM } from './camera';
import { sendToPage } from './pageConnection';

/** Centres the point in the part of the map that is not covered. */
export function moveCamera({ lat, lon }: Coordinates, zoom = COASTAL_ZOOM): void {
  sendToPage({ type: 'moveCamera', point: { lat, lon }, zoom });
}

/** Pans only when the point is off screen or covered. */
export function revealPoint({ lat, lon }: Coordinates): void {
  sendToPage({ type: 'revealPoint', point: { lat, lon } });
}
