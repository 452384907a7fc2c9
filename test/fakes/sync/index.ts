import type { SyncAdapters } from '@/core/ports/sync';

import type { TestServices } from '../../createTestServices';

export function createFakeSyncAdapters(_services: TestServices): SyncAdapters {
  return {};
}
