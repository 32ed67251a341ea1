import { knownReportsStore, mergeReportList } from '@/reports/knownReportsStore';

import { createReport, NOW } from '../support/fixtures';

const CALIFORNIA = { west: -123, south: 36, east: -121, north: 38 };
const HAWAII = { west: -159, south: 21, east: -157, north: 22 };
const serverTime = NOW.toISOString();
const getKnownIds = () => knownReportsStore.state.reports.map(({ id }) => id);

beforeEach(async () => {
  await knownReportsStore.load();
  mergeReportList(CALIFORNIA, [createReport({ id: 'known' })], serverTime);
});

test('a list for another box keeps the known reports', () => {
  mergeReportList(HAWAII, [], serverTime);
  expect(getKnownIds()).toEqual(['known']);
});

test('a report that is missing from its box was deleted', () => {
  mergeReportList(CALIFORNIA, [], serverTime);
  expect(getKnownIds()).toEqual([]);
});

test('a list at the server’s limit keeps the older reports of its box', () => {
  const newerReports = Array.from({ length: 500 }, (_, index) =>
    createReport({ id: String(index), createdAt: '2027-02-20T14:00:00Z' }),
  );
  mergeReportList(CALIFORNIA, newerReports, serverTime);
  expect(getKnownIds().at(-1)).toBe('known');
});

test('expired reports are dropped in every box', () => {
  mergeReportList(HAWAII, [], '2027-02-22T00:00:00Z');
  expect(getKnownIds()).toEqual([]);
});
