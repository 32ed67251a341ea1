export type SqlValue = string | number | null;

/** The subset of expo-sqlite's asynchronous API that the app uses. */
export interface SqlDatabase {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
}
