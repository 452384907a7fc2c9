import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { SyncStoreError, type SyncAdapters, type SyncStoreFailure } from '@/core/ports/sync';
import { syncDirectoryModule } from '@/modules/sync-directory';

const failuresByCode: Record<string, SyncStoreFailure> = {
  ERR_SYNC_ACCESS_LOST: 'accessLost',
  ERR_SYNC_UNAVAILABLE: 'unavailable',
};

function throwStoreError(error: Error & { code?: string }): never {
  throw new SyncStoreError(failuresByCode[error.code ?? ''] ?? 'refused', error.message);
}

function isOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export function createSyncAdapters(): SyncAdapters {
  return {
    connectivity: {
      isOnline: async () => isOnline(await getNetworkStateAsync()),
      subscribe(listener) {
        let wasOnline: boolean | undefined;
        // Android also reports each change of a network's capabilities, such as its signal strength.
        const subscription = addNetworkStateListener((state) => {
          if (isOnline(state) === wasOnline) return;
          wasOnline = isOnline(state);
          listener(wasOnline);
        });
        return () => subscription.remove();
      },
    },
    digestSha256: async (bytes) =>
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
    syncDirectory: {
      pick: () => syncDirectoryModule.pickDirectory(),
      release: () => syncDirectoryModule.releaseDirectory(),
    },
    syncStore: {
      list: () => syncDirectoryModule.listFiles().catch(throwStoreError),
      read: async (name) =>
        (await syncDirectoryModule.readFile(name).catch(throwStoreError)) ?? null,
      write: (name, bytes) => syncDirectoryModule.writeFile(name, bytes).catch(throwStoreError),
      remove: (name) => syncDirectoryModule.removeFile(name).catch(throwStoreError),
    },
  };
}
