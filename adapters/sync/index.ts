import type { SyncAdapters } from '@/core/ports/sync';

export function createSyncAdapters(): SyncAdapters {
  return {};
}
