import { restartQueries } from '@/api/restartQueries';
import { loadOnce } from '@/geo/textAsset';
import type { SqlValue } from '@/platform/database';
import { memoizePerServices, type Services } from '@/platform/services';

import { migrateDatabase, MIGRATIONS } from './migrations';

/** The prefix of every query that reads the database. */
export const LOGBOOK_QUERY_KEY = ['logbook'] as const;

const getDatabaseLoader = memoizePerServices((services) =>
  loadOnce(async () => {
    const database = await services.openDatabase('logbook.db');
    await migrateDatabase(database, MIGRATIONS);
    return database;
  }),
);

export async function selectRows<Row>(
  services: Services,
  statement: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const database = await getDatabaseLoader(services)();
  return database.getAllAsync<Row>(statement, parameters);
}

/** Runs one statement, which is atomic, and refreshes the screens if it changed a row. */
export async function writeRows(
  services: Services,
  statement: string,
  parameters: SqlValue[],
): Promise<boolean> {
  const database = await getDatabaseLoader(services)();
  const hasChanges = (await database.runAsync(statement, parameters)).changes > 0;
  if (hasChanges) void restartQueries(services, LOGBOOK_QUERY_KEY);
  return hasChanges;
}
