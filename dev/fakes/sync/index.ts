import type { SyncAdapters, SyncStoreFailure } from '@/core/ports/sync';
import { createFakeConnectivity } from '@/test/fakes/sync/connectivity';
import { createFakeSyncStore } from '@/test/fakes/sync/syncStore';

import { defineCommand, defineCondition } from '../../previewControls';
import { createServerDirectory } from './serverDirectory';

const DIRECTORY_KEY = 'syncDirectoryUrl';
const SLOW_LATENCY_MS = 150;

export function createPreviewSyncAdapters(): SyncAdapters {
  const connectivity = createFakeConnectivity();
  const getDirectoryUrl = (): string =>
    localStorage.getItem(DIRECTORY_KEY) ?? '/preview/sync/default/';
  const syncStore = createFakeSyncStore(createServerDirectory(getDirectoryUrl));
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
