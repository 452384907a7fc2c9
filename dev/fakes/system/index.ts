import type { SystemAdapters } from '@/core/ports/system';

import type { PreviewBase } from '../previewBase';

export function createPreviewSystemAdapters(_base: PreviewBase): SystemAdapters {
  return {};
}
