import { CancellationError } from '@/core/errors';
import { SyncStoreError, type SyncStore } from '@/core/ports/sync';

const OPERATION_TIMEOUT_MS = 120_000;

/** A provider can block for as long as a download lasts, so each call needs a way out. */
export function createGuardedStore(store: SyncStore, signal: AbortSignal): SyncStore {
  function guardOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancel = (): void => reject(new CancellationError('signal was aborted'));
      if (signal.aborted) return cancel();
      const timeoutId = setTimeout(
        () => reject(new SyncStoreError('unavailable', `no answer in ${OPERATION_TIMEOUT_MS} ms`)),
        OPERATION_TIMEOUT_MS,
      );
      signal.addEventListener('abort', cancel);
      operation()
        .then(resolve, reject)
        .finally(() => {
          clearTimeout(timeoutId);
          signal.removeEventListener('abort', cancel);
        });
    });
  }

  return {
    list: () => guardOperation(() => store.list()),
    read: (name) => guardOperation(() => store.read(name)),
    write: (name, bytes) => guardOperation(() => store.write(name, bytes)),
    remove: (name) => guardOperation(() => store.remove(name)),
  };
}
