import { SyncStoreError, type SyncStore, type SyncStoreFailure } from '@/core/ports/sync';

export type StoreOperation = keyof SyncStore;

export interface FakeSyncStore extends SyncStore {
  /** `refused` fails writes, which leave a partial file. The others fail every operation. */
  failure: SyncStoreFailure | null;
  latencyMs: number;
  /** Runs before each operation. An error that it throws fails the operation. */
  beforeOperation: ((operation: StoreOperation) => void) | null;
  callCounts: Record<StoreOperation, number>;
  resetCallCounts(): void;
}

function createCallCounts(): Record<StoreOperation, number> {
  return { list: 0, read: 0, write: 0, remove: 0 };
}

/** Adds failures, latency and call counts to `directory`. */
export function createFakeSyncStore(directory: SyncStore): FakeSyncStore {
  async function beginOperation(operation: StoreOperation): Promise<void> {
    store.callCounts[operation]++;
    if (store.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, store.latencyMs));
    store.beforeOperation?.(operation);
    if (store.failure && store.failure !== 'refused') {
      throw new SyncStoreError(store.failure, `${operation} failed: ${store.failure}`);
    }
  }

  const store: FakeSyncStore = {
    failure: null,
    latencyMs: 0,
    beforeOperation: null,
    callCounts: createCallCounts(),
    resetCallCounts: () => void (store.callCounts = createCallCounts()),
    list: () => beginOperation('list').then(() => directory.list()),
    read: (name) => beginOperation('read').then(() => directory.read(name)),
    remove: (name) => beginOperation('remove').then(() => directory.remove(name)),
    async write(name, bytes) {
      await beginOperation('write');
      if (store.failure !== 'refused') return directory.write(name, bytes);
      await directory.write(name, bytes.subarray(0, bytes.length / 2));
      throw new SyncStoreError('refused', `quota exhausted while writing ${name}`);
    },
  };
  return store;
}
