import { onlineManager } from '@tanstack/react-query';

import { deleteEntry } from '@/logbook/deleteEntry';
import { listAllEntries } from '@/logbook/readEntries';
import { submitEntry, type Submission } from '@/logbook/submitEntry';
import { syncLogbook } from '@/logbook/sync/syncLogbook';
import type { Services } from '@/platform/services';
import { knownReportsStore } from '@/reports/knownReportsStore';

import {
  createEntry,
  createReportPhone,
  HOUR_MS,
  MINUTE_MS,
  type ReportPhone,
} from '../reports/reportPhone';
import { createProblemResponse } from '../support/fakeApi';
import { createCell, getValidTime, NOW } from '../support/fixtures';
import { createSubmission } from './submission';

let phone: ReportPhone;
let services: Services;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await knownReportsStore.load();
  phone = createReportPhone();
  services = phone.createServices();
  setOnline(true);
});

function setOnline(isOnline: boolean) {
  phone.setOnline(isOnline);
  onlineManager.setOnline(isOnline);
}

async function submit(overrides: Partial<Submission> = {}) {
  await submitEntry(services, createSubmission(overrides));
  await syncLogbook(services);
  return (await listAllEntries(services))[0];
}

async function syncAfter(milliseconds: number) {
  jest.setSystemTime(Date.now() + milliseconds);
  await syncLogbook(services);
  return listAllEntries(services);
}

const refusePosts = () =>
  phone.api.setHandler('POST /reports', () => createProblemResponse(422, 'not_at_shore'));

test('a posted entry has the server’s cell and weather and the phone’s time', async () => {
  const entry = await submit();
  const { cellLat, weather } = phone.server.reports.get(entry.id)!;

  expect(entry).toMatchObject({
    syncState: 'posted',
    cellLat,
    weather,
    createdAt: NOW.toISOString(),
  });
});

test('all reports carry the same device key', async () => {
  await submit();
  await submit();

  expect(new Set(phone.server.submissions.map(({ deviceKey }) => deviceKey)).size).toBe(1);
});

test('an offline entry is posted within 15 minutes, with the age of its fix', async () => {
  setOnline(false);
  expect((await submit()).syncState).toBe('pending');
  setOnline(true);

  expect(await syncAfter(15 * MINUTE_MS)).toMatchObject([{ syncState: 'posted' }]);
  expect(phone.server.submissions).toMatchObject([{ fixAgeSeconds: 900 }]);
});

test('an offline entry fails after 15 minutes and is never sent', async () => {
  setOnline(false);
  await submit();
  setOnline(true);

  expect(await syncAfter(15 * MINUTE_MS + 1000)).toMatchObject([{ failureReason: 'staleFix' }]);
  expect(phone.api.requests).toEqual([]);
});

test('an offline entry that the server then refuses fails with the reason', async () => {
  setOnline(false);
  await submit();
  setOnline(true);
  refusePosts();

  expect(await syncAfter(0)).toMatchObject([{ syncState: 'failed', failureReason: 'notAtShore' }]);
});

test('a retry after a lost response publishes one report', async () => {
  phone.server.isResponseLost = true;
  await submit();
  phone.server.isResponseLost = false;

  expect(await syncAfter(MINUTE_MS)).toMatchObject([{ syncState: 'posted' }]);
  expect(phone.server.reports.size).toBe(1);
});

test('a sent entry does not fail before the server says whether it arrived', async () => {
  phone.server.isResponseLost = true;
  await submit();
  setOnline(false);
  expect(await syncAfter(HOUR_MS)).toMatchObject([{ syncState: 'pending' }]);

  setOnline(true);
  expect(await syncAfter(0)).toMatchObject([{ syncState: 'posted' }]);
});

test('a proxy’s error page is not a refusal', async () => {
  phone.api.setHandler('POST /reports', () => new Response('Forbidden', { status: 403 }));

  expect((await submit()).syncState).toBe('pending');
});

test('a refusal leaves no entry and no token', async () => {
  refusePosts();

  expect(await submit()).toBeUndefined();
  expect(phone.countDeleteTokens()).toBe(0);
});

test('a refusal after the form closed keeps the entry as failed', async () => {
  refusePosts();
  const form = new AbortController();
  form.abort();

  expect(await submit({ formSignal: form.signal })).toMatchObject({ syncState: 'failed' });
});

test('a refused re-verification keeps the failed entry as it was', async () => {
  const replacedEntry = createEntry({ syncState: 'failed', failureReason: 'staleFix' });
  await phone.addEntries(replacedEntry);
  refusePosts();

  expect(await submit({ replacedEntry })).toEqual(replacedEntry);
});

test('by the server’s clock, a report expires and loses its token', async () => {
  await submit();
  expect(phone.countDeleteTokens()).toBe(1);
  knownReportsStore.state.serverOffsetMs = 24 * HOUR_MS;

  expect(await syncAfter(0)).toMatchObject([{ syncState: 'expired' }]);
  expect(phone.countDeleteTokens()).toBe(0);
});

test('an offline deletion reaches the server after a restart', async () => {
  const { id } = await submit();
  setOnline(false);
  await deleteEntry(services, id);
  expect(await syncAfter(0)).toEqual([]);

  services = phone.createServices();
  setOnline(true);
  await syncAfter(HOUR_MS);
  expect(phone.server.reports.size).toBe(0);
  expect(phone.countDeleteTokens()).toBe(0);
});

test('a deletion is given up once the report has expired', async () => {
  const { id } = await submit();
  setOnline(false);
  await deleteEntry(services, id);
  await syncAfter(0);
  phone.api.requests.length = 0;
  await syncAfter(24 * HOUR_MS);

  expect(phone.api.requests).toEqual([]);
  expect(phone.countDeleteTokens()).toBe(0);
});

test('deleting a pending entry that was sent deletes the report', async () => {
  phone.server.isResponseLost = true;
  await deleteEntry(services, (await submit()).id);
  await syncAfter(0);

  expect(phone.server.reports.size).toBe(0);
});

test('deleting an offline entry keeps it from being posted', async () => {
  setOnline(false);
  await deleteEntry(services, (await submit()).id);
  setOnline(true);
  await syncAfter(0);

  expect(phone.api.requests).toEqual([]);
});

test('a private entry saved offline gets the model’s values of its own time', async () => {
  setOnline(false);
  await submit({ isPrivate: true });
  setOnline(true);

  expect(await syncAfter(HOUR_MS)).toMatchObject([{ weather: { hs: 1.8, source: 'model' } }]);
  expect(phone.api.requests.at(-1)).toContain(encodeURIComponent(NOW.toISOString()));
});

test('a private entry takes no values from a distant hour', async () => {
  phone.api.setHandler('GET /cell', () => createCell({ validTime: getValidTime(6) }));

  expect(await submit({ isPrivate: true })).toMatchObject({ weather: { hs: null } });
});
