import { openDatabase } from '@/core/db/openDatabase';
import type { FileStorage } from '@/core/ports/fileStorage';
import type { SqliteConnection } from '@/core/ports/sqliteConnection';
import { saveSyncDirectory } from '@/domains/sync/syncState';
import { createFakeClock } from '@/test/fakes/device';
import { createFakeFileStorage } from '@/test/fakes/fileStorage';
import { createNodeSqliteConnection } from '@/test/fakes/nodeSqliteConnection';
import { createFakeSyncAdapters } from '@/test/fakes/sync';
import type { FakeCloud } from '@/test/fakes/sync/cloud';

import type { SeededRandom } from './random';

/** The engine handles no error of this type, so throwing it ends a run as a killed process would. */
export class CrashError extends Error {}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

export async function createSimulatedDevice(cloud: FakeCloud, random: SeededRandom) {
  const connection = createNodeSqliteConnection();
  const fileStorage = createFakeFileStorage({ isFull: false });
  const adapters = createFakeSyncAdapters({ cloud });
  const { replica } = adapters;
  const clock = createFakeClock();
  let remainingStepCount = Infinity;

  /** Counts one effect on the database, the files or the directory, and crashes before the last. */
  function countStep(): void {
    if (--remainingStepCount <= 0) throw new CrashError('simulated crash');
  }

  const crashingConnection: SqliteConnection = {
    ...connection,
    run(sql, parameters) {
      if (sql === 'commit') countStep();
      return connection.run(sql, parameters);
    },
  };
  const files: FileStorage = {
    ...fileStorage,
    async appendBytes(uri, bytes) {
      await fileStorage.appendBytes(uri, bytes.subarray(0, bytes.length / 2));
      countStep();
      await fileStorage.appendBytes(uri, bytes.subarray(bytes.length / 2));
    },
  };
  const syncStore = {
    ...adapters.syncStore,
    async write(name: string, bytes: Uint8Array) {
      if (remainingStepCount === 1) await replica.write(name, bytes.subarray(0, bytes.length / 2));
      countStep();
      await adapters.syncStore.write(name, bytes);
    },
    async remove(name: string) {
      countStep();
      await adapters.syncStore.remove(name);
    },
  };

  const database = await openDatabase({ connection: crashingConnection, clock, random });
  saveSyncDirectory(database, 'School');
  return {
    clock,
    connection,
    database,
    digestSha256: adapters.digestSha256,
    files,
    random,
    replica,
    syncStore,
    storeControls: adapters.syncStore,
    /** Runs `work` and crashes it at its step number `stepCount`. */
    async crashDuring(stepCount: number, work: () => Promise<unknown>): Promise<void> {
      remainingStepCount = stepCount;
      try {
        await work();
      } finally {
        remainingStepCount = Infinity;
      }
    },
  };
}
