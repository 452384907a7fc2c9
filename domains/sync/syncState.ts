import type { Database } from '@/core/db/database';

import { rebuildOutbox } from './outbox';
import { syncFiles, syncState } from './schema';

const RECENT_SYNC_MS = 10 * 60 * 1000;

export type SyncState = typeof syncState.$inferSelect;

/** Returns null while sync is off. */
export function getSyncState({ orm }: Database): SyncState | null {
  return orm.select().from(syncState).get() ?? null;
}

/** Forgets the directory. Every row and file of the app stays. */
export function clearSyncState(database: Database): void {
  database.runTransaction(({ orm }) => {
    orm.delete(syncState).run();
    orm.delete(syncFiles).run();
  });
}

/**
 * Turns sync on. The index of files is kept, because it stays true for any directory: picking the
 * same one again costs nothing, and a different one is filled like one that was reset.
 */
export function saveSyncDirectory(database: Database, directoryName: string): void {
  database.runTransaction(({ orm }) => {
    if (!getSyncState(database)) rebuildOutbox(orm);
    orm.delete(syncState).run();
    orm.insert(syncState).values({ directoryName }).run();
  });
}

export function saveLastSyncTime(database: Database): void {
  database.runTransaction(({ orm, nowMs }) =>
    orm.update(syncState).set({ lastSyncAt: nowMs }).run(),
  );
}

/** A device that is behind must not purge a record that another one may have restored. */
export function canPurgeExpiredRecords(database: Database, nowMs: number): boolean {
  const state = getSyncState(database);
  return !state || Math.abs(nowMs - (state.lastSyncAt ?? 0)) < RECENT_SYNC_MS;
}
