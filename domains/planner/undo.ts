import { inArray, type SQL } from 'drizzle-orm';

import type { SyncedTable } from '@/core/db/columns';
import type { Database } from '@/core/db/database';
import type { Transaction } from '@/core/db/transaction';

import { lessons, tasks } from './schema';

/** The rows of one table that an undoable change may write. */
interface UndoScope {
  table: SyncedTable;
  condition: SQL;
}

export interface Undoable<Result> {
  result: Result;
  undo: () => void;
}

type StoredRow = { id: string; hlcTimestamp: string; deletedAt: number | null };

function readScope({ orm }: Database, { table, condition }: UndoScope): StoredRow[] {
  return orm.select().from(table).where(condition).all() as StoredRow[];
}

function restoreRow(
  transaction: Transaction,
  table: SyncedTable,
  id: string,
  previous: StoredRow | undefined,
): void {
  if (!previous || previous.deletedAt !== null) return transaction.softDelete(table, id);
  // The transaction replaces the timestamps of `previous`.
  transaction.upsert(table, id, previous);
}

/** The lessons of the groups, and the tasks linked to them. */
export function createLessonScopes({ orm }: Database, groupIds: string[]): UndoScope[] {
  const isInGroups = inArray(lessons.groupId, groupIds);
  return [
    { table: lessons, condition: isInGroups },
    {
      table: tasks,
      condition: inArray(
        tasks.lessonId,
        orm.select({ id: lessons.id }).from(lessons).where(isInGroups),
      ),
    },
  ];
}

/** Runs `work` in one transaction. `undo` restores the rows in `scopes` that it changed. */
export function runUndoable<Result>(
  database: Database,
  scopes: UndoScope[],
  work: (transaction: Transaction) => Result,
): Undoable<Result> {
  const snapshots = scopes.map((scope) => ({
    scope,
    rowsById: new Map(readScope(database, scope).map((row) => [row.id, row])),
  }));
  const result = database.runTransaction(work);
  const changes = snapshots.flatMap(({ scope, rowsById }) =>
    readScope(database, scope)
      .filter(({ id, hlcTimestamp }) => hlcTimestamp !== rowsById.get(id)?.hlcTimestamp)
      .map(({ id }) => ({ table: scope.table, id, previous: rowsById.get(id) })),
  );
  function undo(): void {
    database.runTransaction((transaction) =>
      changes.forEach(({ table, id, previous }) => restoreRow(transaction, table, id, previous)),
    );
  }
  return { result, undo };
}
