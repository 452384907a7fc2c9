import { and, getTableName, gt, inArray, like, max, sql, type SQL } from 'drizzle-orm';

import { yieldToEventLoop, type JobOptions } from '@/core/async';
import type { Database } from '@/core/db/database';
import { setLocalState } from '@/core/db/localState';
import type { Orm } from '@/core/db/orm';
import { localState, outbox } from '@/core/db/schema';
import type { Transaction } from '@/core/db/transaction';
import { isStorageFullError, throwIfAborted } from '@/core/errors';
import { strokes, surfaceImages } from '@/domains/ink/schema';

import { surfaceTables } from './surfaceTables';

// Staged ink belongs to a page or an annotation that has no row yet, so nothing shows it, and it is
// not in the outbox, so sync does not send it. A journal in `local_state` lists its surface ids.

const JOURNAL_KEY_PREFIX = 'stagedSurface/';
const isJournalRow = like(localState.key, `${JOURNAL_KEY_PREFIX}%`);
const inkTables = [strokes, surfaceImages];

/** A page or an annotation that has no row yet. */
export interface NewSurface {
  id: string;
  writeInk(transaction: Transaction): void;
}

function isStaged(orm: Orm, table: (typeof inkTables)[number]): SQL {
  const surfaceIds = orm.select({ id: localState.value }).from(localState).where(isJournalRow);
  return inArray(table.surfaceId, surfaceIds);
}

function stageSurface(database: Database, surface: NewSurface): void {
  database.runTransaction((transaction) => {
    const { orm } = transaction;
    const lastSequence =
      orm
        .select({ value: max(outbox.sequence) })
        .from(outbox)
        .get()?.value ?? 0;
    setLocalState(orm, JOURNAL_KEY_PREFIX + surface.id, surface.id);
    surface.writeInk(transaction);
    orm.delete(outbox).where(gt(outbox.sequence, lastSequence)).run();
  });
}

function publishStagedInk(orm: Orm): void {
  for (const table of inkTables) {
    orm.run(sql`replace into ${outbox} (table_name, record_id)
      select ${getTableName(table)}, ${table.id} from ${table} where ${isStaged(orm, table)}`);
  }
  orm.delete(localState).where(isJournalRow).run();
}

/**
 * Deletes the ink of a `commitWithInk` that did not finish. None may be running. When storage is too
 * full even for that, the journal remains for the next call.
 */
export function discardStagedInk(database: Database): void {
  if (!database.orm.select().from(localState).where(isJournalRow).get()) return;
  try {
    database.runTransaction(({ orm }) => {
      // Sync or an edit can create a surface that a restore had staged. Its ink is then in use.
      for (const table of surfaceTables) {
        const hasRow = inArray(localState.value, orm.select({ id: table.id }).from(table));
        orm.delete(localState).where(and(isJournalRow, hasRow)).run();
      }
      for (const table of inkTables) orm.delete(table).where(isStaged(orm, table)).run();
      orm.delete(localState).where(isJournalRow).run();
    });
  } catch (error) {
    if (!isStorageFullError(error)) throw error;
  }
}

/**
 * Stages the ink one surface at a time, with progress, and then runs `insertRows` in one
 * transaction, so that a copy or an import appears whole or not at all.
 */
export async function commitWithInk<Result>(
  database: Database,
  surfaces: NewSurface[],
  insertRows: (transaction: Transaction) => Result,
  { signal, onProgress }: JobOptions,
): Promise<Result> {
  discardStagedInk(database);
  try {
    for (const [index, surface] of surfaces.entries()) {
      throwIfAborted(signal);
      stageSurface(database, surface);
      onProgress?.((index + 1) / surfaces.length);
      await yieldToEventLoop();
    }
    throwIfAborted(signal);
    return database.runTransaction((transaction) => {
      const result = insertRows(transaction);
      publishStagedInk(transaction.orm);
      return result;
    });
  } catch (error) {
    discardStagedInk(database);
    throw error;
  }
}
