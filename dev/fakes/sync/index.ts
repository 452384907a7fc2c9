import {
  SyncStoreError,
  type SyncAdapters,
  type SyncStore,
  type SyncStoreFailure,
} from '@/core/ports/sync';
import { createFakeConnectivity } from '@/test/fakes/sync/connectivity';
import { createFakeSyncStore } from '@/test/fakes/sync/syncStore';

import { defineCommand, defineCondition } from '../../previewControls';

const DIRECTORY_KEY = 'syncDirectoryUrl';
const SLOW_LATENCY_MS = 150;

/** A directory in the memory of the preview server, shared by every browser profile. */
function createServerDirectory(): SyncStore {
  async function sendRequest(method: string, name: string, bytes?: Uint8Array): Promise<Response> {
    const directoryUrl = localStorage.getItem(DIRECTORY_KEY) ?? '/preview/sync/default/';
    const url = `${directoryUrl}${encodeURIComponent(name)}`;
    try {
      return await fetch(url, { method, body: bytes?.slice() });
    } catch (error) {
      throw new SyncStoreError('unavailable', `${method} ${url} failed: ${String(error)}`);
    }
  }

  return {
    list: async () => (await sendRequest('GET', '')).json(),
    async read(name) {
      const response = await sendRequest('GET', name);
      return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    write: async (name, bytes) => void (await sendRequest('PUT', name, bytes)),
    remove: async (name) => void (await sendRequest('DELETE', name)),
  };
}

export function createPreviewSyncAdapters(): SyncAdapters {
  const connectivity = createFakeConnectivity();
  const syncStore = createFakeSyncStore(createServerDirectory());
  defineCommand('setSyncDirectoryUrl', (directoryUrl: string) =>
    localStorage.setItem(DIRECTORY_KEY, directoryUrl),
  );
  defineCondition({
    name: 'network',
    label: 'Network',
    values: ['online', 'offline'],
    apply: (value) => connectivity.setOnline(value === 'online'),
  });
  defineCondition({
    name: 'syncStore',
    label: 'Sync directory',
    values: ['available', 'slow', 'unavailable', 'refused', 'accessLost'],
    apply(value) {
      syncStore.latencyMs = value === 'slow' ? SLOW_LATENCY_MS : 0;
      syncStore.failure = ['available', 'slow'].includes(value)
        ? null
        : (value as SyncStoreFailure);
    },
  });

  return {
    connectivity,
    syncStore,
    digestSha256: async (bytes) =>
      new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())),
    syncDirectory: {
      async pick() {
        if (syncStore.failure === 'accessLost')
          window.pautaPreview.setCondition('syncStore', 'available');
        return 'Instituto';
      },
      release: async () => undefined,
    },
  };
}
