import type { Report, ReportSubmission } from '@/api/types';
import type { LogEntry } from '@/logbook/logEntry';
import { saveEntry } from '@/logbook/writeEntries';

import { createProblemResponse } from '../support/fakeApi';
import { createFakePhone } from '../support/fakePhone';
import { createReport } from '../support/fixtures';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** A phone whose server stores, lists, expires and deletes reports. */
export function createReportPhone(initialReports: Report[] = []) {
  const phone = createFakePhone();
  const deleteTokens = new Map<string, string | undefined>();
  const server = {
    reports: new Map(initialReports.map((report) => [report.id, report])),
    submissions: [] as ReportSubmission[],
    clockOffsetMs: 0,
    /** True stores each posted report and then drops the connection. */
    isResponseLost: false,
  };
  const getTime = () => Date.now() + server.clockOffsetMs;
  const listReports = () =>
    [...server.reports.values()].filter(({ expiresAt }) => Date.parse(expiresAt) > getTime());
  const getId = (url: URL) => url.pathname.split('/').pop()!;

  phone.api.setHandler('GET /reports', () => ({
    reports: listReports(),
    serverTime: new Date(getTime()).toISOString(),
  }));
  phone.api.setHandler(
    'GET /reports/:id',
    ({ url }) =>
      listReports().find(({ id }) => id === getId(url)) ?? createProblemResponse(404, 'not_found'),
  );
  phone.api.setHandler('POST /reports', async ({ request }) => {
    const submission: Required<ReportSubmission> = await request.json();
    const { id, deleteToken, size, surface, shape, crowd, note } = submission;
    server.submissions.push(submission);
    if (!server.reports.has(id)) {
      const createdAt = new Date(getTime()).toISOString();
      const expiresAt = new Date(getTime() + 24 * HOUR_MS).toISOString();
      const content = { size, surface, shape, crowd, note };
      server.reports.set(id, createReport({ id, createdAt, expiresAt, ...content }));
      deleteTokens.set(id, deleteToken);
    }
    if (deleteTokens.get(id) !== deleteToken) return createProblemResponse(409, 'id_conflict');
    if (server.isResponseLost) throw new TypeError('Network request failed');
    return Response.json({ ...server.reports.get(id), deleteToken }, { status: 201 });
  });
  phone.api.setHandler('DELETE /reports/:id', ({ url, request }) => {
    const isOwner =
      request.headers.get('Authorization') === `Bearer ${deleteTokens.get(getId(url))}`;
    return isOwner && server.reports.delete(getId(url))
      ? new Response(null, { status: 204 })
      : createProblemResponse(404, 'not_found');
  });

  return Object.assign(phone, {
    server,
    countDeleteTokens: () =>
      [...phone.secureItems.keys()].filter((key) => key !== 'deviceKey').length,
    async addEntries(...entries: LogEntry[]) {
      const services = phone.createServices();
      // Opens the database also when there are no entries: fake timers cannot wait for SQLite to load.
      await services.openDatabase('logbook.db');
      for (const entry of entries) await saveEntry(services, entry);
    },
  });
}

export type ReportPhone = ReturnType<typeof createReportPhone>;

export function createId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    ...createReport(),
    createdAt: '2027-02-20T13:42:17.000Z',
    expiresAt:
      overrides.syncState && overrides.syncState !== 'expired' ? null : '2027-02-21T13:40:00.000Z',
    utcOffsetMinutes: 0,
    syncState: 'posted',
    failureReason: null,
    ...overrides,
  };
}
