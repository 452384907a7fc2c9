import type { SyncAdapters } from '@/core/ports/sync';

import type { PreviewBase } from '../previewBase';

export function createPreviewSyncAdapters(_base: PreviewBase): SyncAdapters {
  return {};
}
