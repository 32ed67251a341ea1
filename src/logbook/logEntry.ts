import { parseISO } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

import type { WeatherStamp } from '@/api/types';
import type { ReportContent } from '@/reports/descriptors';
import { hasExpired } from '@/reports/knownReportsStore';
import type { RefusalReason } from '@/reports/reportApi';

export type SyncState = 'pending' | 'posted' | 'failed' | 'expired' | 'private';

/** `interrupted`: the app was closed while the entry was pending, which discards its fix. */
export type FailureReason = RefusalReason | 'interrupted';

export interface LogEntry extends ReportContent {
  /** Also the id of the published report. */
  id: string;
  /** The phone's exact time, in UTC; the server keeps it only to 5 minutes. */
  createdAt: string;
  utcOffsetMinutes: number;
  /** Blurred by the phone until the server's cell replaces it. */
  cellLat: number;
  cellLon: number;
  /** Null unless the report was published. */
  expiresAt: string | null;
  weather: WeatherStamp | null;
  syncState: SyncState;
  failureReason: FailureReason | null;
}

/** A posted entry reads as expired from its expiry on, also before synchronization stores that. */
export function getCurrentSyncState(
  { syncState, expiresAt }: LogEntry,
  serverNow: Date,
): SyncState {
  const isExpired = expiresAt !== null && hasExpired({ expiresAt }, serverNow.getTime());
  return isExpired ? 'expired' : syncState;
}

type EntryTime = Pick<LogEntry, 'createdAt' | 'utcOffsetMinutes'>;

/** "2027-02-20T06:04:00", as the reporter's clock showed it, wherever the phone is now. */
export function getLocalTimestamp({ createdAt, utcOffsetMinutes }: EntryTime): string {
  const localTime = Date.parse(createdAt) + utcOffsetMinutes * millisecondsInMinute;
  return new Date(localTime).toISOString().slice(0, 19);
}

/** A Date for display only, whose local fields are those of `getLocalTimestamp`. */
export function getLocalDate(entry: EntryTime): Date {
  return parseISO(getLocalTimestamp(entry));
}

/** "2027-02". */
export function getLocalMonth(entry: EntryTime): string {
  return getLocalTimestamp(entry).slice(0, 7);
}
