import type { Report, WeatherStamp } from '@/api/types';
import type { Services } from '@/platform/services';

import { writeRows } from './database';
import { getLocalMonth, type FailureReason, type LogEntry } from './logEntry';

/** Inserts the entry, or replaces the one with its id. */
export async function saveEntry(services: Services, entry: LogEntry): Promise<void> {
  const row = {
    id: entry.id,
    created_at: entry.createdAt,
    utc_offset_minutes: entry.utcOffsetMinutes,
    month: getLocalMonth(entry),
    cell_lat: entry.cellLat,
    cell_lon: entry.cellLon,
    size: entry.size,
    surface: entry.surface,
    shape: entry.shape,
    crowd: entry.crowd,
    note: entry.note,
    expires_at: entry.expiresAt,
    weather_json: entry.weather && JSON.stringify(entry.weather),
    sync_state: entry.syncState,
    failure_reason: entry.failureReason,
  };
  const columns = Object.keys(row);
  await writeRows(
    services,
    `INSERT INTO entries (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
    Object.values(row),
  );
}

export async function removeEntry(services: Services, id: string): Promise<void> {
  await writeRows(services, 'DELETE FROM entries WHERE id = ?', [id]);
}

/** Copies what the server published. Resolves to false when the entry is no longer pending. */
export function markPosted(services: Services, report: Report): Promise<boolean> {
  const { id, cellLat, cellLon, size, surface, shape, crowd, note } = report;
  const expiresAt = new Date(report.expiresAt).toISOString();
  const weatherJson = JSON.stringify(report.weather);
  return writeRows(
    services,
    `UPDATE entries SET sync_state = 'posted', cell_lat = ?, cell_lon = ?, size = ?, surface = ?,
       shape = ?, crowd = ?, note = ?, expires_at = ?, weather_json = ?
     WHERE id = ? AND sync_state = 'pending'`,
    [cellLat, cellLon, size, surface, shape, crowd, note, expiresAt, weatherJson, id],
  );
}

/** Resolves to false when the entry is no longer pending. */
export function markFailed(
  services: Services,
  id: string,
  reason: FailureReason,
): Promise<boolean> {
  return writeRows(
    services,
    "UPDATE entries SET sync_state = 'failed', failure_reason = ? WHERE id = ? AND sync_state = 'pending'",
    [reason, id],
  );
}

export async function markExpiredEntries(services: Services, serverNow: Date): Promise<void> {
  await writeRows(
    services,
    "UPDATE entries SET sync_state = 'expired' WHERE sync_state = 'posted' AND expires_at <= ?",
    [serverNow.toISOString()],
  );
}

export async function saveWeather(
  services: Services,
  id: string,
  weather: WeatherStamp,
): Promise<void> {
  const parameters = [JSON.stringify(weather), id];
  await writeRows(services, 'UPDATE entries SET weather_json = ? WHERE id = ?', parameters);
}
