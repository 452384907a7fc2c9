import type { SyncStore } from '@/core/ports/sync';

/** One device's copy of the directory, as its cloud provider's client keeps it. */
export interface FakeReplica extends SyncStore {
  /** While delayed, changes stay in the device's cache and other devices' changes do not arrive. */
  setDelayed(isDelayed: boolean): void;
  /** Names whose state differs between this delayed replica and the cloud. */
  listUnsettledNames(): string[];
  /** Uploads this device's change of the file, or else downloads the cloud's state of it. */
  transferFile(name: string): void;
  /** Shows the first `byteCount` bytes of the cloud's file until it is transferred. */
  deliverTruncated(name: string, byteCount: number): void;
}

export interface FakeCloud {
  /** Contents by name. Clearing it resets the directory. */
  readonly files: Map<string, Uint8Array>;
  createReplica(): FakeReplica;
  createConflictCopy(name: string): void;
}

function copyFile(
  name: string,
  source: Map<string, Uint8Array>,
  destination: Map<string, Uint8Array>,
): void {
  const bytes = source.get(name);
  if (bytes) destination.set(name, bytes);
  else destination.delete(name);
}

function createReplica(cloudFiles: Map<string, Uint8Array>): FakeReplica {
  let localFiles = cloudFiles;
  const changedNames = new Set<string>();

  function markChanged(name: string): void {
    if (localFiles !== cloudFiles) changedNames.add(name);
  }

  return {
    list: async () => [...localFiles.keys()],
    read: async (name) => localFiles.get(name)?.slice() ?? null,
    async write(name, bytes) {
      if (localFiles.has(name)) return;
      localFiles.set(name, bytes.slice());
      markChanged(name);
    },
    async remove(name) {
      if (localFiles.delete(name)) markChanged(name);
    },
    setDelayed(isDelayed) {
      if (isDelayed === (localFiles !== cloudFiles)) return;
      for (const name of changedNames) copyFile(name, localFiles, cloudFiles);
      changedNames.clear();
      localFiles = isDelayed ? new Map(cloudFiles) : cloudFiles;
    },
    listUnsettledNames: () =>
      [...new Set([...cloudFiles.keys(), ...localFiles.keys()])].filter(
        (name) => cloudFiles.get(name) !== localFiles.get(name),
      ),
    transferFile(name) {
      if (changedNames.delete(name)) copyFile(name, localFiles, cloudFiles);
      else copyFile(name, cloudFiles, localFiles);
    },
    deliverTruncated(name, byteCount) {
      if (localFiles === cloudFiles) throw new Error('deliverTruncated needs a delayed replica');
      const bytes = cloudFiles.get(name);
      if (bytes && !changedNames.has(name)) localFiles.set(name, bytes.slice(0, byteCount));
    },
  };
}

/** A sync directory in memory. */
export function createFakeCloud(files = new Map<string, Uint8Array>()): FakeCloud {
  return {
    files,
    createReplica: () => createReplica(files),
    createConflictCopy(name) {
      const bytes = files.get(name);
      if (bytes) files.set(name.replace(/\.\w+$/, ' (conflicted copy)$&'), bytes);
    },
  };
}
