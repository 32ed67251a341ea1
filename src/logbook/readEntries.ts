import type { WeatherStamp } from '@/api/types';
import type { SqlValue } from '@/platform/database';
import type { Services } from '@/platform/services';

import { selectRows } from './database';
import type { LogEntry } from './logEntry';

export const PAGE_SIZE = 50;

interface MonthCount {
  /** "2027-02". */
  month: string;
  entryCount: number;
}

/** The last entry of the previous page. */
export type PageCursor = Pick<LogEntry, 'createdAt' | 'id'>;

type EntryRow = Omit<LogEntry, 'weather'> & { weatherJson: string | null };

const SELECT_ENTRIES = `
  SELECT id, created_at AS createdAt, utc_offset_minutes AS utcOffsetMinutes,
    cell_lat AS cellLat, cell_lon AS cellLon, size, surface, shape, crowd, note,
    expires_at AS expiresAt, weather_json AS weatherJson,
    sync_state AS syncState, failure_reason AS failureReason
  FROM entries`;
const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';

async function selectEntries(
  services: Services,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<LogEntry[]> {
  const rows = await selectRows<EntryRow>(services, `${SELECT_ENTRIES} ${clauses}`, parameters);
  return rows.map(({ weatherJson, ...entry }) => ({
    ...entry,
    weather: weatherJson === null ? null : (JSON.parse(weatherJson) as WeatherStamp),
  }));
}

export async function findEntry(services: Services, id: string): Promise<LogEntry | null> {
  const [entry] = await selectEntries(services, 'WHERE id = ?', [id]);
  return entry ?? null;
}

/** Newest first. A null `month` selects all months, and a null `cursor` the first page. */
export function listEntryPage(
  services: Services,
  month: string | null,
  cursor: PageCursor | null,
): Promise<LogEntry[]> {
  const monthCondition = month ? 'month = ?' : 'TRUE';
  const cursorCondition = cursor ? '(created_at, id) < (?, ?)' : 'TRUE';
  return selectEntries(
    services,
    `WHERE ${monthCondition} AND ${cursorCondition} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}`,
    [...(month ? [month] : []), ...(cursor ? [cursor.createdAt, cursor.id] : [])],
  );
}

export function listAllEntries(services: Services): Promise<LogEntry[]> {
  return selectEntries(services, NEWEST_FIRST);
}

/** Oldest first, the order in which they are posted. */
export function listPendingEntries(services: Services): Promise<LogEntry[]> {
  return selectEntries(services, "WHERE sync_state = 'pending' ORDER BY created_at");
}

export function listUnstampedEntries(services: Services, since: Date): Promise<LogEntry[]> {
  return selectEntries(
    services,
    "WHERE sync_state = 'private' AND created_at > ? AND weather_json IS NULL",
    [since.toISOString()],
  );
}

/** The months that have entries, newest first. */
export function listMonthCounts(services: Services): Promise<MonthCount[]> {
  return selectRows<MonthCount>(
    services,
    'SELECT month, entry_count AS entryCount FROM month_counts WHERE entry_count > 0 ORDER BY month DESC',
  );
}
