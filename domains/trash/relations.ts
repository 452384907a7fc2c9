import { getTableColumns, is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { SyncedTable } from '@/core/db/columns';
import * as schema from '@/domains/schema';

/** A foreign key between two synced tables. */
interface Relation {
  childTable: SyncedTable;
  parentTable: SyncedTable;
  column: SQLiteColumn;
  /** Name of `column` in a row object. */
  propertyName: string;
}

export function listSyncedTables(): SyncedTable[] {
  return (Object.values(schema) as unknown[]).filter(
    (value): value is SyncedTable => is(value, SQLiteTable) && 'baseHlcTimestamps' in value,
  );
}

export const relations: Relation[] = listSyncedTables().flatMap((childTable) =>
  getTableConfig(childTable).foreignKeys.flatMap((foreignKey) => {
    const { columns, foreignTable } = foreignKey.reference();
    return Object.entries(getTableColumns(childTable))
      .filter(([, column]) => columns.some(({ name }) => name === column.name))
      .map(([propertyName, column]) => ({
        childTable,
        parentTable: foreignTable as SyncedTable,
        column,
        propertyName,
      }));
  }),
);
