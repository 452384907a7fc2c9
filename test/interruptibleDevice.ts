import initSqlJs from 'sql.js';

import { TEMPORARY_DIRECTORY } from '@/core/files';
import type { SqliteConnection } from '@/core/ports/sqliteConnection';
import { discardStagedInk } from '@/domains/units/stagedInk';

import type { SyncDevice } from './createSyncDevice';
import { createTestServices } from './createTestServices';
import { createSqlJsConnection } from './fakes/sqlJsConnection';
import { createFakeSyncAdapters } from './fakes/sync';
import { createFakeCloud } from './fakes/sync/cloud';

/** What outlives the process. */
export interface StoredState {
  databaseBytes?: Uint8Array;
  files: Map<string, Uint8Array>;
  cloudFiles: Map<string, Uint8Array>;
}

/**
 * A step is a commit, or a change to a file of the device or of the sync directory. Full storage
 * counts only the steps that need space on the device.
 */
export interface Interruption {
  kind: 'kill' | 'fullStorage';
  stepIndex: number;
}

export interface ProcessResult {
  state: StoredState;
  stepCount: number;
  error?: unknown;
}

export const FRESH_INSTALLATION: StoredState = { files: new Map(), cloudFiles: new Map() };

const getFirstHalf = (bytes: Uint8Array): Uint8Array => bytes.subarray(0, bytes.length / 2);

/** Calls `beforeCommit` for each transaction that writes. Its error rolls the transaction back. */
function observeCommits(connection: SqliteConnection, beforeCommit: () => void): SqliteConnection {
  let hasWritten = false;
  return {
    ...connection,
    run(sql, parameters) {
      if (/^commit/i.test(sql) && hasWritten) {
        try {
          beforeCommit();
        } catch (error) {
          connection.run('rollback', []);
          throw error;
        }
      }
      hasWritten = !/^begin/i.test(sql);
      return connection.run(sql, parameters);
    },
  };
}

/** Each write stores half of its bytes before its step, as an interrupted write does. */
function observeFileChanges(
  { files, replica, syncStore, cloud }: SyncDevice,
  takeStep: (options: { needsSpace: boolean }) => void,
): void {
  const originalFiles = { ...files };
  files.appendBytes = async (uri, bytes) => {
    await originalFiles.appendBytes(uri, getFirstHalf(bytes));
    takeStep({ needsSpace: true });
    await originalFiles.appendBytes(uri, bytes.subarray(getFirstHalf(bytes).length));
  };
  files.writeBytes = async (uri, bytes) => {
    await originalFiles.writeBytes(uri, new Uint8Array());
    await files.appendBytes(uri, bytes);
  };
  files.copy = async (sourceUri, destinationUri) => {
    await originalFiles.copy(sourceUri, destinationUri);
    await files.writeBytes(destinationUri, await files.readBytes(sourceUri));
  };
  files.move = async (sourceUri, destinationUri) => {
    takeStep({ needsSpace: false });
    await originalFiles.move(sourceUri, destinationUri);
  };
  files.remove = async (uri) => {
    takeStep({ needsSpace: false });
    await originalFiles.remove(uri);
  };
  syncStore.write = async (name, bytes) => {
    if (cloud.files.has(name)) return;
    await replica.write(name, getFirstHalf(bytes));
    takeStep({ needsSpace: false });
    cloud.files.set(name, bytes);
  };
  syncStore.remove = async (name) => {
    takeStep({ needsSpace: false });
    await replica.remove(name);
  };
}

/**
 * Launches the app on a copy of `state` and runs `work`. A kill keeps the state of that instant, so
 * no error handler can clean up. Full storage fails that step and each later one.
 */
export async function runProcess(
  state: StoredState,
  work: (device: SyncDevice) => unknown,
  interruption?: Interruption,
): Promise<ProcessResult> {
  const sqlJsDatabase = new (await initSqlJs()).Database(state.databaseBytes?.slice());
  const cloud = createFakeCloud(new Map(state.cloudFiles));
  let files = state.files;
  let killedState: StoredState | undefined;
  let stepCount = 0;

  // `export` closes and reopens the database, which discards an open transaction.
  const captureState = (): StoredState => ({
    databaseBytes: sqlJsDatabase.export(),
    files: new Map(files),
    cloudFiles: new Map(cloud.files),
  });

  function takeStep({ needsSpace }: { needsSpace: boolean }): void {
    if (interruption?.kind === 'fullStorage' && !needsSpace) return;
    if (stepCount++ < (interruption?.stepIndex ?? Infinity)) return;
    if (interruption?.kind === 'fullStorage') throw new Error('ENOSPC: No space left on device');
    killedState ??= captureState();
    throw new Error('the process was killed');
  }

  let error: unknown;
  try {
    const connection = observeCommits(createSqlJsConnection(sqlJsDatabase, { isFull: false }), () =>
      takeStep({ needsSpace: true }),
    );
    const device = {
      ...(await createTestServices(connection)),
      ...createFakeSyncAdapters({ cloud }),
    };
    for (const [uri, bytes] of state.files) device.files.entries.set(uri, bytes);
    files = device.files.entries;
    await device.files.remove(`${device.files.cacheDirectoryUri}${TEMPORARY_DIRECTORY}`);
    discardStagedInk(device.database);
    observeFileChanges(device, takeStep);
    await work(device);
  } catch (thrownError) {
    error = thrownError;
  }
  const finalState = killedState ?? captureState();
  sqlJsDatabase.close();
  return { state: finalState, stepCount, error };
}
