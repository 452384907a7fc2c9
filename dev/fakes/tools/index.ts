import type { ToolsAdapters } from '@/core/ports/tools';

import type { PreviewBase } from '../previewBase';

export function createPreviewToolsAdapters(_base: PreviewBase): ToolsAdapters {
  return {};
}
