import { eq, like } from 'drizzle-orm';

import { yieldToEventLoop, type JobOptions } from '@/core/async';
import type { Database } from '@/core/db/database';
import { setLocalState } from '@/core/db/localState';
import { localState } from '@/core/db/schema';
import type { Transaction } from '@/core/db/transaction';
import { reportError } from '@/core/errorReporting';
import { throwIfAborted } from '@/core/errors';
import { copySurface } from '@/domains/ink/repository';
import { pages } from '@/domains/notebooks/schema';
import { purgeRecord } from '@/domains/trash/purge';
import { annotations } from '@/domains/units/schema';

/** The journal has one `local_state` row per staged surface, whose value is its `kind`. */
const JOURNAL_KEY_PREFIX = 'stagedSurface/';
const isJournalRow = like(localState.key, `${JOURNAL_KEY_PREFIX}%`);

export interface SurfaceCopy {
  kind: 'page' | 'annotation';
  sourceId: string;
  /** The id of a page or an annotation that has no row yet. */
  targetId: string;
}

/** Purges the ink of a copy that did not commit. No copy may be running. */
export function discardStagedInk(database: Database): void {
  for (const { key, value } of database.orm.select().from(localState).where(isJournalRow).all()) {
    database.runTransaction(({ orm }) => {
      const surfaceId = key.slice(JOURNAL_KEY_PREFIX.length);
      purgeRecord(database, value === 'page' ? pages : annotations, surfaceId);
      orm.delete(localState).where(eq(localState.key, key)).run();
    });
  }
}

/**
 * Copies the ink one surface at a time, with progress, and then runs `insertRows` in one transaction.
 * Until it commits no row refers to that ink, so a copy appears whole or not at all.
 */
export async function commitCopy<Result>(
  database: Database,
  surfaces: SurfaceCopy[],
  insertRows: (transaction: Transaction) => Result,
  { signal, onProgress }: JobOptions,
): Promise<Result> {
  discardStagedInk(database);
  try {
    for (const [index, { kind, sourceId, targetId }] of surfaces.entries()) {
      throwIfAborted(signal);
      database.runTransaction(({ orm }) => {
        setLocalState(orm, JOURNAL_KEY_PREFIX + targetId, kind);
        copySurface(database, sourceId, targetId);
      });
      onProgress?.((index + 1) / surfaces.length);
      await yieldToEventLoop();
    }
    throwIfAborted(signal);
    return database.runTransaction((transaction) => {
      transaction.orm.delete(localState).where(isJournalRow).run();
      return insertRows(transaction);
    });
  } catch (error) {
    try {
      discardStagedInk(database);
    } catch (discardError) {
      // Full storage can refuse the purge too. The journal remains for the next copy or launch.
      reportError(discardError);
    }
    throw error;
  }
}
