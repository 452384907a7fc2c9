import { openDatabaseSync } from 'expo-sqlite';

import type { SqliteConnection } from '@/core/ports/sqliteConnection';

export function openConnection(): SqliteConnection {
  const database = openDatabaseSync('pauta.db');
  return {
    run: (sql, parameters) => database.runSync(sql, parameters),
    selectObjects: (sql, parameters) => database.getAllSync(sql, parameters),
    selectArrays(sql, parameters) {
      const statement = database.prepareSync(sql);
      try {
        return statement.executeForRawResultSync<Record<string, unknown>>(parameters).getAllSync();
      } finally {
        statement.finalizeSync();
      }
    },
  };
}
