import { randomUUID } from 'expo-crypto';
import { millisecondsInHour } from 'date-fns/constants';

import type { Services } from '@/platform/services';
import { getServerTime } from '@/reports/knownReportsStore';

import { selectRows, writeRows } from '../database';

// The secure store cannot list its keys. A token's `sent_reports` row is therefore written before
// the token and deleted after it, so that no kill leaves a token that nothing refers to.

/** A report's 24 hours, and a margin for a post whose response never arrives. */
const UNCONFIRMED_LIFETIME_MS = 25 * millisecondsInHour;

const getTokenKey = (reportId: string) => `deleteToken.${reportId}`;

async function getOrCreateSecret({ secureStore }: Services, key: string): Promise<string> {
  const storedSecret = await secureStore.getItem(key);
  if (storedSecret !== null) return storedSecret;
  const secret = randomUUID();
  await secureStore.setItem(key, secret);
  return secret;
}

/** The random key by which the server limits this installation's reports. */
export function getDeviceKey(services: Services): Promise<string> {
  return getOrCreateSecret(services, 'deviceKey');
}

export async function setDeletableUntil(
  services: Services,
  reportId: string,
  time: Date,
): Promise<void> {
  await writeRows(services, 'INSERT OR REPLACE INTO sent_reports VALUES (?, ?)', [
    reportId,
    time.toISOString(),
  ]);
}

/** Call before each post. A retry gets the same token, which makes the post idempotent. */
export async function reserveDeleteToken(services: Services, reportId: string): Promise<string> {
  await setDeletableUntil(services, reportId, new Date(getServerTime() + UNCONFIRMED_LIFETIME_MS));
  return getOrCreateSecret(services, getTokenKey(reportId));
}

/** Null when the report was never sent or can no longer be deleted. */
export function findDeleteToken(services: Services, reportId: string): Promise<string | null> {
  return services.secureStore.getItem(getTokenKey(reportId));
}

export async function discardDeleteToken(services: Services, reportId: string): Promise<void> {
  await services.secureStore.removeItem(getTokenKey(reportId));
  await writeRows(services, 'DELETE FROM sent_reports WHERE id = ?', [reportId]);
}

export async function discardExpiredTokens(services: Services, serverNow: Date): Promise<void> {
  const rows = await selectRows<{ id: string }>(
    services,
    'SELECT id FROM sent_reports WHERE deletable_until <= ?',
    [serverNow.toISOString()],
  );
  for (const { id } of rows) await discardDeleteToken(services, id);
}

/** The sent reports whose entry was deleted or made private. */
export async function listWithdrawnReportIds(services: Services): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    services,
    `SELECT id FROM sent_reports LEFT JOIN entries USING (id)
     WHERE sync_state IS NULL OR sync_state = 'private'`,
  );
  return rows.map(({ id }) => id);
}
