import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SyncedTable } from '@/core/db/columns';

import { strokes } from '../ink/schema';
import { listSyncedTables, relations } from '../trash/relations';
import { purges } from '../trash/schema';
import { surfaceTables } from '../units/surfaceTables';

interface ParentReference {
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

function describeTable(table: SyncedTable): TableInfo {
  const { id, hlcTimestamp, baseHlcTimestamps, ...valueColumns } =
    getTableColumns<SQLiteTable>(table);
  const parents = relations
    .filter(({ childTable }) => childTable === table)
    .map(({ propertyName, parentTable, column }) => ({
      columnKey: propertyName,
      parentTableName: getTableName(parentTable),
      isRequired: column.notNull,
    }));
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
  // Ink has no foreign key to its surface.
  for (const { name, valueColumns } of tables) if (!valueColumns.surfaceId) visitTable(name);
  for (const { name } of tables) visitTable(name);
  return sortedTables;
}

/** Every table that sync and backup cover, each after the tables that it references. */
export const syncedTables = sortParentsFirst(listSyncedTables().map(describeTable));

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
export const PURGES_TABLE_NAME: string = getTableName(purges);

/** Tables whose `id` is the `surfaceId` of ink. */
export const SURFACE_TABLE_NAMES: string[] = surfaceTables.map(getTableName);
