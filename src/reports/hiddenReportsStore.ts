import type { Report } from '@/api/types';
import { createPersistedStore } from '@/storage/persistedStore';

import { getServerTime, hasExpired } from './knownReportsStore';

type HiddenReport = Pick<Report, 'id' | 'expiresAt'>;

/** The reports of other people that the user has hidden. */
export const hiddenReportsStore = createPersistedStore<{ reports: HiddenReport[] }>({
  key: 'hiddenReports',
  createDefaults: () => ({ reports: [] }),
});

const { state } = hiddenReportsStore;

export function hideReport({ id, expiresAt }: HiddenReport): void {
  const liveReports = state.reports.filter((report) => !hasExpired(report, getServerTime()));
  state.reports = [...liveReports, { id, expiresAt }];
}

export function unhideReport(reportId: string): void {
  state.reports = state.reports.filter(({ id }) => id !== reportId);
}

export function unhideAllReports(): void {
  state.reports = [];
}
