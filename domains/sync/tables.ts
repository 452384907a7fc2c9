import { getTableColumns, getTableName, is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { syncedColumns, type SyncedTable } from '@/core/db/columns';

import { strokes } from '../ink/schema';
import { pages } from '../notebooks/schema';
import * as schema from '../schema';
import { annotations } from '../units/schema';

export interface ParentReference {
  columnKey: string;
  parentTableName: string;
  isRequired: boolean;
}

export interface TableInfo {
  name: string;
  table: SyncedTable;
  /** The columns that the table's domain sets, and `deletedAt`, by property name. */
  valueColumns: Record<string, SQLiteColumn>;
  parents: ParentReference[];
}

export const allTables = Object.values<unknown>(schema).filter((value) => is(value, SQLiteTable));

function isSyncedTable(table: SQLiteTable): table is SyncedTable {
  const columns = getTableColumns(table);
  return Object.keys(syncedColumns).every((key) => key in columns);
}

function describeTable(table: SyncedTable): TableInfo {
  const { id, hlcTimestamp, baseHlcTimestamps, ...valueColumns } =
    getTableColumns<SQLiteTable>(table);
  const references = getTableConfig(table).foreignKeys.map((foreignKey) => foreignKey.reference());
  const parents = Object.entries(valueColumns).flatMap(([columnKey, column]) =>
    references
      .filter((reference) => reference.columns[0]?.name === column.name)
      .map((reference) => ({
        columnKey,
        parentTableName: getTableName(reference.foreignTable),
        isRequired: column.notNull,
      })),
  );
  return { name: getTableName(table), table, valueColumns, parents };
}

function sortParentsFirst(tables: TableInfo[]): TableInfo[] {
  const visitedNames = new Set<string>();
  const sortedTables: TableInfo[] = [];
  function visitTable(name: string): void {
    const table = tables.find((candidate) => candidate.name === name);
    if (!table || visitedNames.has(name)) return;
    visitedNames.add(name);
    for (const { parentTableName } of table.parents) visitTable(parentTableName);
    sortedTables.push(table);
  }
  for (const { name } of tables) visitTable(name);
  return sortedTables;
}

/** Every table that sync and backup cover, each after the tables that it references. */
export const syncedTables = sortParentsFirst(allTables.filter(isSyncedTable).map(describeTable));

const tablesByName = new Map(syncedTables.map((table) => [table.name, table]));

export function findTable(tableName: string): TableInfo | undefined {
  return tablesByName.get(tableName);
}

export function getTable(tableName: string): TableInfo {
  const table = findTable(tableName);
  if (!table) throw new Error(`tableName ${tableName} is not a synced table`);
  return table;
}

export const STROKES_TABLE_NAME: string = getTableName(strokes);

/** Tables whose `id` is the `surfaceId` of ink. */
export const SURFACE_TABLE_NAMES: string[] = [getTableName(pages), getTableName(annotations)];
