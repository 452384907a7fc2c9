export type SqlValue = string | number | null | Uint8Array;

export interface RunResult {
  changes: number;
  lastInsertRowId: number;
}

/** One open, synchronous SQLite connection. */
export interface SqliteConnection {
  run(sql: string, parameters: SqlValue[]): RunResult;
  selectObjects(sql: string, parameters: SqlValue[]): unknown[];
  selectArrays(sql: string, parameters: SqlValue[]): unknown[][];
}
