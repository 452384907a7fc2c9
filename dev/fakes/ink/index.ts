import type { InkAdapters } from '@/core/ports/ink';

import type { PreviewBase } from '../previewBase';

export function createPreviewInkAdapters(_base: PreviewBase): InkAdapters {
  return {};
}
