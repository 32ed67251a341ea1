import { ref } from 'valtio';

import type { Report } from '@/api/types';
import type { BoundingBox } from '@/geo/coordinates';
import { createPersistedStore } from '@/storage/persistedStore';

import { getCellPoint } from './descriptors';
import { containsPoint } from './requestBox';

/** The limit of `GET /reports`; a list of this length may be incomplete. */
const MAX_LIST_LENGTH = 500;
const MAX_RETAINED_REPORT_COUNT = 500;

interface KnownReports {
  /** Newest first. */
  reports: Report[];
  /** The server's time minus the phone's. */
  serverOffsetMs: number;
  /** The phone's time at the last list response. */
  updatedAt: number;
}

/**
 * The reports of all list responses, merged. Unlike a persisted query for each box, it stores no
 * box that the user looked at, and blobs stay on the map while the next box loads.
 */
export const knownReportsStore = createPersistedStore<KnownReports>({
  key: 'knownReports',
  createDefaults: () => ({ reports: [], serverOffsetMs: 0, updatedAt: 0 }),
});

const { state } = knownReportsStore;

/** The server's current time, in milliseconds since the epoch. */
export function getServerTime(): number {
  return Date.now() + state.serverOffsetMs;
}

export function hasExpired(report: { expiresAt: string }, serverTime: number): boolean {
  return Date.parse(report.expiresAt) <= serverTime;
}

function setReports(reports: Report[]): void {
  reports.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  state.reports = ref(reports);
}

/** Replaces what is known about `box` with the server's list, and keeps the reports elsewhere. */
export function mergeReportList(box: BoundingBox, reports: Report[], serverTime: string): void {
  const oldestListed = reports[MAX_LIST_LENGTH - 1];
  const listedIds = new Set(reports.map((report) => report.id));
  const isCoveredByList = (report: Report) =>
    containsPoint(box, getCellPoint(report)) &&
    (!oldestListed || Date.parse(report.createdAt) > Date.parse(oldestListed.createdAt));

  const retainedReports = state.reports
    .filter((report) => !listedIds.has(report.id) && !isCoveredByList(report))
    .filter((report) => !hasExpired(report, Date.parse(serverTime)))
    .slice(0, MAX_RETAINED_REPORT_COUNT);
  setReports([...reports, ...retainedReports]);
  state.updatedAt = Date.now();
  state.serverOffsetMs = Date.parse(serverTime) - state.updatedAt;
}

export function addKnownReport(report: Report): void {
  setReports([report, ...state.reports.filter(({ id }) => id !== report.id)]);
}

export function removeKnownReport(reportId: string): void {
  setReports(state.reports.filter(({ id }) => id !== reportId));
}
