import type { Database } from '@/core/db/database';
import { getLocalState, setLocalState } from '@/core/db/localState';

import { rebuildOutbox } from './outbox';
import { syncFiles, syncState } from './schema';

const RECENT_SYNC_MS = 10 * 60 * 1000;
const IS_BEHIND_KEY = 'syncIsBehind';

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

/** `isBehind` says that the run left records of the directory unmerged. */
export function saveSyncResult(database: Database, { isBehind }: { isBehind: boolean }): void {
  database.runTransaction(({ orm, nowMs }) => {
    orm.update(syncState).set({ lastSyncAt: nowMs }).run();
    setLocalState(orm, IS_BEHIND_KEY, String(isBehind));
  });
}

/** A device that is behind must not purge a record that another one may have restored. */
export function canPurgeExpiredRecords(database: Database, nowMs: number): boolean {
  const state = getSyncState(database);
  if (!state) return true;
  const isRecent = Math.abs(nowMs - (state.lastSyncAt ?? 0)) < RECENT_SYNC_MS;
  return isRecent && getLocalState(database.orm, IS_BEHIND_KEY) === 'false';
}
