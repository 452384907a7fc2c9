import { and, count, eq, inArray, lte, max, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import type { Orm } from '@/core/db/orm';
import { outbox, purgedRecords } from '@/core/db/schema';

import { strokes } from '../ink/schema';
import { STROKES_TABLE_NAME, syncedTables } from './tables';

export type OutboxEntry = typeof outbox.$inferSelect;

export function countPendingChanges({ orm }: Database): number {
  return orm.select({ entryCount: count() }).from(outbox).get()?.entryCount ?? 0;
}

export function getLastSequence(orm: Orm): number {
  return (
    orm
      .select({ sequence: max(outbox.sequence) })
      .from(outbox)
      .get()?.sequence ?? 0
  );
}

export function hasPendingChanges({ orm }: Database): boolean {
  return getLastSequence(orm) > 0;
}

/** The oldest entries up to `lastSequence`. */
export function listOutboxEntries(orm: Orm, lastSequence: number, limit: number): OutboxEntry[] {
  return orm
    .select()
    .from(outbox)
    .where(lte(outbox.sequence, lastSequence))
    .orderBy(outbox.sequence)
    .limit(limit)
    .all();
}

/** A row edited since `entries` were read has a new sequence, and stays in the outbox. */
export function dequeueEntries(orm: Orm, entries: OutboxEntry[]): void {
  const sequences = entries.map(({ sequence }) => sequence);
  orm.delete(outbox).where(inArray(outbox.sequence, sequences)).run();
}

/** Returns the number of entries removed. */
export function dequeueSurface(orm: Orm, surfaceId: string, lastSequence: number): number {
  const strokeIds = orm
    .select({ id: strokes.id })
    .from(strokes)
    .where(eq(strokes.surfaceId, surfaceId));
  return orm
    .delete(outbox)
    .where(
      and(
        eq(outbox.tableName, STROKES_TABLE_NAME),
        inArray(outbox.recordId, strokeIds),
        lte(outbox.sequence, lastSequence),
      ),
    )
    .run().changes;
}

function enqueueSelection(orm: Orm, selection: SQL): void {
  orm.run(sql`insert or ignore into ${outbox} (table_name, record_id) ${selection}`);
}

/** An entry that is already queued keeps its position. */
export function enqueueIfAbsent(orm: Orm, tableName: string, recordId: string): void {
  enqueueSelection(orm, sql`values (${tableName}, ${recordId})`);
}

/** One stroke stands for its surface, because the whole surface is compared with its file. */
export function enqueueSurface(orm: Orm, surfaceId: string): void {
  enqueueSelection(
    orm,
    sql`select ${STROKES_TABLE_NAME}, ${strokes.id} from ${strokes}
      where ${strokes.surfaceId} = ${surfaceId} limit 1`,
  );
}

/** Replaces the outbox with every record of the database, parents first. */
export function rebuildOutbox(orm: Orm): void {
  orm.delete(outbox).run();
  for (const { name, table } of syncedTables) {
    if (name === STROKES_TABLE_NAME) continue;
    enqueueSelection(orm, sql`select ${name}, ${table.id} from ${table}`);
  }
  enqueueSelection(
    orm,
    sql`select ${purgedRecords.tableName}, ${purgedRecords.recordId} from ${purgedRecords}`,
  );
  enqueueSelection(
    orm,
    sql`select ${STROKES_TABLE_NAME}, min(${strokes.id}) from ${strokes} group by ${strokes.surfaceId}`,
  );
}
