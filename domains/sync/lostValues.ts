import { and, desc, eq, exists, gte, lt, or } from 'drizzle-orm';

import type { Database } from '@/core/db/database';
import { parseHlc } from '@/core/db/hlc';
import { purgedRecords } from '@/core/db/schema';

import { listChangedKeys } from './merge';
import type { RecordValues } from './recordCodec';
import { listRecordNames } from './recordOwners';
import { hasRow, readRecord } from './recordStorage';
import { lostValues } from './schema';
import { findTable, getTable } from './tables';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export interface LostValue {
  hlcTimestamp: string;
  tableName: string;
  recordId: string;
  /** When the lost version was written, by the clock of its device. */
  editedAt: number;
  names: string[];
  values: RecordValues;
  currentValues: RecordValues;
  changedKeys: string[];
}

/** The versions of the last 30 days that differ from their row, newest first. */
export function listLostValues({ orm }: Database, nowMs: number): LostValue[] {
  return orm
    .select()
    .from(lostValues)
    .where(gte(lostValues.lostAt, nowMs - RETENTION_MS))
    .orderBy(desc(lostValues.hlcTimestamp))
    .all()
    .flatMap(({ hlcTimestamp, tableName, recordId, values }) => {
      const current = findTable(tableName) && readRecord(orm, tableName, recordId);
      const currentValues = current?.values;
      const changedKeys = currentValues ? listChangedKeys(values, currentValues) : [];
      if (!currentValues || changedKeys.length === 0) return [];
      const editedAt = parseHlc(hlcTimestamp).timeMs;
      const names = listRecordNames(orm, current);
      return {
        hlcTimestamp,
        tableName,
        recordId,
        editedAt,
        names,
        values,
        currentValues,
        changedKeys,
      };
    });
}

/** Writes `values` as a new edit. A reference to a row that is gone keeps its current value. */
function writeValues(
  database: Database,
  { tableName, recordId }: LostValue,
  values: RecordValues,
): void {
  const { table, parents } = getTable(tableName);
  const changes = { ...values };
  for (const { columnKey, parentTableName } of parents) {
    const parentId = changes[columnKey];
    if (typeof parentId === 'string' && !hasRow(database.orm, parentTableName, parentId)) {
      delete changes[columnKey];
    }
  }
  database.runTransaction((transaction) => transaction.update(table, recordId, changes));
}

/** Removes the value from the list, and returns a function that undoes this. */
export function dismissLostValue(database: Database, { hlcTimestamp }: LostValue): () => void {
  const isEntry = eq(lostValues.hlcTimestamp, hlcTimestamp);
  const entry = database.orm.select().from(lostValues).where(isEntry).get();
  database.runTransaction(({ orm }) => orm.delete(lostValues).where(isEntry).run());
  return () =>
    database.runTransaction(({ orm }) => {
      if (entry) orm.insert(lostValues).values(entry).onConflictDoNothing().run();
    });
}

/** Makes the lost version the current one, and returns a function that undoes this. */
export function restoreLostValue(database: Database, lostValue: LostValue): () => void {
  const undoDismissal = database.runTransaction(() => {
    writeValues(database, lostValue, lostValue.values);
    return dismissLostValue(database, lostValue);
  });
  return () =>
    database.runTransaction(() => {
      writeValues(database, lostValue, lostValue.currentValues);
      undoDismissal();
    });
}

/** Also removes the values of purged rows, because a purge leaves no content. */
export function removeExpiredLostValues(database: Database): void {
  database.runTransaction(({ orm, nowMs }) => {
    const purgeMarker = orm
      .select()
      .from(purgedRecords)
      .where(
        and(
          eq(purgedRecords.tableName, lostValues.tableName),
          eq(purgedRecords.recordId, lostValues.recordId),
        ),
      );
    orm
      .delete(lostValues)
      .where(or(lt(lostValues.lostAt, nowMs - RETENTION_MS), exists(purgeMarker)))
      .run();
  });
}
