import type { SqliteConnection } from '@/core/ports/sqliteConnection';
import { runSync } from '@/domains/sync/engine';
import { encodeRecord } from '@/domains/sync/recordCodec';
import { iterateRecords } from '@/domains/sync/recordStorage';
import { saveSyncDirectory } from '@/domains/sync/syncState';

import { createTestServices, type TestServices } from './createTestServices';
import { createFakeSyncAdapters } from './fakes/sync';
import type { FakeCloud } from './fakes/sync/cloud';

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** A fresh installation with sync on. */
export async function createSyncDevice(cloud?: FakeCloud, connection?: SqliteConnection) {
  const device = {
    ...(await createTestServices(connection)),
    ...createFakeSyncAdapters({ cloud }),
  };
  saveSyncDirectory(device.database, 'School');
  return device;
}

/** Runs one sync on each device, in order. */
export async function syncInOrder(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) await runSync(device);
}

/** Every row and purge marker, for comparing two databases. */
export function dumpRecords({ database }: Pick<TestServices, 'database'>): string[] {
  return [...iterateRecords(database.orm, 1000)].flat().map(encodeRecord);
}
