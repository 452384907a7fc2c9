/**
 * - `unavailable`: the provider or its account does not answer.
 * - `accessLost`: the permission for the directory is gone, and the user must pick it again.
 * - `refused`: one operation failed, for example because the quota is exhausted.
 */
export type SyncStoreFailure = 'unavailable' | 'accessLost' | 'refused';

export class SyncStoreError extends Error {
  override name = 'SyncStoreError';
  readonly failure: SyncStoreFailure;

  constructor(failure: SyncStoreFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/**
 * A flat directory that a cloud provider replicates. Files can arrive late, out of order, truncated
 * or renamed. Every method rejects with `SyncStoreError`.
 */
export interface SyncStore {
  list(): Promise<string[]>;
  /** Resolves to null when the file does not exist. */
  read(name: string): Promise<Uint8Array | null>;
  /** Leaves an existing file unchanged. A failed write can leave a partial file. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** The file may be missing. */
  remove(name: string): Promise<void>;
}

export interface SyncDirectory {
  /**
   * Opens the system picker and keeps access to the chosen directory across launches. Resolves to
   * its display name, or to null when the user cancels.
   */
  pick(): Promise<string | null>;
  /** Gives up the access. The directory's files stay. */
  release(): Promise<void>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SyncAdapters {
  connectivity: Connectivity;
  digestSha256(bytes: Uint8Array): Promise<Uint8Array>;
  syncDirectory: SyncDirectory;
  /** The directory last chosen with `syncDirectory.pick`. */
  syncStore: SyncStore;
}
