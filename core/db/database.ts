import type { Clock } from '../ports/clock';
import type { Random } from '../ports/device';
import type { SqliteConnection } from '../ports/sqliteConnection';
import { advanceHlc } from './hlc';
import { DEVICE_ID_KEY, getLocalState, LAST_HLC_TIMESTAMP_KEY, setLocalState } from './localState';
import { createOrm, rollBack, type Orm } from './orm';
import { createTransaction, type Transaction } from './transaction';

export type CommitListener = (changedTableNames: ReadonlySet<string>) => void;

export interface Database {
  /** For reads. End each query with `.all()` or `.get()`; never await it. */
  readonly orm: Orm;
  /**
   * Runs the synchronous `work` atomically and notifies subscribers after the commit. A nested call
   * joins the outer transaction.
   */
  runTransaction<Result>(work: (transaction: Transaction) => Result): Result;
  subscribe(listener: CommitListener): () => void;
  /** Runs `query` and also returns the names of the tables that it read. */
  trackReads<Result>(query: () => Result): { result: Result; tableNames: string[] };
  /** Returns a number that increases with every commit that changes one of the tables. */
  getRevision(tableNames: readonly string[]): number;
}

export interface DatabaseOptions {
  connection: SqliteConnection;
  clock: Clock;
  random: Random;
}

const DEVICE_ID_LENGTH = 12;

export function createDatabase({ connection, clock, random }: DatabaseOptions): Database {
  const listeners = new Set<CommitListener>();
  const revisions = new Map<string, number>();
  let changedTableNames = new Set<string>();
  let readTableNames: Set<string> | null = null;
  let activeTransaction: Transaction | null = null;

  const orm = createOrm(connection, {
    onRead: (tableName) => readTableNames?.add(tableName),
    onWrite: (tableName) => changedTableNames.add(tableName),
  });

  function getOrCreateDeviceId(): string {
    const storedDeviceId = getLocalState(orm, DEVICE_ID_KEY);
    if (storedDeviceId) return storedDeviceId;
    const deviceId = random.createUuid().slice(-DEVICE_ID_LENGTH);
    setLocalState(orm, DEVICE_ID_KEY, deviceId);
    return deviceId;
  }

  function runWork<Result>(work: (transaction: Transaction) => Result): Result {
    const nowMs = clock.now();
    let deviceId: string | undefined;
    let lastHlcTimestamp: string | undefined;
    function createHlcTimestamp(): string {
      deviceId ??= getOrCreateDeviceId();
      const previous = lastHlcTimestamp ?? getLocalState(orm, LAST_HLC_TIMESTAMP_KEY);
      lastHlcTimestamp = advanceHlc(previous, nowMs, deviceId);
      return lastHlcTimestamp;
    }

    function observeHlcTimestamp(hlcTimestamp: string): void {
      lastHlcTimestamp ??= getLocalState(orm, LAST_HLC_TIMESTAMP_KEY) ?? hlcTimestamp;
      if (hlcTimestamp > lastHlcTimestamp) lastHlcTimestamp = hlcTimestamp;
    }

    const createId = random.createUuid;
    activeTransaction = createTransaction({
      orm,
      nowMs,
      createId,
      createHlcTimestamp,
      observeHlcTimestamp,
    });
    const result = work(activeTransaction);
    if (result instanceof Promise) throw new TypeError('runTransaction work must be synchronous');
    if (lastHlcTimestamp) setLocalState(orm, LAST_HLC_TIMESTAMP_KEY, lastHlcTimestamp);
    return result;
  }

  function commitWork<Result>(work: (transaction: Transaction) => Result): Result {
    connection.run('begin immediate', []);
    try {
      const result = runWork(work);
      connection.run('commit', []);
      return result;
    } catch (error) {
      rollBack(connection);
      throw error;
    } finally {
      activeTransaction = null;
    }
  }

  return {
    orm,
    runTransaction(work) {
      if (activeTransaction) return work(activeTransaction);
      const tableNames = new Set<string>();
      changedTableNames = tableNames;
      const result = commitWork(work);
      for (const name of tableNames) revisions.set(name, (revisions.get(name) ?? 0) + 1);
      if (tableNames.size > 0) for (const listener of [...listeners]) listener(tableNames);
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    trackReads(query) {
      const tableNames = new Set<string>();
      readTableNames = tableNames;
      try {
        return { result: query(), tableNames: [...tableNames] };
      } finally {
        readTableNames = null;
      }
    },
    getRevision: (tableNames) =>
      tableNames.reduce((sum, name) => sum + (revisions.get(name) ?? 0), 0),
  };
}
