import { deleteEntry } from '@/logbook/deleteEntry';
import { listAllEntries } from '@/logbook/readEntries';
import { submitEntry } from '@/logbook/submitEntry';
import { syncLogbook } from '@/logbook/sync/syncLogbook';
import type { Services } from '@/platform/services';

import { createEntry, createReportPhone, type ReportPhone } from '../reports/reportPhone';
import { createProblemResponse } from '../support/fakeApi';
import { NOW } from '../support/fixtures';
import { createSubmission } from './submission';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

type Action = (services: Services) => Promise<unknown>;

/** Runs `action`, and stops it for good after `effectLimit` writes and requests. True if stopped. */
async function runUntilKilled(phone: ReportPhone, effectLimit: number, action: Action) {
  const services = phone.createServices();
  const database = await services.openDatabase('logbook.db');
  let effectCount = 0;
  let reportKill: (isKilled: true) => void;
  const kill = new Promise<boolean>((resolve) => (reportKill = resolve));

  function limitEffect<Effect extends (...parameters: any[]) => Promise<any>>(effect: Effect) {
    return (async (...parameters) => {
      const result = await effect(...parameters);
      if (++effectCount < effectLimit) return result;
      reportKill(true);
      return new Promise(() => {});
    }) as Effect;
  }

  const limitedServices: Services = {
    ...services,
    fetch: limitEffect(services.fetch),
    openDatabase: async () => ({ ...database, runAsync: limitEffect(database.runAsync) }),
    secureStore: {
      ...services.secureStore,
      setItem: limitEffect(services.secureStore.setItem),
      removeItem: limitEffect(services.secureStore.removeItem),
    },
  };
  const completion = action(limitedServices).then(() => syncLogbook(limitedServices));
  return Promise.race([kill, completion.then(() => false)]);
}

/** Kills `action` after each of its effects in turn, and returns the state after each restart. */
async function listOutcomes(arrange: (phone: ReportPhone) => Promise<unknown>, action: Action) {
  const outcomes = [];
  for (let effectLimit = 1, isKilled = true; isKilled; effectLimit++) {
    const phone = createReportPhone();
    await arrange(phone);
    isKilled = await runUntilKilled(phone, effectLimit, action);

    const services = phone.createServices();
    await syncLogbook(services);
    const states = (await listAllEntries(services)).map(({ syncState }) => syncState);
    const outcome = { states, reportCount: phone.server.reports.size };
    await deleteAllEntries(services);
    await syncLogbook(services);
    // Whatever the kill left behind, deleting the entries must remove it.
    expect([phone.server.reports.size, phone.countDeleteTokens()]).toEqual([0, 0]);
    outcomes.push(outcome);
  }
  return outcomes;
}

async function deleteAllEntries(services: Services) {
  for (const { id } of await listAllEntries(services)) await deleteEntry(services, id);
}

const FAILED = { states: ['failed'], reportCount: 0 };
const POSTED = { states: ['posted'], reportCount: 1 };
const ABSENT = { states: [], reportCount: 0 };

/** The distinct outcomes, in the order in which they first occur. */
function getDistinct<Outcome>(outcomes: Outcome[]): Outcome[] {
  return [...new Map(outcomes.map((outcome) => [JSON.stringify(outcome), outcome])).values()];
}

test('a kill during a post leaves one entry, posted exactly when the server has it', async () => {
  const outcomes = await listOutcomes(
    async () => {},
    (services) => submitEntry(services, createSubmission()),
  );

  expect(getDistinct(outcomes)).toEqual([FAILED, POSTED]);
});

test('a kill during a re-verification leaves one entry', async () => {
  const replacedEntry = createEntry({ syncState: 'failed', failureReason: 'staleFix' });
  const outcomes = await listOutcomes(
    (phone) => phone.addEntries(replacedEntry),
    (services) => submitEntry(services, createSubmission({ replacedEntry })),
  );

  expect(getDistinct(outcomes)).toEqual([FAILED, POSTED]);
});

test('a kill during a refusal keeps the entry as failed until the form has the answer', async () => {
  const outcomes = await listOutcomes(
    async (phone) =>
      phone.api.setHandler('POST /reports', () => createProblemResponse(429, 'rate_limited')),
    (services) => submitEntry(services, createSubmission()),
  );

  expect(getDistinct(outcomes)).toEqual([FAILED, ABSENT]);
});

test('a kill during a private save leaves one private entry', async () => {
  const outcomes = await listOutcomes(
    async () => {},
    (services) => submitEntry(services, createSubmission({ isPrivate: true })),
  );

  expect(getDistinct(outcomes)).toEqual([{ states: ['private'], reportCount: 0 }]);
});

test('a kill during a deletion still deletes the report from the server', async () => {
  const outcomes = await listOutcomes(async (phone) => {
    const services = phone.createServices();
    await submitEntry(services, createSubmission());
    await syncLogbook(services);
  }, deleteAllEntries);

  expect(outcomes.length).toBeGreaterThan(3);
  expect(getDistinct(outcomes)).toEqual([ABSENT]);
});
