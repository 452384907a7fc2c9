import type { UnitsAdapters } from '@/core/ports/units';

import type { PreviewBase } from '../previewBase';

export function createPreviewUnitsAdapters(_base: PreviewBase): UnitsAdapters {
  return {};
}
