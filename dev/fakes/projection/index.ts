import type { ProjectionAdapters } from '@/core/ports/projection';

import type { PreviewBase } from '../previewBase';

export function createPreviewProjectionAdapters(_base: PreviewBase): ProjectionAdapters {
  return {};
}
