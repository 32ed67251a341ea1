import type { SqlDatabase } from '@/platform/database';

/** `MIGRATIONS[n]` converts version n to n + 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    month TEXT NOT NULL,
    cell_lat REAL NOT NULL,
    cell_lon REAL NOT NULL,
    size TEXT NOT NULL,
    surface TEXT NOT NULL,
    shape TEXT,
    crowd TEXT,
    note TEXT,
    expires_at TEXT,
    weather_json TEXT,
    sync_state TEXT NOT NULL,
    failure_reason TEXT
  );
  CREATE INDEX entries_by_time ON entries (created_at, id);
  CREATE INDEX entries_by_month ON entries (month, created_at, id);
  CREATE INDEX entries_by_sync_state ON entries (sync_state, created_at);

  -- Reports that the server may hold. A row outlives its entry until the server confirms the deletion.
  CREATE TABLE sent_reports (
    id TEXT PRIMARY KEY,
    deletable_until TEXT NOT NULL
  );

  -- Kept by triggers, so that opening the Logbook does not scan every entry.
  CREATE TABLE month_counts (
    month TEXT PRIMARY KEY,
    entry_count INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TRIGGER count_inserted_entry AFTER INSERT ON entries BEGIN
    INSERT INTO month_counts VALUES (NEW.month, 1)
      ON CONFLICT (month) DO UPDATE SET entry_count = entry_count + 1;
  END;
  CREATE TRIGGER count_deleted_entry AFTER DELETE ON entries BEGIN
    UPDATE month_counts SET entry_count = entry_count - 1 WHERE month = OLD.month;
  END;
  CREATE TRIGGER count_moved_entry AFTER UPDATE OF month ON entries BEGIN
    UPDATE month_counts SET entry_count = entry_count - 1 WHERE month = OLD.month;
    INSERT INTO month_counts VALUES (NEW.month, 1)
      ON CONFLICT (month) DO UPDATE SET entry_count = entry_count + 1;
  END;
  `,
];

/** Applies each missing migration in a transaction that also records its version. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  let version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`Database version ${version} exceeds supported version ${migrations.length}`);
  }

  for (const statements of migrations.slice(version)) {
    await database.execAsync('BEGIN');
    try {
      await database.execAsync(`${statements}; PRAGMA user_version = ${++version}; COMMIT`);
    } catch (error) {
      await database.execAsync('ROLLBACK');
      throw error;
    }
  }
}
