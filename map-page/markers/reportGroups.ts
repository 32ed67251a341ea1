import {
  getDistanceMeters,
  METERS_PER_DEGREE,
  toRadians,
  type Coordinates,
} from '@/geo/coordinates';
import type { ReportMarker } from '@/map/messages';

import { getGlobeRadius } from '../globe/projection';

const BLOB_RADIUS_METERS = 750;
export const MIN_BLOB_RADIUS_PIXELS = 15;

/** Overlapping reports, drawn as one blob with the position and age of the newest. */
export interface ReportGroup extends Coordinates {
  /** Newest first. */
  ids: string[];
  ageFraction: number;
}

/** Returns the radius, in pixels, of 750 m on the ground. */
export function getTrueBlobRadius(lat: number, zoom: number): number {
  return toRadians(BLOB_RADIUS_METERS / METERS_PER_DEGREE) * getGlobeRadius({ lat, zoom });
}

/** `reports` are newest first. No two of the returned groups overlap at `zoom`. */
export function groupReports(reports: readonly ReportMarker[], zoom: number): ReportGroup[] {
  const groups: ReportGroup[] = [];
  for (const report of reports) {
    const { id, lat, lon, ageFraction } = report;
    const enlargement = Math.max(1, MIN_BLOB_RADIUS_PIXELS / getTrueBlobRadius(lat, zoom));
    const diameterMeters = 2 * BLOB_RADIUS_METERS * enlargement;
    const group = groups.find((other) => getDistanceMeters(other, report) < diameterMeters);
    if (group) group.ids.push(id);
    else groups.push({ ids: [id], lat, lon, ageFraction });
  }
  return groups;
}
