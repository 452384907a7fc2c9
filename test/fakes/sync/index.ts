import { createHash } from 'node:crypto';

import type { SyncAdapters } from '@/core/ports/sync';

import { createFakeCloud, type FakeCloud } from './cloud';
import { createFakeConnectivity } from './connectivity';
import { createFakeSyncStore } from './syncStore';

/** Installations that are given the same `cloud` share one sync directory. */
export function createFakeSyncAdapters({ cloud = createFakeCloud() }: { cloud?: FakeCloud } = {}) {
  const replica = cloud.createReplica();
  const adapters = {
    connectivity: createFakeConnectivity(),
    digestSha256: async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest(),
    syncDirectory: {
      pick: async (): Promise<string | null> => 'School',
      release: async () => undefined,
    },
    syncStore: createFakeSyncStore(replica),
  } satisfies SyncAdapters;
  return { ...adapters, cloud, replica };
}
