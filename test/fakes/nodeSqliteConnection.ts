import { DatabaseSync } from 'node:sqlite';

import type { SqliteConnection } from '@/core/ports/sqliteConnection';

/** Node's own SQLite, for benchmarks (`--jitless` has no WebAssembly) and file-backed checks. */
export function createNodeSqliteConnection(path = ':memory:'): SqliteConnection {
  const database = new DatabaseSync(path);
  return {
    run(sql, parameters) {
      const { changes, lastInsertRowid } = database.prepare(sql).run(...parameters);
      return { changes: Number(changes), lastInsertRowId: Number(lastInsertRowid) };
    },
    selectObjects: (sql, parameters) => database.prepare(sql).all(...parameters),
    selectArrays(sql, parameters) {
      const statement = database.prepare(sql);
      statement.setReturnArrays(true);
      return statement.all(...parameters) as unknown as unknown[][];
    },
  };
}
