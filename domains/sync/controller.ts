import { getTableName } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/core/db/database';
import { outbox } from '@/core/db/schema';
import { reportError } from '@/core/errorReporting';
import { CancellationError, isStorageFullError } from '@/core/errors';
import { SyncStoreError, type SyncStoreFailure } from '@/core/ports/sync';
import type { Services } from '@/core/services';

import { hasUnmergedRecords, removeCorruptFiles, runSync, type SyncReport } from './engine';
import { createGuardedStore } from './guardedStore';
import { hasPendingChanges } from './outbox';
import type { SyncEngineServices, SyncProgress } from './session';
import { clearSyncState, getSyncState, saveSyncDirectory, saveSyncResult } from './syncState';

/** A sync starts this long after the latest edit, so it does not run between two pen strokes. */
export const EDIT_DELAY_MS = 3000;
/** Finds other devices' changes, and retries after a failure. */
export const POLL_INTERVAL_MS = 60_000;

export type SyncControllerServices = SyncEngineServices &
  Pick<Services, 'connectivity' | 'lifecycle' | 'syncDirectory'>;

export type PauseReason = SyncStoreFailure | 'offline' | 'storageFull' | 'unexpected';

export interface SyncActivity {
  isRunning: boolean;
  progress: SyncProgress | null;
  pauseReason: PauseReason | null;
  /** The result of the last complete run. */
  report: SyncReport | null;
  /** Increases with each attachment that arrives. */
  downloadCount: number;
}

export interface SyncController {
  readonly activity: StoreApi<SyncActivity>;
  /** Syncs now, on foreground, after edits and periodically, until the returned function is called. */
  start(): () => void;
  /** Resolves after a run that started no earlier than this call. It never rejects. */
  requestSync(): Promise<void>;
  /** Opens the directory picker and turns sync on. Resolves to false when the user cancels. */
  connect(): Promise<boolean>;
  /** Turns sync off. The data stays on the device and in the directory. */
  disconnect(): Promise<void>;
  /** Removes the damaged files, which makes the devices that hold their content write them again. */
  replaceDamagedFiles(): Promise<void>;
  /** Interrupts sync for the duration of `work`. */
  runWhileSuspended<Result>(work: () => Promise<Result>): Promise<Result>;
}

const IDLE_ACTIVITY = { isRunning: false, progress: null, pauseReason: null, report: null };

function getPauseReason(error: unknown): PauseReason {
  if (error instanceof SyncStoreError) return error.failure;
  if (isStorageFullError(error)) return 'storageFull';
  reportError(error);
  return 'unexpected';
}

function createSyncController(services: SyncControllerServices): SyncController {
  const { connectivity, database, lifecycle, syncDirectory, syncStore } = services;
  const activity = createStore<SyncActivity>(() => ({ ...IDLE_ACTIVITY, downloadCount: 0 }));
  let queue: Promise<unknown> = Promise.resolve();
  let queuedSync: Promise<void> | null = null;
  let abortController = new AbortController();
  let suspensionCount = 0;

  function enqueueWork<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  }

  async function syncOnce(): Promise<void> {
    queuedSync = null;
    abortController = new AbortController();
    const { signal } = abortController;
    try {
      if (suspensionCount > 0 || !getSyncState(database)) return;
      // A provider accepts writes into its cache while offline, so success would prove nothing.
      if (!(await connectivity.isOnline())) return activity.setState({ pauseReason: 'offline' });
      activity.setState({ isRunning: true });
      const report = await runSync(
        { ...services, syncStore: createGuardedStore(syncStore, signal) },
        {
          signal,
          onProgress: (progress) => activity.setState({ progress }),
          onAttachmentDownloaded: () =>
            activity.setState(({ downloadCount }) => ({ downloadCount: downloadCount + 1 })),
        },
      );
      saveSyncResult(database, { isBehind: hasUnmergedRecords(report) });
      activity.setState({ report, pauseReason: null });
    } catch (error) {
      if (!(error instanceof CancellationError))
        activity.setState({ pauseReason: getPauseReason(error) });
    } finally {
      activity.setState({ isRunning: false, progress: null });
    }
  }

  function requestSync(): Promise<void> {
    return (queuedSync ??= enqueueWork(syncOnce));
  }

  async function runWhileSuspended<Result>(work: () => Promise<Result>): Promise<Result> {
    suspensionCount++;
    abortController.abort();
    try {
      return await enqueueWork(work);
    } finally {
      suspensionCount--;
      void requestSync();
    }
  }

  function start(): () => void {
    let editTimeoutId: ReturnType<typeof setTimeout> | undefined;
    function syncIfPending(): void {
      clearTimeout(editTimeoutId);
      editTimeoutId = undefined;
      if (hasPendingChanges(database)) void requestSync();
    }
    const pollIntervalId = setInterval(() => {
      const isIdle = editTimeoutId === undefined && !activity.getState().isRunning;
      if (isIdle && lifecycle.getState() === 'active') void requestSync();
    }, POLL_INTERVAL_MS);
    const unsubscribers = [
      database.subscribe((tableNames) => {
        if (!tableNames.has(getTableName(outbox))) return;
        clearTimeout(editTimeoutId);
        editTimeoutId = setTimeout(syncIfPending, EDIT_DELAY_MS);
      }),
      lifecycle.subscribe((state) => {
        if (state === 'active') void requestSync();
        if (state === 'background') syncIfPending();
      }),
      connectivity.subscribe((isOnline) => {
        if (!isOnline) abortController.abort();
        void requestSync();
      }),
    ];
    void requestSync();
    return () => {
      clearTimeout(editTimeoutId);
      clearInterval(pollIntervalId);
      for (const unsubscribe of unsubscribers) unsubscribe();
      abortController.abort();
    };
  }

  return {
    activity,
    start,
    requestSync,
    runWhileSuspended,
    connect: () =>
      runWhileSuspended(async () => {
        const directoryName = await syncDirectory.pick();
        if (directoryName === null) return false;
        saveSyncDirectory(database, directoryName);
        activity.setState(IDLE_ACTIVITY);
        return true;
      }),
    disconnect: () =>
      runWhileSuspended(async () => {
        clearSyncState(database);
        activity.setState(IDLE_ACTIVITY);
        await syncDirectory.release();
      }),
    replaceDamagedFiles: () =>
      runWhileSuspended(async () => {
        const store = createGuardedStore(syncStore, new AbortController().signal);
        const damagedNames = activity.getState().report?.damagedNames ?? [];
        await removeCorruptFiles({ ...services, syncStore: store }, damagedNames);
      }),
  };
}

const controllers = new WeakMap<Database, SyncController>();

/** Returns the one controller of this installation. */
export function getSyncController(services: SyncControllerServices): SyncController {
  const controller = controllers.get(services.database) ?? createSyncController(services);
  controllers.set(services.database, controller);
  return controller;
}
