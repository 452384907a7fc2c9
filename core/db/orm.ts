import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../ports/sqliteConnection';

export type Orm = ReturnType<typeof drizzle<Record<string, never>>>;

export type TableObserver = (tableName: string) => void;

const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^\s*(?:(?:insert|replace)[a-z ]* into|update|delete from) "(\w+)"/i;

export function rollBack(connection: SqliteConnection): void {
  try {
    connection.run('rollback', []);
  } catch (error) {
    // After SQLITE_FULL or an I/O error, SQLite may have rolled back already.
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

/**
 * Runs Drizzle's expo-sqlite driver over `connection`, and reports the tables that each statement
 * reads or writes. Drizzle quotes table names, and raw SQL must do the same.
 */
export function createOrm(
  connection: SqliteConnection,
  observers: { onRead: TableObserver; onWrite: TableObserver },
): Orm {
  function reportTables(sql: string): void {
    const writtenTableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (writtenTableName) return observers.onWrite(writtenTableName);
    for (const [, tableName = ''] of sql.matchAll(READ_TABLE_PATTERN)) observers.onRead(tableName);
  }

  const client = {
    prepareSync: (sql: string) => ({
      executeSync(parameters: SqlValue[]) {
        // A failure of the migrator's rollback would hide the error of the migration.
        if (sql === 'ROLLBACK') {
          rollBack(connection);
          return { changes: 0, lastInsertRowId: 0 };
        }
        reportTables(sql);
        if (!/^\s*(select|with|pragma)\b/i.test(sql)) return connection.run(sql, parameters);
        const rows = connection.selectObjects(sql, parameters);
        return { getAllSync: () => rows, getFirstSync: () => rows[0] };
      },
      executeForRawResultSync(parameters: SqlValue[]) {
        reportTables(sql);
        return { getAllSync: () => connection.selectArrays(sql, parameters) };
      },
    }),
  };
  return drizzle(client as unknown as SQLiteDatabase, { casing: 'snake_case' });
}
