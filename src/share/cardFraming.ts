import type { Coordinates } from '@/geo/coordinates';
import { coarsenCamera } from '@/map/camera';
import type { Camera, SnapshotRequest } from '@/map/messages';

export type CardFraming = Pick<SnapshotRequest, 'camera' | 'marker' | 'bottomInset'>;

/** Shows about 300 km of coast, enough to recognize it. */
const SUBJECT_ZOOM = 6.2;
/** The heights that the text covers, in the snapshot's CSS pixels. */
const VALUES_PANEL_HEIGHT = 200;
const LEGEND_PANEL_HEIGHT = 120;

function frameMarker({ lat, lon }: Coordinates): CardFraming {
  return {
    camera: { lat, lon, zoom: SUBJECT_ZOOM },
    marker: { lat, lon },
    bottomInset: VALUES_PANEL_HEIGHT,
  };
}

/** Marks the model's cell and never the tap, which after locate-me can be where the user stands. */
export function frameSpot({ lat, lon }: Coordinates): CardFraming {
  return frameMarker(coarsenCamera({ lat, lon, zoom: SUBJECT_ZOOM }));
}

/** A buoy's position is public, so it is marked exactly. */
export const frameBuoy = frameMarker;

export function frameMap(camera: Camera): CardFraming {
  return { camera: coarsenCamera(camera), marker: null, bottomInset: LEGEND_PANEL_HEIGHT };
}
