import initSqlJs from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/platform/database';
import type { FileDirectory } from '@/platform/files';

export function createMemoryDirectory(): FileDirectory {
  const files = new Map<string, { text: string; modifiedAt: number }>();
  return {
    readText: async (name) => files.get(name)?.text ?? null,
    writeText: async (name, text) => void files.set(name, { text, modifiedAt: Date.now() }),
    remove: async (name) => void files.delete(name),
    list: async () =>
      [...files].map(([name, { text, modifiedAt }]) => ({
        name,
        byteCount: text.length,
        modifiedAt,
      })),
  };
}

/** A real SQLite database in memory. */
export async function createMemoryDatabase(): Promise<SqlDatabase> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (statements) => void database.exec(statements),
    runAsync: async (statement, parameters) => ({
      changes: database.run(statement, parameters).getRowsModified(),
    }),
    async getAllAsync<Row>(statement: string, parameters: SqlValue[]) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(
        statement,
        parameters,
      );
      return values.map(
        (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
      );
    },
  };
}
