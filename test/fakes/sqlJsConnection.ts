import type { Database as SqlJsDatabase, Statement } from 'sql.js';

import type { SqliteConnection, SqlValue } from '@/core/ports/sqliteConnection';

import type { StorageSpace } from './storageSpace';

/** Real SQLite, compiled to WebAssembly. Inserts and updates fail while `storageSpace` is full. */
export function createSqlJsConnection(
  database: SqlJsDatabase,
  storageSpace: StorageSpace,
): SqliteConnection {
  function selectRows<Row>(
    sql: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => Row,
  ): Row[] {
    const statement = database.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(readRow(statement));
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    run(sql, parameters) {
      if (storageSpace.isFull && /^\s*(insert|replace|update)/i.test(sql)) {
        throw new Error('database or disk is full');
      }
      selectRows(sql, parameters, () => null);
      const changes = database.getRowsModified();
      const [lastInsertRowId] = selectRows('select last_insert_rowid()', [], (row) => row.get()[0]);
      return { changes, lastInsertRowId: Number(lastInsertRowId) };
    },
    selectObjects: (sql, parameters) => selectRows(sql, parameters, (row) => row.getAsObject()),
    selectArrays: (sql, parameters) => selectRows(sql, parameters, (row) => row.get()),
  };
}
